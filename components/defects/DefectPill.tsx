import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { DEFECT_APPEARANCE } from '@/constants/statusAppearance';
import { useToday } from '@/hooks/useSnapshot';
import type { Defect } from '@/types/records';
import { formatDate } from '@/utils/formatDate';

export function DefectPill({ defect }: { defect: Defect }) {
  const { t } = useTranslation();
  const today = useToday();

  if (defect.status === 'closed')
    return <Pill icon="checkmark-done" label={t('terms.defectStatus.closed')} />;
  if (defect.color !== 'yellow' || defect.due_on === null) {
    return <Pill {...DEFECT_APPEARANCE[defect.color]} label={t(`terms.defectColor.${defect.color}`)} />;
  }
  const date = formatDate(defect.due_on);
  return defect.due_on < today ? (
    <Pill tone="overdue" icon="time" label={t('defects.wasDue', { date })} />
  ) : (
    <Pill {...DEFECT_APPEARANCE.yellow} label={t('defects.fixBy', { date })} />
  );
}
