import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { countOutboxItems } from '@/domain/outboxItems';
import { useSnapshot } from '@/hooks/useSnapshot';

import { ClockNotice } from './ClockNotice';

/** The sync problems that need the user. Renders nothing when there are none. */
export function SyncNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedCount = useSnapshot(({ outbox }) =>
    countOutboxItems(outbox.filter((entry) => entry.state === 'failed')),
  );
  return (
    <>
      {failedCount > 0 && (
        <Notice
          tone="red"
          title={t('sync.failedNotice.title', { count: failedCount })}
          message={t('sync.failedNotice.message')}
          action={{ label: t('common.view'), onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      <ClockNotice />
    </>
  );
}
