import type { Schemas } from '@/types/records';

import { createRandomUuid } from './randomValues';
import { DAY_MS, deleteMatchingEntries, type Account, type ServerState, type Session } from './serverState';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function createSession(
  state: ServerState,
  account: Account,
  now: Date,
  isFromSignInCode: boolean,
): Schemas['Session'] {
  const token = createRandomUuid();
  const createdAtMs = now.getTime();
  const expiresAtMs = createdAtMs + SESSION_LIFETIME_MS;
  state.sessionsByToken.set(token, { token, account, createdAtMs, expiresAtMs, isFromSignInCode });
  return { token, profile: account.profile };
}

/** Returns undefined for an unknown, revoked or expired `token`. */
export function renewSession(state: ServerState, token: string, now: Date): Session | undefined {
  const session = state.sessionsByToken.get(token);
  if (!session || session.expiresAtMs <= now.getTime()) return undefined;
  session.expiresAtMs = Math.max(session.expiresAtMs, now.getTime() + SESSION_LIFETIME_MS);
  return session;
}

export function revokeSessions(state: ServerState, account: Account, keptToken?: string): void {
  deleteMatchingEntries(
    state.sessionsByToken,
    (session) => session.account === account && session.token !== keptToken,
  );
}
