import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAccount } from '@/contexts/AccountContext';
import { useHasSynced, useIsSiteMissing, useSites } from '@/hooks/useSnapshot';
import { useHasSyncError } from '@/hooks/useSyncStatus';
import { runSyncNow } from '@/services/sync/syncLoop';

/** Says "All done" only when the phone has every record. */
export function DueEmptyState() {
  const { t } = useTranslation();
  const account = useAccount();
  const isDownloaded = useSites().every((site) => site.isDownloaded);
  const isSiteMissing = useIsSiteMissing(isDownloaded);
  const hasSynced = useHasSynced();
  const hasSyncError = useHasSyncError();

  if (isSiteMissing) {
    return (
      <EmptyState
        illustration="error"
        title={t('due.missingSite.title')}
        message={t('due.missingSite.message')}
      />
    );
  }
  if (!hasSynced || !isDownloaded) {
    if (!hasSyncError) return <LoadingState />;
    return (
      <EmptyState
        illustration="error"
        title={t('due.incomplete.title')}
        message={t('due.incomplete.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => runSyncNow(account)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState illustration="allDone" title={t('due.allDone.title')} message={t('due.allDone.message')} />
  );
}
