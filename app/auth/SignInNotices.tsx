import { useTranslation } from 'react-i18next';

import { usePendingLinkStore } from '@/app/navigation/useIncomingLinks';
import { Notice } from '@/components/ui/Notice';
import { useSessionStore } from '@/stores/sessionStore';

/** Explains a sign-in that an expired session or a pending link requires. */
export function SignInNotices() {
  const { t } = useTranslation();
  const isExpired = useSessionStore((session) => session.phase === 'signed_out' && session.isExpired);
  const linkKind = usePendingLinkStore(({ link }) => link?.kind);
  return (
    <>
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
