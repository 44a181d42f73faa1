import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { resendInvitation, revokeInvitation } from '@/services/teamService';
import type { Invitation } from '@/types/records';
import { formatInstantDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

type InvitationRowProps = { siteId: string; invitation: Invitation; onChange: () => void };

export function InvitationRow({ siteId, invitation, onChange }: InvitationRowProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { isRunning, runAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, email, role } = invitation;
  const date = formatInstantDate(invitation.expires_at);

  function handleResend(): void {
    void runAction({
      perform: () => resendInvitation(account, siteId, id).finally(onChange),
      successMessage: t('team.invite.sent', { email }),
    });
  }

  function handleRevoke(): void {
    void runAction({
      perform: () => revokeInvitation(account, siteId, id).finally(onChange),
      successMessage: t('team.invitations.revoked'),
    });
  }

  return (
    <>
      <ListRow
        leading={<IconDisc icon="mail-outline" tone="grey" size={40} />}
        title={email}
        subtitle={joinDetails(t(`terms.role.${role}`), t('team.invitations.validUntil', { date }))}
        trailing={isRunning ? <RowSpinner /> : undefined}
        disabled={isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={email}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            icon: 'paper-plane-outline',
            label: t('team.invitations.resend'),
            description: t('team.invitations.resendDescription'),
            onPress: handleResend,
          },
          {
            icon: 'close-circle-outline',
            label: t('team.invitations.revoke'),
            description: t('team.invitations.revokeDescription'),
            isDestructive: true,
            onPress: handleRevoke,
          },
        ]}
      />
    </>
  );
}
