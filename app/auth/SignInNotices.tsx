import { useTranslation } from 'react-i18next';

import { usePendingLinkStore } from '@/app/navigation/useIncomingLinks';
import { Notice } from '@/components/ui/Notice';
import { useDeletedAccountStore } from '@/stores/deletedAccountStore';
import { useSessionStore } from '@/stores/sessionStore';

import { DeletedAccountNotice } from './DeletedAccountNotice';

/** Explains a sign-in that a deleted account, an expired session or a pending link requires. */
export function SignInNotices() {
  const { t } = useTranslation();
  const deletedAccounts = useDeletedAccountStore((state) => state.accountsById);
  const expiredId = useSessionStore((session) =>
    session.phase === 'signed_out' ? session.expiredAccountId : null,
  );
  const isExpired = expiredId !== null && !(expiredId in deletedAccounts);
  const linkKind = usePendingLinkStore(({ link }) => link?.kind);
  return (
    <>
      {Object.values(deletedAccounts).map((account) => (
        <DeletedAccountNotice key={account.id} account={account} />
      ))}
      {isExpired && (
        <Notice
          tone="yellow"
          icon="time-outline"
          title={t('auth.expired.title')}
          message={t('auth.expired.message')}
        />
      )}
      {linkKind && linkKind !== 'sign_in' && (
        <Notice tone="accent" icon="link-outline" message={t(`auth.pendingLink.${linkKind}`)} />
      )}
    </>
  );
}
