import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import { reportEvent } from '@/services/eventService';

import { useConfirmedAction } from './useConfirmedAction';

export function useMarkUnusedToday(): (siteId: string, scaffoldIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const account = useAccount();
  const runConfirmed = useConfirmedAction();
  return (siteId, scaffoldIds) =>
    runConfirmed({
      title: t('events.unused.title'),
      message: t('events.unused.message', { count: scaffoldIds.length }),
      confirmLabel: t('events.unused.confirm'),
      icon: 'pause',
      save: () => reportEvent(account, { siteId, scaffoldIds, kind: 'unused_today', note: null }),
      successMessage: t('events.unused.saved'),
    });
}
