import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentRow } from '@/components/ui/SegmentRow';
import { formatWeekday } from '@/utils/formatDate';

type WeekdaysFieldProps = { value: number[]; onChange: (value: number[]) => void; error?: string };

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField({ value, onChange, error }: WeekdaysFieldProps) {
  const { t } = useTranslation();
  const label = t('sites.editor.weekdays');

  function toggleWeekday(toggled: number) {
    onChange(ISO_WEEKDAYS.filter((day) => (day === toggled ? !value.includes(day) : value.includes(day))));
  }

  return (
    <Field label={label} hint={t('sites.editor.weekdaysHint')} error={error}>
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
