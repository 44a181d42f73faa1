import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { MAX_CLOCK_OFFSET_MS } from '@/domain/limits';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function ClockNotice() {
  const { t } = useTranslation();
  const isClockWrong = useSyncStatus(({ clockOffsetMs }) => Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS);
  if (!isClockWrong) return null;
  return (
    <Notice
      tone="yellow"
      icon="time-outline"
      title={t('sync.clockNotice.title')}
      message={t('sync.clockNotice.message')}
    />
  );
}
