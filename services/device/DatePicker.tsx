import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';

import type { DatePickerProps } from './types';

const MONDAY = 1;

/** Converts through local date parts; `toISOString` would store the day before, east of Greenwich. */
function toPickerProps({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    mode: 'date',
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  } as const;
}

/** Opens once per mount. The library's component reopens on each render, which resets the selection. */
function AndroidDateDialog(props: DatePickerProps) {
  const finishDialog = useEffectEvent((date?: Date) => {
    if (date) props.onChange(toCalendarDate(date));
    props.onClose();
  });
  const getPickerProps = useEffectEvent(() => toPickerProps(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerProps(),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => finishDialog(date),
      onDismiss: () => finishDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosInlineCalendar(props: DatePickerProps) {
  // The calendar always shows a selected day and reports no tap on that day, so opening it chooses the suggestion.
  const acceptSuggestion = useEffectEvent(() => props.onChange(props.value));
  useEffect(() => {
    if (props.isSuggested) acceptSuggestion();
  }, [props.isSuggested]);

  return (
    <DateTimePicker
      {...toPickerProps(props)}
      display="inline"
      locale={props.locale}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosInlineCalendar;
