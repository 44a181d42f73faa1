import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAccount } from '@/contexts/AccountContext';
import { useHasSynced } from '@/hooks/useSnapshot';
import { useHasSyncError, useIsOffline } from '@/hooks/useSyncStatus';
import { runSyncNow } from '@/services/sync/syncLoop';

/** "No sites yet" is only true once the server has answered. */
export function NoSitesState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const hasSynced = useHasSynced();
  const hasSyncError = useHasSyncError();
  const isOffline = useIsOffline();
  const openEditor = () => navigation.navigate('SiteEditor', {});

  if (hasSynced) {
    return (
      <EmptyState title={t('sites.empty.title')} message={t('sites.empty.message')}>
        <Button icon="add" label={t('sites.create')} onPress={openEditor} />
        <Button
          variant="text"
          label={t('sync.unavailable.enterCode')}
          onPress={() => navigation.navigate('JoinSite')}
        />
      </EmptyState>
    );
  }
  if (!isOffline && !hasSyncError) return <LoadingState message={t('sites.download.loading')} />;
  return (
    <EmptyState
      illustration="error"
      title={t('sites.download.failedTitle')}
      message={t('sites.download.failedMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => runSyncNow(account)} />
      <Button variant="text" label={t('sites.create')} onPress={openEditor} />
    </EmptyState>
  );
}
