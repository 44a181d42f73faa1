import type { NewProfile } from '@/types/records';

import { loginSchema, registerSchema, signInCodeSchema, verifySchema } from '../accountSchemas';
import { HttpError } from '../httpError';
import { createRandomCode, createRandomUuid } from '../randomValues';
import { parseBody, type Handlers, type RequestContext } from '../requestContext';
import type { Account } from '../serverState';
import { createSession, revokeSessions } from '../sessions';
import { requireCodeRecipient } from '../signInCodes';

const SIGN_IN_CODE_LIFETIME_MS = 15 * 60 * 1000;

function createAccount(
  { state, now }: RequestContext,
  email: string,
  password: string | null,
  { name, company, role, language = 'de' }: NewProfile,
): Account {
  const profile = {
    id: createRandomUuid(),
    email,
    email_verified: false,
    has_password: password !== null,
    name,
    company,
    role,
    language,
    notify_weekly: true,
    notify_before_expiry: true,
    notify_lead_days: 2,
    notify_due: true,
    notify_overdue: true,
    notify_block_mail: true,
    created_at: now.toISOString(),
  };
  const account = { profile, password };
  state.accountsByEmail.set(email, account);
  return account;
}

export const authHandlers: Handlers<
  'register' | 'login' | 'requestSignInCode' | 'verifySignInCode' | 'getAccountStatus'
> = {
  getAccountStatus: ({ state, path }) => ({
    status: 200,
    body: { deleted: state.deletedAccountIds.has(path.account_id) },
  }),

  register(request) {
    const { email, password, ...profile } = parseBody(request, registerSchema);
    if (request.state.accountsByEmail.has(email)) {
      throw new HttpError(409, 'email_taken', 'email belongs to an account');
    }
    const account = createAccount(request, email, password, profile);
    return { status: 201, body: createSession(request.state, account, request.now, false) };
  },

  login(request) {
    const { email, password } = parseBody(request, loginSchema);
    const account = request.state.accountsByEmail.get(email);
    if (account?.password !== password)
      throw new HttpError(401, 'invalid_credentials', 'email or password is wrong');
    return { status: 200, body: createSession(request.state, account, request.now, false) };
  },

  requestSignInCode(request) {
    const { email } = parseBody(request, signInCodeSchema);
    const code = createRandomCode();
    request.state.signInCodes.set(code, {
      email,
      expiresAtMs: request.now.getTime() + SIGN_IN_CODE_LIFETIME_MS,
    });
    request.state.sendMail({ to: email, kind: 'sign_in', code });
    return { status: 204 };
  },

  verifySignInCode(request) {
    const { state, now } = request;
    const { code, profile } = parseBody(request, verifySchema);
    const email = requireCodeRecipient(request, code);
    const account =
      state.accountsByEmail.get(email) ?? (profile && createAccount(request, email, null, profile));
    if (!account) throw new HttpError(422, 'profile_required', 'a new account needs a profile');
    state.signInCodes.delete(code);
    const isDeletionCancelled =
      !account.profile.email_verified && account.profile.deletion_request !== undefined;
    if (!account.profile.email_verified) {
      // Whoever registered the address never proved it, so their password, sessions and deletion request end.
      revokeSessions(state, account);
      account.password = null;
      delete account.profile.deletion_request;
      Object.assign(account.profile, { email_verified: true, has_password: false });
    }
    const session = createSession(state, account, now, true);
    return {
      status: 200,
      body: isDeletionCancelled ? { ...session, deletion_request_cancelled: true } : session,
    };
  },
};
