import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useInvitations } from '@/hooks/useInvitations';

import { InvitationRow } from './InvitationRow';

export function PendingInvitations({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = useInvitations(siteId);
  const invitations = query.phase === 'loaded' ? query.data : [];
  const isLoading = query.phase === 'loading';

  return (
    <>
      <SectionHeader title={t('team.invitations.title')} count={invitations.length || undefined} />
      {query.phase === 'failed' ? (
        <RetryNotice message={getErrorMessage(query.error)} onRetry={query.retry} />
      ) : (
        <ListGroup>
          {invitations.map((invitation) => (
            <InvitationRow
              key={invitation.id}
              siteId={siteId}
              invitation={invitation}
              onChange={query.retry}
            />
          ))}
          {invitations.length === 0 && (
            <ListRow
              icon="mail-outline"
              tone="grey"
              title={t(isLoading ? 'common.loading' : 'team.invitations.empty')}
              titleColor="textSecondary"
              trailing={isLoading && <RowSpinner />}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
