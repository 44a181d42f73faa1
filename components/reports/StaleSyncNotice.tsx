import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { isSyncStale } from '@/domain/statusExplanation';
import { useSnapshot } from '@/hooks/useSnapshot';

export function StaleSyncNotice() {
  const { t } = useTranslation();
  const isStale = useSnapshot(({ lastSyncedAt, today }) => isSyncStale(lastSyncedAt, today));
  if (!isStale) return null;
  return <Notice tone="yellow" icon="cloud-offline-outline" message={t('report.export.notSyncedToday')} />;
}
