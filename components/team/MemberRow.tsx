import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { useAccount } from '@/contexts/AccountContext';
import { ROLES } from '@/domain/accountForms';
import { canChangeMemberRole, canRemoveMember } from '@/domain/permissions';
import { useAction } from '@/hooks/useAction';
import { useSitePermissions } from '@/hooks/useSnapshot';
import { changeMemberRole, removeMember, transferOwnership } from '@/services/teamService';
import type { Role, Site, SiteMember } from '@/types/records';
import { joinDetails, joinLines } from '@/utils/formatText';

type MemberRowProps = { site: Site; member: SiteMember };

export function MemberRow({ site, member }: MemberRowProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { canTransferOwnership } = useSitePermissions(site);
  const { isRunning, runAction } = useAction();
  const [openSheet, setOpenSheet] = useState<'actions' | 'role' | null>(null);
  const { user_id: userId, name } = member;
  const isOwner = userId === site.owner_id;

  function handleRoleChange(role: Role): void {
    if (role === member.role) return;
    void runAction({
      perform: () => changeMemberRole(account, site.id, userId, role),
      successMessage: t('team.role.done'),
    });
  }

  function handleTransfer(): void {
    void runAction({
      confirmation: {
        icon: 'key-outline',
        title: t('team.transfer.title', { name }),
        message: t('team.transfer.message'),
        confirmLabel: t('team.transfer.action'),
      },
      perform: () => transferOwnership(account, site.id, userId),
      successMessage: t('team.transfer.done', { name }),
    });
  }

  function handleRemove(): void {
    const inspectors = site.members.filter(({ role }) => role === 'qualified_person');
    const isOnlyInspector = member.role === 'qualified_person' && inspectors.length === 1;
    void runAction({
      confirmation: {
        icon: 'person-remove-outline',
        title: t('team.remove.title', { name }),
        message: joinLines(t('team.remove.message'), isOnlyInspector ? t('team.remove.onlyInspector') : null),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      perform: () => removeMember(account, site.id, userId),
      successMessage: t('team.remove.done', { name }),
    });
  }

  const actions: SheetAction[] = [];
  if (canChangeMemberRole(site, account.id, userId)) {
    actions.push({
      icon: 'swap-horizontal',
      label: t('team.role.action'),
      onPress: () => setOpenSheet('role'),
    });
  }
  if (canTransferOwnership && !isOwner) {
    actions.push({ icon: 'key-outline', label: t('team.transfer.action'), onPress: handleTransfer });
  }
  if (canRemoveMember(site, account.id, userId)) {
    actions.push({
      icon: 'person-remove-outline',
      label: t('team.remove.action'),
      isDestructive: true,
      onPress: handleRemove,
    });
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={userId === account.id ? t('team.ownName', { name }) : name}
        subtitle={joinDetails(t(`terms.role.${member.role}`), member.company)}
        trailing={isRunning ? <RowSpinner /> : undefined}
        disabled={isRunning}
        onPress={actions.length > 0 ? () => setOpenSheet('actions') : undefined}
      >
        {isOwner && <Pill tone="accent" icon="key-outline" label={t('team.owner')} />}
      </ListRow>
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={name}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <SelectSheet
        isVisible={openSheet === 'role'}
        title={t('team.role.title', { name })}
        options={ROLES.map((role) => ({
          value: role,
          label: t(`terms.role.${role}`),
          description: t(`auth.roleDescription.${role}`),
        }))}
        value={member.role}
        onChange={handleRoleChange}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
