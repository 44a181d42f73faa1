import { create } from 'zustand';

import type { Account } from '@/services/account';
import type { CoreServices } from '@/services/device/types';
import { restoreSession, startSession } from '@/services/sessionService';
import type { Schemas } from '@/types/records';

export type SessionState =
  | { phase: 'restoring' }
  | { phase: 'failed'; error: unknown }
  /** `isExpired`: the server ended the session, not the user. */
  | { phase: 'signed_out'; isExpired: boolean }
  | { phase: 'signed_in'; account: Account };

export const useSessionStore = create<SessionState>(() => ({ phase: 'restoring' }));

function setSession(state: SessionState): void {
  useSessionStore.setState(state, true);
}

export function resetSession(): void {
  setSession({ phase: 'restoring' });
}

function activateAccount(account: Account): void {
  account.status.subscribe(({ endReason }, previous) => {
    if (endReason !== previous.endReason)
      setSession({ phase: 'signed_out', isExpired: endReason === 'expired' });
  });
  setSession({ phase: 'signed_in', account });
}

/** A read error, as from a locked keychain, is not a sign-out: the app offers to try again. */
export async function loadStoredSession(services: CoreServices): Promise<void> {
  try {
    const account = await restoreSession(services);
    if (account) activateAccount(account);
    else setSession({ phase: 'signed_out', isExpired: false });
  } catch (error) {
    setSession({ phase: 'failed', error });
  }
}

/** `session` is the reply of register, login or verify. */
export async function enterSession(services: CoreServices, session: Schemas['Session']): Promise<void> {
  activateAccount(await startSession(services, session));
}
