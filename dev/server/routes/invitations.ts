import { findSiteRole } from '@/domain/permissions';
import type { Invitation, Profile, Role, Site } from '@/types/records';

import { acceptanceSchema, invitationSchema } from '../accountSchemas';
import { HttpError, requireAllowed, requireFound } from '../httpError';
import { createRandomCode, createRandomUuid } from '../randomValues';
import { parseBody, requireSession, type Handlers, type RequestContext } from '../requestContext';
import { DAY_MS, deleteMatchingEntries, type PendingInvitation } from '../serverState';
import { requireRow, requireSiteAccess, saveSite, type SiteAccess } from '../siteStore';
import { requireSiteCapacity } from './sites';

const INVITATION_LIFETIME_MS = 14 * DAY_MS;

function requireInviter(request: RequestContext, siteId: string): SiteAccess {
  const access = requireSiteAccess(request, siteId);
  requireAllowed(access.permissions.canInvite, 'manage invitations');
  return access;
}

function requireInvitation({ state }: RequestContext, site: Site, invitationId: string): Invitation {
  const pending = state.invitations.get(invitationId);
  return requireFound(
    pending?.siteId === site.id ? pending.invitation : undefined,
    `invitation ${invitationId}`,
  );
}

function listUnexpiredInvitations({ state, now }: RequestContext): PendingInvitation[] {
  return [...state.invitations.values()].filter(
    ({ invitation }) => Date.parse(invitation.expires_at) > now.getTime(),
  );
}

function mailInvitation(
  { state, now }: RequestContext,
  { site, caller }: SiteAccess,
  fields: Omit<Invitation, 'expires_at'>,
): void {
  const code = createRandomCode();
  const invitation = {
    ...fields,
    expires_at: new Date(now.getTime() + INVITATION_LIFETIME_MS).toISOString(),
  };
  state.invitations.set(invitation.id, { invitation, siteId: site.id, inviterId: caller.id, code });
  state.sendMail({ to: invitation.email, kind: 'invitation', code });
}

function addMember(
  { state, now }: RequestContext,
  site: Site,
  { id, name, company }: Profile,
  role: Role,
): void {
  requireSiteCapacity(state, id);
  const member = { user_id: id, name, company, role, joined_at: now.toISOString() };
  saveSite(state, { ...site, members: [...site.members, member] });
}

export const invitationHandlers: Handlers<
  'inviteMember' | 'listInvitations' | 'revokeInvitation' | 'resendInvitation' | 'acceptInvitation'
> = {
  inviteMember(request) {
    const { state, now } = request;
    const { email, role } = parseBody(request, invitationSchema);
    const access = requireInviter(request, request.path.site_id);
    const invitee = state.accountsByEmail.get(email)?.profile;
    if (invitee && findSiteRole(access.site, invitee.id)) {
      throw new HttpError(409, 'already_member', 'email belongs to a member of the site');
    }
    deleteMatchingEntries(
      state.invitations,
      ({ siteId, invitation }) => siteId === access.site.id && invitation.email === email,
    );
    if (invitee?.email_verified) {
      addMember(request, access.site, invitee, role);
      return { status: 201, body: { joined: true } };
    }
    mailInvitation(request, access, { id: createRandomUuid(), email, role, created_at: now.toISOString() });
    return { status: 201, body: { joined: false } };
  },

  listInvitations(request) {
    const { site } = requireInviter(request, request.path.site_id);
    const invitations = listUnexpiredInvitations(request)
      .filter((pending) => pending.siteId === site.id)
      .map((pending) => pending.invitation);
    return { status: 200, body: { invitations } };
  },

  revokeInvitation(request) {
    const { site } = requireInviter(request, request.path.site_id);
    request.state.invitations.delete(requireInvitation(request, site, request.path.invitation_id).id);
    return { status: 204 };
  },

  resendInvitation(request) {
    const access = requireInviter(request, request.path.site_id);
    mailInvitation(request, access, requireInvitation(request, access.site, request.path.invitation_id));
    return { status: 204 };
  },

  acceptInvitation(request) {
    const { state } = request;
    const { profile } = requireSession(request).account;
    const { code } = parseBody(request, acceptanceSchema);
    const pending = listUnexpiredInvitations(request).find((candidate) => candidate.code === code);
    if (!pending) throw new HttpError(422, 'invalid_code', 'code is unknown, used or expired');
    if (pending.invitation.email !== profile.email) {
      throw new HttpError(422, 'invitation_email_mismatch', 'code was mailed to another address');
    }
    addMember(request, requireRow(state.sites, pending.siteId), profile, pending.invitation.role);
    state.invitations.delete(pending.invitation.id);
    profile.email_verified = true;
    return { status: 200, body: { site_id: pending.siteId } };
  },
};
