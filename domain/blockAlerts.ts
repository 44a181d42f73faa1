import type { Defect, ScaffoldEvent, Site } from '@/types/records';

import type { ScaffoldFields, ScaffoldOverview, SiteOverview } from './overview';

/** One red defect, or one reported event with all the scaffolds that it blocks. */
export interface BlockAlert {
  cause: Defect | ScaffoldEvent;
  site: Site;
  scaffolds: ScaffoldFields[];
}

function listBlocks(overview: ScaffoldOverview): (Defect | ScaffoldEvent)[] {
  return [...overview.blockingDefects, ...overview.blockingEvents];
}

/** The events of one report have their own ids, and share these fields. */
function getActionKey(block: Defect | ScaffoldEvent): string {
  return 'kind' in block ? `${block.site_id}:${block.kind}:${block.reported_at}` : block.id;
}

export function listBlockAlerts(sites: SiteOverview[], knownBlockIds: Set<string>): BlockAlert[] {
  const alertsByAction = new Map<string, BlockAlert>();
  for (const { site, scaffolds } of sites) {
    for (const overview of scaffolds.filter(({ status }) => status === 'blocked')) {
      for (const cause of listBlocks(overview).filter(({ id }) => !knownBlockIds.has(id))) {
        const alert = alertsByAction.get(getActionKey(cause)) ?? { cause, site, scaffolds: [] };
        alert.scaffolds.push(overview.scaffold);
        alertsByAction.set(getActionKey(cause), alert);
      }
    }
  }
  return [...alertsByAction.values()];
}

/** A new block on a site with an incomplete download stays unknown until its scaffold shows as blocked. */
export function listKnownBlockIds(sites: SiteOverview[], previousIds: Set<string>): string[] {
  return sites
    .flatMap((site) => site.scaffolds)
    .flatMap((overview) =>
      listBlocks(overview).filter(({ id }) => overview.status === 'blocked' || previousIds.has(id)),
    )
    .map((block) => block.id);
}
