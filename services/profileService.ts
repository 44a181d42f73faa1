import type { ProfileEdit } from '@/types/records';

import type { Account } from './account';
import { enqueueMutations } from './outboxService';

export function editProfile(account: Account, changes: Omit<ProfileEdit, 'client_id'>): Promise<void> {
  const body = { client_id: account.services.createUuid(), ...changes };
  // Several changed settings are one pending item.
  return enqueueMutations(
    account,
    () => [{ kind: 'edit_profile', siteId: null, recordId: account.id, body }],
    { groupId: account.id },
  );
}
