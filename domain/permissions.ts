import type { Role, Site } from '@/types/records';

type Membership = Pick<Site, 'owner_id' | 'members'>;

export interface SitePermissions {
  canInspect: boolean;
  /** Covers the site's fields and its daily-check template. */
  canEditSite: boolean;
  canDismantle: boolean;
  canInvite: boolean;
  /** Covers restoring. */
  canArchive: boolean;
  canTransferOwnership: boolean;
  canLeave: boolean;
}

export function findSiteRole(site: Membership, userId: string): Role | null {
  return site.members.find((member) => member.user_id === userId)?.role ?? null;
}

/** Rights come from the site role and from ownership, never from the profile's role. */
export function getSitePermissions(site: Membership, userId: string): SitePermissions {
  const role = findSiteRole(site, userId);
  const isOwner = site.owner_id === userId;
  const canEditSite = isOwner || role === 'site_manager' || role === 'qualified_person';
  return {
    canInspect: role === 'qualified_person',
    canEditSite,
    canDismantle: canEditSite,
    canInvite: isOwner || role === 'site_manager',
    canArchive: isOwner,
    canTransferOwnership: isOwner,
    canLeave: role !== null && !isOwner,
  };
}

export function canChangeMemberRole(site: Membership, userId: string, memberId: string): boolean {
  if (site.owner_id === userId) return true;
  return findSiteRole(site, userId) === 'site_manager' && memberId !== site.owner_id && memberId !== userId;
}

export function canRemoveMember(site: Membership, userId: string, memberId: string): boolean {
  return memberId !== site.owner_id && canChangeMemberRole(site, userId, memberId);
}
