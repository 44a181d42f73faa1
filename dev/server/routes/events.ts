import { buildEvents } from '@/domain/recordBuilders';

import { requireFound, requireValid } from '../httpError';
import { eventReportSchema } from '../recordSchemas';
import { applyOnce, correctInstant, createConflictError, parseBody, type Handlers } from '../requestContext';
import { requireRow, requireSiteAccess, saveRow, storeScaffoldState } from '../siteStore';

export const eventHandlers: Handlers<'reportEvent'> = {
  reportEvent(request) {
    const { state, now } = request;
    const report = parseBody(request, eventReportSchema);
    requireValid(report.kind !== 'manual_block' || Boolean(report.note), 'note', 'required');
    const { site, caller } = requireSiteAccess(request, report.site_id);
    const status = applyOnce(request, report, () => {
      for (const { client_id, scaffold_id } of report.targets) {
        const scaffold = state.scaffolds.get(scaffold_id);
        requireFound(scaffold?.siteId === site.id ? scaffold : undefined, `scaffold ${scaffold_id}`);
        if (state.events.has(client_id)) throw createConflictError(client_id);
      }
      const reported_at = correctInstant(request, report.reported_at);
      for (const event of buildEvents({ ...report, reported_at }, caller, now.toISOString())) {
        saveRow(state, state.events, site.id, event);
        storeScaffoldState(request, event.scaffold_id);
      }
    });
    const events = report.targets.map((target) => requireRow(state.events, target.client_id));
    return { status, body: { client_id: report.client_id, events } };
  },
};
