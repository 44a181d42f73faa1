import { addDays, toCalendarDate } from '@/domain/calendarDate';
import {
  deriveDailyResult,
  hasNegativeAnswer,
  isDeadlineInRange,
  isOnlyNotApplicable,
} from '@/domain/inspectionRules';
import { MAX_DAILY_QUESTION_COUNT, MIN_DAILY_QUESTION_COUNT } from '@/domain/limits';
import { buildInspection } from '@/domain/recordBuilders';
import { isOpenRedDefect, isRelease } from '@/domain/scaffoldStatus';
import type { NewInspection } from '@/types/records';

import { HttpError, requireAllowed, requireValid } from '../httpError';
import { newInspectionSchema } from '../recordSchemas';
import { applyOnce, correctInstant, parseBody, type Handlers, type RequestContext } from '../requestContext';
import { listRows, requireRow, requireSiteAccess, saveRow, storeScaffoldState } from '../siteStore';

function validateDailyCheck(check: NewInspection): void {
  requireValid(check.answers.length >= MIN_DAILY_QUESTION_COUNT, 'answers', 'too_short');
  requireValid(check.answers.length <= MAX_DAILY_QUESTION_COUNT, 'answers', 'too_long');
  requireValid(check.result === deriveDailyResult(check.answers), 'result', 'invalid');
  requireValid(!check.reason, 'reason', 'invalid');
  requireValid(!check.next_deadline, 'next_deadline', 'invalid');
  requireValid(!check.acknowledged_block_ids?.length, 'acknowledged_block_ids', 'invalid');
}

function validateQualifiedInspection(inspection: NewInspection, now: Date): void {
  const { result, next_deadline, performed_on } = inspection;
  requireValid(isRelease(result) || result === 'not_released', 'result', 'invalid');
  requireValid(Boolean(inspection.reason), 'reason', 'required');
  requireValid(Boolean(inspection.signature_name), 'signature_name', 'required');
  if (result === 'released') requireValid(!hasNegativeAnswer(inspection.answers), 'result', 'invalid');
  else requireValid(Boolean(inspection.remarks), 'remarks', 'required');
  if (!isRelease(result)) return requireValid(!next_deadline, 'next_deadline', 'invalid');
  requireValid(Boolean(next_deadline), 'next_deadline', 'required');
  requireValid(isDeadlineInRange(next_deadline ?? '', performed_on), 'next_deadline', 'out_of_range');
  requireValid(performed_on <= addDays(toCalendarDate(now), 1), 'performed_on', 'out_of_range');
}

function requireAcknowledgedDefectsClosed({ state }: RequestContext, inspection: NewInspection): void {
  const openDefect = listRows(state.defects).find(
    (defect) => isOpenRedDefect(defect) && inspection.acknowledged_block_ids?.includes(defect.id),
  );
  if (openDefect) throw new HttpError(409, 'red_defect_open', `defect ${openDefect.id} is still open`);
}

function resolvePerformedAt(request: RequestContext, inspection: NewInspection): string {
  const performedAt = correctInstant(request, inspection.performed_at);
  const previous = request.state.inspections.get(inspection.previous_inspection_id ?? '')?.row;
  if (!previous || previous.performed_at < performedAt) return performedAt;
  return new Date(Date.parse(previous.performed_at) + 1).toISOString();
}

export const inspectionHandlers: Handlers<'createInspection'> = {
  createInspection(request) {
    const { state, now } = request;
    const body = parseBody(request, newInspectionSchema);
    const scaffold = requireRow(state.scaffolds, body.scaffold_id);
    const { site, caller, permissions } = requireSiteAccess(request, scaffold.site_id);
    const status = applyOnce(request, body, () => {
      requireAllowed(body.kind === 'daily' || permissions.canInspect, 'save a qualified inspection');
      requireValid(!isOnlyNotApplicable(body.answers), 'answers', 'invalid');
      if (body.kind === 'daily') validateDailyCheck(body);
      else validateQualifiedInspection(body, now);
      requireAcknowledgedDefectsClosed(request, body);

      const performedAt = resolvePerformedAt(request, body);
      const receivedAt = new Date(Math.max(now.getTime(), Date.parse(performedAt))).toISOString();
      const inspection = buildInspection({ ...body, performed_at: performedAt }, site.id, caller, receivedAt);
      saveRow(state, state.inspections, site.id, inspection);
      storeScaffoldState(request, scaffold.id);
    });
    return { status, body: { ...requireRow(state.inspections, body.client_id), client_id: body.client_id } };
  },
};
