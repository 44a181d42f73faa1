import { useTranslation } from 'react-i18next';

import { Field, type FieldBinding } from '@/components/ui/Field';
import { SegmentRow } from '@/components/ui/SegmentRow';
import { formatWeekday } from '@/utils/formatDate';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField({ value, onChange, ...fieldProps }: FieldBinding<number[]>) {
  const { t } = useTranslation();
  const label = t('sites.editor.weekdays');

  function toggleWeekday(toggled: number) {
    onChange(ISO_WEEKDAYS.filter((day) => (day === toggled ? !value.includes(day) : value.includes(day))));
  }

  return (
    <Field {...fieldProps} label={label} hint={t('sites.editor.weekdaysHint')}>
      <SegmentRow
        label={label}
        role="checkbox"
        segments={ISO_WEEKDAYS.map((day) => ({
          value: day,
          label: formatWeekday(t, day, 'narrow'),
          name: formatWeekday(t, day, 'long'),
        }))}
        isSelected={(day) => value.includes(day)}
        onPress={toggleWeekday}
      />
    </Field>
  );
}
