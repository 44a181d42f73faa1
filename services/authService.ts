import type { PasswordForm, ProfileForm } from '@/domain/accountForms';
import { getCurrentLanguage } from '@/locales/i18n';
import type { Schemas } from '@/types/records';

import type { Account } from './account';
import { createApiClient } from './api/apiClient';
import type { CoreServices } from './device/types';
import { runSyncNow } from './sync/syncLoop';

type Session = Schemas['Session'];

async function requestSession(services: CoreServices, path: string, body: object): Promise<Session> {
  const { data } = await createApiClient(services).post<Session>(path, body);
  return data;
}

export function registerAccount(
  services: CoreServices,
  fields: Schemas['RegisterRequest'],
): Promise<Session> {
  const body: Schemas['RegisterRequest'] = { ...fields, language: getCurrentLanguage() };
  return requestSession(services, '/auth/register', body);
}

export function verifyPassword(services: CoreServices, body: Schemas['LoginRequest']): Promise<Session> {
  return requestSession(services, '/auth/login', body);
}

export async function requestSignInCode(services: CoreServices, email: string): Promise<void> {
  const body: Schemas['SignInCodeRequest'] = { email, language: getCurrentLanguage() };
  await createApiClient(services).post('/auth/magic', body);
}

/** Without `profile`, an address that has no account rejects with `profile_required` and keeps its code. */
export function verifySignInCode(
  services: CoreServices,
  code: string,
  profile?: ProfileForm,
): Promise<Session> {
  const body: Schemas['VerifyRequest'] = {
    code,
    profile: profile && { ...profile, language: getCurrentLanguage() },
  };
  return requestSession(services, '/auth/verify', body);
}

/** Takes a sign-in code and keeps the password. The verified profile reaches the screens by sync. */
export async function verifyEmail(account: Account, body: Schemas['EmailVerification']): Promise<void> {
  await account.api.post('/profile/email-verification', body);
  void runSyncNow(account);
}

export async function changePassword(account: Account, fields: PasswordForm): Promise<void> {
  const body: Schemas['PasswordChange'] = {
    current_password: fields.current_password || undefined,
    new_password: fields.new_password,
  };
  await account.api.put('/profile/password', body);
  void runSyncNow(account);
}
