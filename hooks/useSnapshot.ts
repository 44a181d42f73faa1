import { useStore } from 'zustand';

import { useAccount, useAccountContext } from '@/contexts/AccountContext';
import type { SiteOverview } from '@/domain/overview';
import { getSitePermissions, type SitePermissions } from '@/domain/permissions';
import type { Snapshot } from '@/services/overviewService';
import { findScaffold, type ScaffoldWithSite } from '@/stores/snapshotStore';
import type { CalendarDate, Profile, Site } from '@/types/records';

/** `select` must return a part of the snapshot or a primitive, not a new object. */
export function useSnapshot<Value>(select: (snapshot: Snapshot) => Value): Value {
  return useStore(useAccountContext().snapshotStore, ({ snapshot }) => {
    if (!snapshot) throw new Error('useSnapshot was called before the first snapshot was read');
    return select(snapshot);
  });
}

export function useToday(): CalendarDate {
  return useSnapshot((snapshot) => snapshot.today);
}

/** False until the first pull, while the absence of records proves nothing. */
export function useHasSynced(): boolean {
  return useSnapshot((snapshot) => snapshot.lastSyncedAt !== null);
}

export function useProfile(): Profile {
  return useSnapshot((snapshot) => snapshot.profile);
}

/** In no particular order. */
export function useSites(): SiteOverview[] {
  return useSnapshot((snapshot) => snapshot.sites);
}

/** Turns null when the user loses the site while the screen is open. */
export function useSite(siteId: string | undefined): SiteOverview | null {
  return useSnapshot((snapshot) => snapshot.sites.find(({ site }) => site.id === siteId) ?? null);
}

/** True for a site that a server restored from a backup no longer gives this account. */
export function useIsSiteMissing(isDownloaded: boolean): boolean {
  return useSnapshot((snapshot) => !isDownloaded && snapshot.isPullComplete);
}

export function useScaffold(scaffoldId: string | undefined): ScaffoldWithSite | null {
  return useSnapshot((snapshot) => (scaffoldId === undefined ? null : findScaffold(snapshot, scaffoldId)));
}

export function useSitePermissions(site: Site): SitePermissions {
  return getSitePermissions(site, useAccount().id);
}
