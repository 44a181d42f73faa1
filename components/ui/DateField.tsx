import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/PickerButton';
import { useServices } from '@/contexts/ServicesContext';
import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/records';
import { formatLongDate } from '@/utils/formatDate';

type DateFieldProps = FieldProps & {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
};

export function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const { views, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isSuggested = value === null || (minimumDate !== undefined && value < minimumDate);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={value ? formatLongDate(t, value) : undefined}
        placeholder={t('common.chooseDate')}
        icon="calendar-outline"
        isOpen={isOpen}
        isInvalid={!!fieldProps.error}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <views.DatePicker
          value={isSuggested ? (minimumDate ?? toCalendarDate(clock.now())) : value}
          isSuggested={isSuggested}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
          accessibilityLabel={fieldProps.label}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
