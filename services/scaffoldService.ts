import type { NewScaffold, ScaffoldEdit } from '@/types/records';

import type { Account } from './account';
import { getRecord } from './database/recordTables';
import { enqueueMutations } from './outboxService';
import { readToday } from './overviewService';

/** Resolves to the new scaffold's id. */
export async function createScaffold(
  account: Account,
  fields: Omit<NewScaffold, 'client_id'>,
): Promise<string> {
  const id = account.services.createUuid();
  await enqueueMutations(account, () => [
    { kind: 'create_scaffold', siteId: fields.site_id, recordId: id, body: { client_id: id, ...fields } },
  ]);
  return id;
}

/** `changes` holds only the changed fields, so that it cannot undo another member's edit. */
export async function editScaffold(
  account: Account,
  scaffoldId: string,
  changes: Omit<ScaffoldEdit, 'client_id' | 'edited_on'>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await enqueueMutations(account, async (transaction) => {
    const { site_id, scaffold_class, load_kn_m2 } = await getRecord(transaction, 'scaffolds', scaffoldId);
    // Class and load are sent together: two members' separate edits could merge into a load above its class.
    const load = 'scaffold_class' in changes || 'load_kn_m2' in changes ? { scaffold_class, load_kn_m2 } : {};
    const edited_on = await readToday(transaction, account);
    const body = { client_id: account.services.createUuid(), edited_on, ...load, ...changes };
    return [{ kind: 'edit_scaffold', siteId: site_id, recordId: scaffoldId, body }];
  });
}

export function dismantleScaffold(account: Account, scaffoldId: string): Promise<void> {
  return enqueueMutations(account, async (transaction) => {
    const { site_id } = await getRecord(transaction, 'scaffolds', scaffoldId);
    const body = {
      client_id: account.services.createUuid(),
      dismantled_on: await readToday(transaction, account),
    };
    return [{ kind: 'dismantle_scaffold', siteId: site_id, recordId: scaffoldId, body }];
  });
}
