import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { useAccount } from '@/contexts/AccountContext';
import {
  type DateRange,
  getPresetRange,
  isValidRange,
  RANGE_PRESETS,
  type RangePreset,
} from '@/domain/reportRange';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useToday } from '@/hooks/useSnapshot';
import { findFirstRecordDate } from '@/services/report/reportData';
import type { Site } from '@/types/records';

type ReportRangeFieldsProps = { site: Site; value: DateRange; onChange: (range: DateRange) => void };

export function ReportRangeFields({ site, value, onChange }: ReportRangeFieldsProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const showError = useErrorAlert();
  const [preset, setPreset] = useState<RangePreset | null>('last30Days');

  async function selectPreset(nextPreset: RangePreset): Promise<void> {
    onChange(getPresetRange(nextPreset, today, await findFirstRecordDate(account, site)));
    setPreset(nextPreset);
  }

  function changeDates(changes: Partial<DateRange>): void {
    onChange({ ...value, ...changes });
    setPreset(null);
  }

  return (
    <>
      <Field label={t('report.period')}>
        <ChipGroup
          label={t('report.period')}
          options={RANGE_PRESETS.map((option) => ({
            value: option,
            label: t(`report.export.presets.${option}`),
          }))}
          value={preset}
          onChange={(nextPreset) => selectPreset(nextPreset).catch(showError)}
        />
      </Field>
      <DateField
        label={t('report.export.from')}
        value={value.from}
        maximumDate={today}
        onChange={(from) => changeDates({ from })}
      />
      <DateField
        label={t('report.export.to')}
        value={value.to}
        maximumDate={today}
        error={isValidRange(value) ? undefined : t('report.export.endBeforeStart')}
        onChange={(to) => changeDates({ to })}
      />
    </>
  );
}
