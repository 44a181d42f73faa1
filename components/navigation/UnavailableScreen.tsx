import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useHasSynced } from '@/hooks/useSnapshot';
import { useIsOffline, useSyncStatus } from '@/hooks/useSyncStatus';

import { DetailHeader } from './DetailHeader';

/** Stands in for a screen whose site is not on this phone: the user never was a member, or no longer is. */
export function UnavailableScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasSynced = useHasSynced();
  // A link can arrive before the pull that brings its site.
  const isDownloading = useSyncStatus(
    ({ downloadProgress, syncError }) => downloadProgress !== null || (!hasSynced && syncError === null),
  );
  const header = <DetailHeader title={t('common.appName')} />;

  if (isDownloading && !isOffline) {
    return (
      <Screen header={header}>
        <LoadingState message={t('sites.download.loading')} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <EmptyState
        illustration="error"
        title={t('sync.unavailable.title')}
        message={t(isOffline ? 'sync.unavailable.offlineMessage' : 'sync.unavailable.message')}
      >
        <Button
          variant="outline"
          label={t('sync.unavailable.enterCode')}
          onPress={() => navigation.navigate('JoinSite')}
        />
      </EmptyState>
    </Screen>
  );
}
