import { useTranslation } from 'react-i18next';

import { DateChoiceField } from '@/components/forms/DateChoiceField';
import type { FieldBinding } from '@/components/ui/Field';
import { addDays, addMonths } from '@/domain/calendarDate';
import { getLatestDeadline } from '@/domain/inspectionRules';
import { useToday } from '@/hooks/useSnapshot';
import type { CalendarDate } from '@/types/records';

export function DeadlineField(fieldProps: FieldBinding<CalendarDate>) {
  const { t } = useTranslation();
  const today = useToday();
  const choices = [
    ...[7, 14].map((count) => ({ value: addDays(today, count), label: t('common.dayCount', { count }) })),
    ...[1, 3].map((count) => ({ value: addMonths(today, count), label: t('common.monthCount', { count }) })),
  ];
  return (
    <DateChoiceField
      {...fieldProps}
      label={t('inspections.qualified.deadline')}
      minimumDate={today}
      maximumDate={getLatestDeadline(today)}
      choices={choices}
    />
  );
}
