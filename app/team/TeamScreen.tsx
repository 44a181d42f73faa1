import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { UnverifiedEmailCard } from '@/components/settings/UnverifiedEmailCard';
import { OnlineOnlyNotice } from '@/components/sync/OnlineOnlyNotice';
import { LeaveSiteRow } from '@/components/team/LeaveSiteRow';
import { MemberRow } from '@/components/team/MemberRow';
import { PendingInvitations } from '@/components/team/PendingInvitations';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountContext';
import { getSitePermissions } from '@/domain/permissions';
import { compareNames } from '@/domain/textInput';
import { useSite } from '@/hooks/useSnapshot';
import { useIsOffline, useRefresh } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/types/navigation';
import type { Site, SiteMember } from '@/types/records';

/** The owner comes first, the others by name. */
function sortMembers({ members, owner_id }: Site): SiteMember[] {
  const getRank = (member: SiteMember) => (member.user_id === owner_id ? 0 : 1);
  return [...members].sort(
    (left, right) => getRank(left) - getRank(right) || compareNames(left.name, right.name),
  );
}

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = useIsOffline();
  const refresh = useRefresh();
  const site = useSite(route.params.siteId)?.site;
  if (!site) return <UnavailableScreen />;
  const { canInvite, canLeave } = getSitePermissions(site, account.id);

  const inviteButton = (
    <Button
      icon="person-add-outline"
      label={t('team.invite.title')}
      onPress={() => navigation.navigate('InviteMember', { siteId: site.id })}
    />
  );
  return (
    <Screen
      {...refresh}
      header={<DetailHeader title={t('team.title')} subtitle={site.name} />}
      footer={canInvite && !site.archived && <Footer primary={inviteButton} />}
    >
      <OnlineOnlyNotice message={t('team.offline')} />
      <UnverifiedEmailCard />
      <SectionHeader title={t('team.members')} count={site.members.length} />
      <ListGroup>
        {sortMembers(site).map((member) => (
          <MemberRow key={member.user_id} site={site} member={member} />
        ))}
      </ListGroup>
      {!canInvite && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('team.readOnly')}
        </Text>
      )}
      {canInvite && !isOffline && <PendingInvitations siteId={site.id} />}
      <Notice icon="ribbon-outline" message={t('auth.qualificationNote')} />
      {canLeave && (
        <ListGroup>
          <LeaveSiteRow site={site} />
        </ListGroup>
      )}
    </Screen>
  );
}
