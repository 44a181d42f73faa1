import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import { reportEvent } from '@/services/eventService';

import { useAction } from './useAction';

export function useMarkUnusedToday(): (siteId: string, scaffoldIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const account = useAccount();
  const { runAction } = useAction();
  return (siteId, scaffoldIds) =>
    runAction({
      confirmation: {
        title: t('events.unused.title'),
        message: t('events.unused.message', { count: scaffoldIds.length }),
        confirmLabel: t('events.unused.confirm'),
        icon: 'pause',
      },
      perform: () => reportEvent(account, { siteId, scaffoldIds, kind: 'unused_today', note: null }),
      successMessage: t('events.unused.saved'),
    });
}
