import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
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
      <ChipRow label={label}>
        {ISO_WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={formatWeekday(t, day, 'short')}
            aria-label={formatWeekday(t, day, 'long')}
            isSelected={value.includes(day)}
            onPress={() => toggleWeekday(day)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
