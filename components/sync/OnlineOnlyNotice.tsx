import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/useSyncStatus';

/** Tells an offline user that this screen's actions do not wait in the outbox. */
export function OnlineOnlyNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return <Notice icon="cloud-offline-outline" title={t('common.offline.title')} message={message} />;
}
