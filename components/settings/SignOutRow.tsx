import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { useAccount } from '@/contexts/AccountContext';
import { countOutboxItems } from '@/domain/outboxItems';
import { useAction } from '@/hooks/useAction';
import { useProfile, useSnapshot } from '@/hooks/useSnapshot';
import { signOut } from '@/services/sessionService';

export function SignOutRow() {
  const { t } = useTranslation();
  const account = useAccount();
  const { email } = useProfile();
  const count = useSnapshot(({ outbox }) => countOutboxItems(outbox));
  const { isRunning, runAction } = useAction();

  function handleSignOut(): void {
    const warning = {
      icon: 'cloud-offline-outline',
      title: t('sync.badge.pending', { count }),
      message: t('settings.signOut.unsentMessage', { count, email }),
      confirmLabel: t('settings.signOut.confirmUnsent'),
      isDestructive: true,
    } as const;
    const question = {
      icon: 'log-out-outline',
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    } as const;
    void runAction({
      confirmation: count > 0 ? warning : question,
      perform: () => signOut(account),
      successMessage: t('settings.signOut.done'),
    });
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('settings.signOut.action')}
      subtitle={email}
      trailing={isRunning && <RowSpinner />}
      disabled={isRunning}
      onPress={handleSignOut}
    />
  );
}
