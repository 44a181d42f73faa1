import { resolveToday } from '@/domain/calendarDate';
import type { OutboxEntry } from '@/domain/mutations';
import { buildSiteOverview, type SiteOverview } from '@/domain/overview';
import type { CalendarDate, Profile } from '@/types/records';
import { reuseIfEqual } from '@/utils/structuralEquality';

import type { Account, DataChange } from './account';
import type { Transaction } from './database/database';
import { listUnsentEntries } from './database/outboxTable';
import { readPullState } from './database/pullState';
import { getRecord } from './database/recordTables';
import { selectSiteRecords } from './database/siteRecords';

/** One consistent reading of everything that lists, banners and the sync badge show. */
export interface Snapshot {
  today: CalendarDate;
  /** The server's time at the last pull; null before the first. */
  lastSyncedAt: string | null;
  isPullComplete: boolean;
  profile: Profile;
  sites: SiteOverview[];
  outbox: OutboxEntry[];
}

export async function readToday(transaction: Transaction, account: Account): Promise<CalendarDate> {
  const pullState = await readPullState(transaction);
  return resolveToday(account.services.clock.now(), pullState?.serverTime ?? null);
}

async function readSites(
  transaction: Transaction,
  today: CalendarDate,
  siteIds?: string[],
): Promise<SiteOverview[]> {
  const siteRecords = await selectSiteRecords(transaction, today, siteIds);
  return siteRecords.map((records) => buildSiteOverview(records, today));
}

/** Lets memoised rows skip a render. The overview itself stays new, which tells `useLocalQuery` to read again. */
function reuseUnchangedParts(previous: SiteOverview | undefined, current: SiteOverview): SiteOverview {
  const previousById = new Map(previous?.scaffolds.map((overview) => [overview.scaffold.id, overview]));
  return {
    ...current,
    site: reuseIfEqual(previous?.site, current.site),
    scaffolds: current.scaffolds.map((overview) =>
      reuseIfEqual(previousById.get(overview.scaffold.id), overview),
    ),
  };
}

async function refreshSites(
  transaction: Transaction,
  previous: Snapshot,
  siteIds: string[],
): Promise<SiteOverview[]> {
  if (siteIds.length === 0) return previous.sites;
  const changedIds = new Set(siteIds);
  const previousById = new Map(previous.sites.map((overview) => [overview.site.id, overview]));
  const unchangedSites = previous.sites.filter(({ site }) => !changedIds.has(site.id));
  const changedSites = await readSites(transaction, previous.today, siteIds);
  return [
    ...unchangedSites,
    ...changedSites.map((overview) => reuseUnchangedParts(previousById.get(overview.site.id), overview)),
  ];
}

/** With `previous`, only `changedSiteIds` are read again, and other sites keep their identity. Sites are unordered. */
export async function readSnapshot(
  transaction: Transaction,
  account: Account,
  previous: Snapshot | null = null,
  changedSiteIds: DataChange['siteIds'] = 'all',
): Promise<Snapshot> {
  const pullState = await readPullState(transaction);
  const lastSyncedAt = pullState?.serverTime ?? null;
  const today = resolveToday(account.services.clock.now(), lastSyncedAt);
  const isIncremental = previous?.today === today && changedSiteIds !== 'all';
  return {
    today,
    lastSyncedAt,
    isPullComplete: pullState?.isComplete ?? false,
    profile: reuseIfEqual(previous?.profile, await getRecord(transaction, 'profiles', account.id)),
    sites: isIncremental
      ? await refreshSites(transaction, previous, changedSiteIds)
      : await readSites(transaction, today),
    outbox: reuseIfEqual(previous?.outbox, await listUnsentEntries(transaction)),
  };
}

export function loadSnapshot(account: Account): Promise<Snapshot> {
  return account.database.read((transaction) => readSnapshot(transaction, account));
}
