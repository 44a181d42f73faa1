import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { INSPECTION_REASONS } from '@/domain/qualifiedInspection';
import type { InspectionReason } from '@/types/records';

type ReasonFieldProps = { value: InspectionReason; onChange: (value: InspectionReason) => void };

export function ReasonField(fieldProps: ReasonFieldProps) {
  const { t } = useTranslation();
  return (
    <SelectField
      {...fieldProps}
      label={t('inspections.qualified.reason')}
      icon="flag-outline"
      options={INSPECTION_REASONS.map((value) => ({ value, label: t(`terms.reason.${value}`) }))}
    />
  );
}
