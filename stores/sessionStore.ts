import { create } from 'zustand';

import type { Account } from '@/services/account';
import type { CoreServices } from '@/services/device/types';
import { applyStoredLanguage, updateMailLanguage } from '@/services/languageService';
import { restoreSession, startSession } from '@/services/sessionService';
import type { Schemas } from '@/types/records';
import { logError } from '@/utils/logError';

export type SessionState =
  | { phase: 'restoring' }
  | { phase: 'failed'; error: unknown }
  /** `expiredAccountId` is set when the server ended the session, not the user. */
  | { phase: 'signed_out'; expiredAccountId: string | null }
  /** `isDeletionCancelled`: this sign-in cancelled a deletion request. It also ended the password, so the prompt is open. */
  | { phase: 'signed_in'; account: Account; isPasswordPromptOpen: boolean; isDeletionCancelled: boolean };

export const useSessionStore = create<SessionState>(() => ({ phase: 'restoring' }));

function setSession(state: SessionState): void {
  useSessionStore.setState(state, true);
}

export function resetSession(): void {
  setSession({ phase: 'restoring' });
}

async function activateAccount(
  account: Account,
  { isPasswordPromptOpen = false, isDeletionCancelled = false } = {},
): Promise<void> {
  await applyStoredLanguage(account);
  account.status.subscribe(({ endReason }, previous) => {
    if (endReason !== previous.endReason)
      setSession({ phase: 'signed_out', expiredAccountId: endReason === 'expired' ? account.id : null });
  });
  setSession({ phase: 'signed_in', account, isPasswordPromptOpen, isDeletionCancelled });
  updateMailLanguage(account).catch(logError);
}

/** A read error, as from a locked keychain, is not a sign-out: the app offers to try again. */
export async function loadStoredSession(services: CoreServices): Promise<void> {
  try {
    const account = await restoreSession(services);
    if (account) await activateAccount(account);
    else setSession({ phase: 'signed_out', expiredAccountId: null });
  } catch (error) {
    setSession({ phase: 'failed', error });
  }
}

/** `session` is the reply of register, login or verify. */
export async function enterSession(
  services: CoreServices,
  session: Schemas['Session'],
  { isPasswordReset = false } = {},
): Promise<void> {
  await activateAccount(await startSession(services, session), {
    isPasswordPromptOpen: isPasswordReset || !session.profile.has_password,
    isDeletionCancelled: session.deletion_request_cancelled,
  });
}

export function dismissPasswordPrompt(): void {
  const session = useSessionStore.getState();
  if (session.phase === 'signed_in') setSession({ ...session, isPasswordPromptOpen: false });
}
