import type { z } from 'zod';

import { addMonths, toCalendarDate } from '@/domain/calendarDate';
import { MAX_CLOCK_OFFSET_MS } from '@/domain/limits';
import type { CalendarDate } from '@/types/records';

import { createValidationError, HttpError, type FieldErrorCode, type FieldErrors } from './httpError';
import type { OperationId, PathParameters, ResponseBody, SuccessStatus } from './operations';
import type { ServerState, Session } from './serverState';

const MAX_EDIT_AGE_MONTHS = 3;

export interface RequestContext<Id extends OperationId = OperationId> {
  state: ServerState;
  now: Date;
  deviceTime: Date;
  session: Session | undefined;
  url: URL;
  path: PathParameters<Id>;
  body: unknown;
}

export interface Reply<Id extends OperationId> {
  status: SuccessStatus<Id>;
  body?: ResponseBody<Id>;
}

export type Handlers<Ids extends OperationId> = {
  [Id in Ids]: (request: RequestContext<Id>) => Reply<Id> | Promise<Reply<Id>>;
};

export function requireSession(request: RequestContext): Session {
  if (!request.session) throw new HttpError(401, 'unauthorized', 'the token is missing, expired or revoked');
  return request.session;
}

function toFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  if (issue.input === undefined) return 'required';
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return 'invalid';
  if (issue.origin === 'number') return 'out_of_range';
  return issue.code === 'too_small' ? 'too_short' : 'too_long';
}

export function parseBody<Body>(request: RequestContext, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(request.body, { reportInput: true });
  if (result.success) return result.data;
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    const paths =
      issue.code === 'unrecognized_keys' ? issue.keys.map((key) => [...issue.path, key]) : [issue.path];
    for (const path of paths) fieldErrors[path.join('.')] ??= toFieldErrorCode(issue);
  }
  throw createValidationError(fieldErrors);
}

/** Shifts `instant` by the offset of a wrong device clock, and caps it at the time of arrival. */
export function correctInstant({ now, deviceTime }: RequestContext, instant: string): string {
  const offsetMs = now.getTime() - deviceTime.getTime();
  const shiftMs = Math.abs(offsetMs) > MAX_CLOCK_OFFSET_MS ? offsetMs : 0;
  return new Date(Math.min(Date.parse(instant) + shiftMs, now.getTime())).toISOString();
}

/** Returns the date from which an edit applies. See `EditDate` in the contract. */
export function resolveEditDate({ now }: RequestContext, editedOn: CalendarDate | undefined): CalendarDate {
  const receivedOn = toCalendarDate(now);
  if (editedOn === undefined || editedOn > receivedOn) return receivedOn;
  const earliestDate = addMonths(receivedOn, -MAX_EDIT_AGE_MONTHS);
  return editedOn < earliestDate ? earliestDate : editedOn;
}

export function createConflictError(clientId: string): HttpError {
  return new HttpError(409, 'client_id_conflict', `client_id ${clientId} belongs to another request`);
}

/** Runs `write` unless the request repeats a stored push. Returns the status of a push that creates a record. */
export function applyOnce(
  request: RequestContext,
  body: { client_id: string },
  write: () => void,
): 200 | 201 {
  const { pushFingerprints } = request.state;
  const fingerprint = JSON.stringify([
    requireSession(request).account.profile.id,
    request.url.pathname,
    body,
  ]);
  const storedFingerprint = pushFingerprints.get(body.client_id);
  if (storedFingerprint === fingerprint) return 200;
  if (storedFingerprint !== undefined) throw createConflictError(body.client_id);
  write();
  pushFingerprints.set(body.client_id, fingerprint);
  return 201;
}
