import { MAX_SCAFFOLD_COUNT } from '@/domain/limits';
import { applyScaffoldEdit, buildScaffold } from '@/domain/recordBuilders';
import { getMaxLoad } from '@/domain/scaffoldClasses';
import type { Scaffold, Schemas } from '@/types/records';

import { HttpError, requireAllowed, requireValid } from '../httpError';
import { dismantlingSchema, newScaffoldSchema, scaffoldEditSchema } from '../recordSchemas';
import { applyOnce, parseBody, resolveEditDate, type Handlers, type RequestContext } from '../requestContext';
import { listRows, requireRow, requireSiteAccess, saveRow, storeScaffoldState } from '../siteStore';

function saveScaffold(request: RequestContext, scaffold: Scaffold): void {
  const { state, now } = request;
  requireValid(
    (scaffold.load_kn_m2 ?? 0) <= getMaxLoad(scaffold.scaffold_class),
    'load_kn_m2',
    'out_of_range',
  );
  saveRow(state, state.scaffolds, scaffold.site_id, { ...scaffold, updated_at: now.toISOString() });
  storeScaffoldState(request, scaffold.id);
}

function buildReply(
  { state }: RequestContext,
  scaffoldId: string,
  clientId: string,
): Schemas['ScaffoldReply'] {
  return { ...requireRow(state.scaffolds, scaffoldId), client_id: clientId };
}

export const scaffoldHandlers: Handlers<'createScaffold' | 'editScaffold' | 'dismantleScaffold'> = {
  createScaffold(request) {
    const body = parseBody(request, newScaffoldSchema);
    const { site } = requireSiteAccess(request, body.site_id);
    const status = applyOnce(request, body, () => {
      const scaffoldCount = listRows(request.state.scaffolds).filter((row) => row.site_id === site.id).length;
      if (scaffoldCount >= MAX_SCAFFOLD_COUNT) {
        throw new HttpError(
          422,
          'scaffold_limit_reached',
          `a site has at most ${MAX_SCAFFOLD_COUNT} scaffolds`,
        );
      }
      saveScaffold(request, buildScaffold(body, request.now.toISOString()));
    });
    return { status, body: buildReply(request, body.client_id, body.client_id) };
  },

  editScaffold(request) {
    const edit = parseBody(request, scaffoldEditSchema);
    requireValid(!('scaffold_class' in edit) || 'load_kn_m2' in edit, 'load_kn_m2', 'required');
    requireValid(!('load_kn_m2' in edit) || 'scaffold_class' in edit, 'scaffold_class', 'required');
    const scaffold = requireRow(request.state.scaffolds, request.path.scaffold_id);
    requireSiteAccess(request, scaffold.site_id);
    applyOnce(request, edit, () => {
      const datedEdit = { ...edit, edited_on: resolveEditDate(request, edit.edited_on) };
      saveScaffold(request, applyScaffoldEdit(scaffold, datedEdit, request.now.toISOString()));
    });
    return { status: 200, body: buildReply(request, scaffold.id, edit.client_id) };
  },

  dismantleScaffold(request) {
    const body = parseBody(request, dismantlingSchema);
    const scaffold = requireRow(request.state.scaffolds, request.path.scaffold_id);
    const { permissions } = requireSiteAccess(request, scaffold.site_id);
    applyOnce(request, body, () => {
      requireAllowed(permissions.canDismantle, 'dismantle a scaffold');
      saveScaffold(request, { ...scaffold, dismantled_on: scaffold.dismantled_on ?? body.dismantled_on });
    });
    return { status: 200, body: buildReply(request, scaffold.id, body.client_id) };
  },
};
