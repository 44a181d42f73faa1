import { emailVerificationSchema, passwordChangeSchema, profileEditSchema } from '../accountSchemas';
import { requireValid } from '../httpError';
import { createRandomUuid } from '../randomValues';
import { applyOnce, parseBody, requireSession, type Handlers } from '../requestContext';
import { DAY_MS } from '../serverState';
import { revokeSessions } from '../sessions';
import { createInvalidCodeError, requireCodeRecipient } from '../signInCodes';
import { listMemberSites, updateMember } from '../siteStore';

const DELETION_DELAY_MS = 14 * DAY_MS;
const PASSWORD_RESET_WINDOW_MS = 60 * 60 * 1000;

export const profileHandlers: Handlers<
  | 'logout'
  | 'getProfile'
  | 'editProfile'
  | 'changePassword'
  | 'verifyEmail'
  | 'requestDeletion'
  | 'withdrawDeletion'
> = {
  logout(request) {
    request.state.sessionsByToken.delete(requireSession(request).token);
    return { status: 204 };
  },

  getProfile: (request) => ({ status: 200, body: requireSession(request).account.profile }),

  editProfile(request) {
    const { state } = request;
    const { profile } = requireSession(request).account;
    const edit = parseBody(request, profileEditSchema);
    const { client_id, ...fields } = edit;
    applyOnce(request, edit, () => {
      Object.assign(profile, fields);
      state.changedUserIds.add(profile.id);
      if (!fields.name && !fields.company) return;
      for (const site of listMemberSites(state, profile.id)) {
        updateMember(state, site, profile.id, { name: profile.name, company: profile.company });
      }
    });
    return { status: 200, body: { ...profile, client_id } };
  },

  changePassword(request) {
    const { account, token, isFromSignInCode, createdAtMs } = requireSession(request);
    const { current_password, new_password } = parseBody(request, passwordChangeSchema);
    const isReset = isFromSignInCode && request.now.getTime() - createdAtMs <= PASSWORD_RESET_WINDOW_MS;
    if (account.password !== null && !isReset) {
      requireValid(Boolean(current_password), 'current_password', 'required');
      requireValid(current_password === account.password, 'current_password', 'incorrect');
    }
    account.password = new_password;
    account.profile.has_password = true;
    revokeSessions(request.state, account, token);
    request.state.changedUserIds.add(account.profile.id);
    return { status: 204 };
  },

  verifyEmail(request) {
    const { profile } = requireSession(request).account;
    const { code } = parseBody(request, emailVerificationSchema);
    if (requireCodeRecipient(request, code) !== profile.email) throw createInvalidCodeError();
    request.state.signInCodes.delete(code);
    profile.email_verified = true;
    request.state.changedUserIds.add(profile.id);
    return { status: 204 };
  },

  requestDeletion(request) {
    const { profile } = requireSession(request).account;
    if (profile.deletion_request) return { status: 200, body: profile.deletion_request };
    profile.deletion_request = {
      id: createRandomUuid(),
      user_id: profile.id,
      requested_at: request.now.toISOString(),
      scheduled_for: new Date(request.now.getTime() + DELETION_DELAY_MS).toISOString(),
      status: 'open',
    };
    request.state.changedUserIds.add(profile.id);
    return { status: 201, body: profile.deletion_request };
  },

  withdrawDeletion(request) {
    const { profile } = requireSession(request).account;
    delete profile.deletion_request;
    request.state.changedUserIds.add(profile.id);
    return { status: 204 };
  },
};
