import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { UNSENT_APPEARANCE } from '@/constants/statusAppearance';
import { sizes } from '@/constants/theme';
import { countOutboxItems } from '@/domain/outboxItems';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useHasSyncError, useIsOffline } from '@/hooks/useSyncStatus';

export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSnapshot(({ outbox }) => countOutboxItems(outbox));
  const hasFailedItem = useSnapshot(({ outbox }) => outbox.some((entry) => entry.state === 'failed'));
  const hasSyncError = useHasSyncError();
  const isDisconnected = useIsOffline() || hasSyncError;

  const unsentLabel = t(hasFailedItem ? 'sync.badge.failed' : 'sync.badge.pending', { count });
  const idleLabel = t(isDisconnected ? 'sync.badge.offline' : 'sync.badge.synced');
  return (
    <Touchable
      testID="sync-badge"
      aria-label={count > 0 ? unsentLabel : idleLabel}
      onPress={() => navigation.navigate('Outbox')}
      style={styles.button}
    >
      {count > 0 ? (
        <Pill label={String(count)} {...UNSENT_APPEARANCE[hasFailedItem ? 'failed' : 'pending']} />
      ) : (
        <Icon
          name={isDisconnected ? 'cloud-offline-outline' : 'cloud-done-outline'}
          size={24}
          color="textSecondary"
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
