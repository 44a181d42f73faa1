import { HttpError } from './httpError';
import type { RequestContext } from './requestContext';

export function createInvalidCodeError(): HttpError {
  return new HttpError(422, 'invalid_code', 'code is unknown, used or expired');
}

/** Returns the address that `code` was mailed to, and does not consume it. */
export function requireCodeRecipient({ state, now }: RequestContext, code: string): string {
  const signInCode = state.signInCodes.get(code);
  if (!signInCode || signInCode.expiresAtMs <= now.getTime()) throw createInvalidCodeError();
  return signInCode.email;
}
