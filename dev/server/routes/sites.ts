import { MAX_SITE_COUNT } from '@/domain/limits';
import { applySiteEdit, buildSite } from '@/domain/recordBuilders';

import { HttpError, requireAllowed } from '../httpError';
import { newSiteSchema, siteEditSchema } from '../recordSchemas';
import { applyOnce, parseBody, requireSession, resolveEditDate, type Handlers } from '../requestContext';
import type { ServerState } from '../serverState';
import { listMemberSites, requireRow, requireSiteAccess, saveSite } from '../siteStore';

export function requireSiteCapacity(state: ServerState, userId: string): void {
  if (listMemberSites(state, userId).length < MAX_SITE_COUNT) return;
  throw new HttpError(422, 'site_limit_reached', `a user belongs to at most ${MAX_SITE_COUNT} sites`);
}

export const siteHandlers: Handlers<'createSite' | 'editSite'> = {
  createSite(request) {
    const { state, now } = request;
    const caller = requireSession(request).account.profile;
    const body = parseBody(request, newSiteSchema);
    const status = applyOnce(request, body, () => {
      requireSiteCapacity(state, caller.id);
      saveSite(state, buildSite(body, caller, now.toISOString()));
    });
    const { site } = requireSiteAccess(request, body.client_id);
    return { status, body: { ...site, client_id: body.client_id } };
  },

  editSite(request) {
    const edit = parseBody(request, siteEditSchema);
    const { site, permissions } = requireSiteAccess(request, request.path.site_id);
    applyOnce(request, edit, () => {
      requireAllowed(permissions.canEditSite, 'edit the site');
      requireAllowed(edit.archived === undefined || permissions.canArchive, 'archive or restore the site');
      const datedEdit = { ...edit, edited_on: resolveEditDate(request, edit.edited_on) };
      saveSite(request.state, applySiteEdit(site, datedEdit, request.now.toISOString()));
    });
    return { status: 200, body: { ...requireRow(request.state.sites, site.id), client_id: edit.client_id } };
  },
};
