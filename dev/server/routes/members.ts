import { canChangeMemberRole, canRemoveMember, findSiteRole } from '@/domain/permissions';
import type { Site } from '@/types/records';

import { roleChangeSchema, transferSchema } from '../accountSchemas';
import { requireAllowed, requireFound } from '../httpError';
import { parseBody, type Handlers } from '../requestContext';
import { deleteMatchingEntries } from '../serverState';
import { requireSiteAccess, saveSite, updateMember } from '../siteStore';

function requireMember(site: Site, userId: string): void {
  requireFound(findSiteRole(site, userId) ?? undefined, `member ${userId}`);
}

export const memberHandlers: Handlers<'transferOwnership' | 'changeMemberRole' | 'removeMember'> = {
  transferOwnership(request) {
    const { user_id } = parseBody(request, transferSchema);
    const { site, permissions } = requireSiteAccess(request, request.path.site_id);
    requireAllowed(permissions.canTransferOwnership, 'transfer the ownership');
    requireMember(site, user_id);
    saveSite(request.state, { ...site, owner_id: user_id });
    return { status: 204 };
  },

  changeMemberRole(request) {
    const { site_id, user_id } = request.path;
    const { role } = parseBody(request, roleChangeSchema);
    const { site, caller } = requireSiteAccess(request, site_id);
    requireAllowed(canChangeMemberRole(site, caller.id, user_id), 'change the role of this member');
    requireMember(site, user_id);
    updateMember(request.state, site, user_id, { role });
    return { status: 204 };
  },

  removeMember(request) {
    const { state, path } = request;
    const { site, caller, permissions } = requireSiteAccess(request, path.site_id);
    const isAllowed =
      path.user_id === caller.id ? permissions.canLeave : canRemoveMember(site, caller.id, path.user_id);
    requireAllowed(isAllowed, 'remove this member');
    requireMember(site, path.user_id);
    saveSite(state, { ...site, members: site.members.filter((member) => member.user_id !== path.user_id) });
    deleteMatchingEntries(
      state.invitations,
      ({ siteId, inviterId }) => siteId === site.id && inviterId === path.user_id,
    );
    state.changedUserIds.add(path.user_id);
    return { status: 204 };
  },
};
