import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScaffoldOverview, SiteOverview } from '@/domain/overview';
import type { Account, DataChange } from '@/services/account';
import { readSnapshot, type Snapshot } from '@/services/overviewService';

export interface ScaffoldWithSite {
  overview: ScaffoldOverview;
  siteOverview: SiteOverview;
}

export interface SnapshotState {
  snapshot: Snapshot | null;
  /** Set when the last read failed. `snapshot` is then outdated and must not be shown. */
  error: unknown;
  /** Never rejects. */
  refresh(changedSiteIds: DataChange['siteIds']): Promise<void>;
}

/** A copy of SQLite for rendering without a wait. It is never the store of record. */
export function createSnapshotStore(account: Account): StoreApi<SnapshotState> {
  return createStore<SnapshotState>((set, get) => ({
    snapshot: null,
    error: null,
    refresh: (changedSiteIds) =>
      // Inside the database's queue, so that each reading builds on the one before it.
      account.database.read(async (transaction) => {
        const { snapshot, error } = get();
        try {
          set({
            snapshot: await readSnapshot(transaction, account, error ? null : snapshot, changedSiteIds),
            error: null,
          });
        } catch (readError) {
          set({ error: readError });
        }
      }),
  }));
}

const scaffoldIndexes = new WeakMap<SiteOverview, Map<string, ScaffoldWithSite>>();

/** The result keeps its identity until the scaffold's site changes. */
export function findScaffold(snapshot: Snapshot, scaffoldId: string): ScaffoldWithSite | null {
  for (const siteOverview of snapshot.sites) {
    let index = scaffoldIndexes.get(siteOverview);
    if (!index) {
      index = new Map(
        siteOverview.scaffolds.map((overview) => [overview.scaffold.id, { overview, siteOverview }]),
      );
      scaffoldIndexes.set(siteOverview, index);
    }
    const match = index.get(scaffoldId);
    if (match) return match;
  }
  return null;
}
