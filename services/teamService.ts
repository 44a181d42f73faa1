import type { OutboxEntry } from '@/domain/mutations';
import type { Invitation, Role, Schemas } from '@/types/records';

import type { Account } from './account';
import { ApiError } from './api/apiError';
import { listOutboxEntries } from './outboxService';
import { runSyncNow } from './sync/syncLoop';

/** Syncs when an outbox entry matches, and rejects when one is still unsent afterwards. */
async function sendEntries(account: Account, isMatch: (entry: OutboxEntry) => boolean): Promise<void> {
  if (!(await listOutboxEntries(account)).some(isMatch)) return;
  await runSyncNow(account);
  const unsentEntry = (await listOutboxEntries(account)).find(isMatch);
  if (!unsentEntry) return;
  throw (
    account.status.getState().syncError ??
    new ApiError(`outbox entry ${unsentEntry.id} was not accepted`, null, { code: 'dependency_failed' })
  );
}

/** The server would answer 404 for a site that so far exists only on this phone. */
function sendSiteIfUnsent(account: Account, siteId: string): Promise<void> {
  return sendEntries(
    account,
    ({ mutation }) => mutation.kind === 'create_site' && mutation.recordId === siteId,
  );
}

export async function listInvitations(account: Account, siteId: string): Promise<Invitation[]> {
  await sendSiteIfUnsent(account, siteId);
  const { data } = await account.api.get<Schemas['InvitationList']>(`/sites/${siteId}/invitations`);
  return data.invitations;
}

export async function inviteMember(
  account: Account,
  siteId: string,
  body: Schemas['NewInvitation'],
): Promise<Schemas['InvitationResult']> {
  await sendSiteIfUnsent(account, siteId);
  const { data } = await account.api.post<Schemas['InvitationResult']>(`/sites/${siteId}/members`, body);
  void runSyncNow(account);
  return data;
}

export async function resendInvitation(
  account: Account,
  siteId: string,
  invitationId: string,
): Promise<void> {
  await account.api.post(`/sites/${siteId}/invitations/${invitationId}/resend`);
}

export async function revokeInvitation(
  account: Account,
  siteId: string,
  invitationId: string,
): Promise<void> {
  await account.api.delete(`/sites/${siteId}/invitations/${invitationId}`);
}

/** Resolves to the joined site's id, after the sync that downloads it. */
export async function acceptInvitation(
  account: Account,
  body: Schemas['InvitationAcceptance'],
): Promise<string> {
  const { data } = await account.api.post<Schemas['AcceptedInvitation']>('/invitations/accept', body);
  await runSyncNow(account);
  return data.site_id;
}

export async function changeMemberRole(
  account: Account,
  siteId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await sendSiteIfUnsent(account, siteId);
  await account.api.patch(`/sites/${siteId}/members/${userId}`, { role } satisfies Schemas['RoleChange']);
  void runSyncNow(account);
}

export async function removeMember(account: Account, siteId: string, userId: string): Promise<void> {
  await account.api.delete(`/sites/${siteId}/members/${userId}`);
  void runSyncNow(account);
}

/** Sends waiting records first, since the server accepts none from a former member. */
export async function leaveSite(account: Account, siteId: string): Promise<void> {
  await sendEntries(account, ({ mutation, state }) => mutation.siteId === siteId && state === 'pending');
  await removeMember(account, siteId, account.id);
}

export async function transferOwnership(account: Account, siteId: string, userId: string): Promise<void> {
  await account.api.put(`/sites/${siteId}/owner`, { user_id: userId } satisfies Schemas['OwnershipTransfer']);
  void runSyncNow(account);
}
