import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline, useSyncStatus } from '@/hooks/useSyncStatus';

/** Says why items are waiting. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const syncError = useSyncStatus((status) => status.syncError);
  if (isOffline)
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  if (syncError === null) return null;
  return (
    <Notice
      tone="yellow"
      icon="warning-outline"
      title={t('sync.syncFailed')}
      message={getErrorMessage(syncError)}
    />
  );
}
