import { findSiteRole, getSitePermissions, type SitePermissions } from '@/domain/permissions';
import { deriveScaffoldStatus } from '@/domain/scaffoldStatus';
import type { Profile, Site, SiteMember } from '@/types/records';

import { requireFound } from './httpError';
import { requireSession, type RequestContext } from './requestContext';
import type { ServerState, Versioned } from './serverState';

export interface SiteAccess {
  site: Site;
  caller: Profile;
  permissions: SitePermissions;
}

export function listRows<Row>(table: Map<string, Versioned<Row>>): Row[] {
  return Array.from(table.values(), (entry) => entry.row);
}

export function requireRow<Row>(table: Map<string, Versioned<Row>>, id: string): Row {
  return requireFound(table.get(id), `record ${id}`).row;
}

export function listMemberSites(state: ServerState, userId: string): Site[] {
  return listRows(state.sites).filter((site) => findSiteRole(site, userId) !== null);
}

/** Answers 404 to a non-member, as for a site that does not exist. */
export function requireSiteAccess(request: RequestContext, siteId: string): SiteAccess {
  const caller = requireSession(request).account.profile;
  const site = requireRow(request.state.sites, siteId);
  requireFound(findSiteRole(site, caller.id) ?? undefined, `record ${siteId}`);
  return { site, caller, permissions: getSitePermissions(site, caller.id) };
}

export function getSiteVersion(state: ServerState, siteId: string): number {
  return state.siteVersions.get(siteId) ?? 0;
}

/** Stores `row` under the site's next version, and marks the members for a live update. */
export function saveRow<Row extends { id: string }>(
  state: ServerState,
  table: Map<string, Versioned<Row>>,
  siteId: string,
  row: Row,
): void {
  const version = getSiteVersion(state, siteId) + 1;
  state.siteVersions.set(siteId, version);
  table.set(row.id, { row, siteId, version });
  for (const member of requireRow(state.sites, siteId).members) state.changedUserIds.add(member.user_id);
}

export function saveSite(state: ServerState, site: Site): void {
  saveRow(state, state.sites, site.id, site);
}

export function updateMember(
  state: ServerState,
  site: Site,
  userId: string,
  changes: Partial<SiteMember>,
): void {
  const members = site.members.map((member) =>
    member.user_id === userId ? { ...member, ...changes } : member,
  );
  saveSite(state, { ...site, members });
}

export function storeScaffoldState({ state, now }: RequestContext, scaffoldId: string): void {
  const scaffold = requireRow(state.scaffolds, scaffoldId);
  const isOnScaffold = (row: { scaffold_id: string }) => row.scaffold_id === scaffoldId;
  const derived = deriveScaffoldStatus({
    // The stored state does not depend on the date.
    today: scaffold.erected_on,
    dismantled: scaffold.dismantled_on !== null,
    configuration: scaffold,
    inspections: listRows(state.inspections).filter(isOnScaffold),
    defects: listRows(state.defects).filter(isOnScaffold),
    events: listRows(state.events).filter(isOnScaffold),
  });
  if (derived.state === scaffold.state && derived.valid_until === scaffold.valid_until) return;
  saveRow(state, state.scaffolds, scaffold.site_id, {
    ...scaffold,
    state: derived.state,
    valid_until: derived.valid_until,
    updated_at: now.toISOString(),
  });
}
