import { z } from 'zod';

import { createValidationError } from '../httpError';
import { requireSession, type Handlers } from '../requestContext';
import type { ServerState, Versioned } from '../serverState';
import { getSiteVersion, listMemberSites } from '../siteStore';

const PAGE_ROW_COUNT = 1000;
const cursorSchema = z.object({ epoch: z.string(), versions: z.record(z.string(), z.int()) });

type SiteVersions = Record<string, number>;

function decodeCursor(state: ServerState, since: string | null): SiteVersions {
  if (!since) return {};
  try {
    const cursor = cursorSchema.parse(JSON.parse(since));
    return cursor.epoch === state.epoch ? cursor.versions : {};
  } catch {
    throw createValidationError({ since: 'invalid' });
  }
}

/** Returns the version up to which this page holds each site. */
function planPage(state: ServerState, siteIds: string[], since: SiteVersions): SiteVersions {
  const tables = [state.scaffolds, state.inspections, state.defects, state.events];
  const entries = tables.flatMap((table): Versioned<unknown>[] =>
    Array.from<Versioned<unknown>>(table.values()),
  );
  const until: SiteVersions = {};
  let remainingCount = PAGE_ROW_COUNT;
  for (const siteId of siteIds) {
    const sinceVersion = since[siteId] ?? 0;
    const versions = entries
      .filter((entry) => entry.siteId === siteId && entry.version > sinceVersion)
      .map((entry) => entry.version)
      .sort((left, right) => left - right);
    const isComplete = versions.length <= remainingCount;
    until[siteId] = isComplete
      ? getSiteVersion(state, siteId)
      : (versions[remainingCount - 1] ?? sinceVersion);
    remainingCount = Math.max(0, remainingCount - versions.length);
  }
  return until;
}

export const syncHandlers: Handlers<'pullChanges'> = {
  pullChanges(request) {
    const { state } = request;
    const { profile } = requireSession(request).account;
    const since = decodeCursor(state, request.url.searchParams.get('since'));
    const sites = listMemberSites(state, profile.id);
    const siteIds = sites.map((site) => site.id);
    const until = planPage(state, siteIds, since);

    const isNewer = (siteId: string, version: number) => version > (since[siteId] ?? 0);
    const listPageRows = <Row>(table: Map<string, Versioned<Row>>) =>
      Array.from(table.values())
        .filter(({ siteId, version }) => isNewer(siteId, version) && version <= (until[siteId] ?? 0))
        .sort((left, right) => left.version - right.version)
        .map((entry) => entry.row);
    const progress = Object.entries(until)
      .map(([id, version]) => ({
        site_id: id,
        pulled_version: version,
        current_version: getSiteVersion(state, id),
      }))
      .filter((entry) => isNewer(entry.site_id, entry.current_version));

    return {
      status: 200,
      body: {
        epoch: state.epoch,
        cursor: JSON.stringify({ epoch: state.epoch, versions: until }),
        has_more: progress.some((entry) => entry.pulled_version < entry.current_version),
        server_time: request.now.toISOString(),
        profile,
        removed_site_ids: Object.keys(since).filter((siteId) => !siteIds.includes(siteId)),
        site_progress: progress,
        sites: sites.filter((site) => isNewer(site.id, state.sites.get(site.id)?.version ?? 0)),
        scaffolds: listPageRows(state.scaffolds),
        inspections: listPageRows(state.inspections),
        defects: listPageRows(state.defects),
        events: listPageRows(state.events),
      },
    };
  },
};
