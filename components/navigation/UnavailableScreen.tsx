import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsOffline } from '@/hooks/useSyncStatus';

import { DetailHeader } from './DetailHeader';

/** Stands in for a screen whose site is not on this phone: the user never was a member, or no longer is. */
export function UnavailableScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Screen header={<DetailHeader title={t('common.appName')} />}>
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
