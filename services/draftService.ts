import type { Account } from './account';
import { deleteValue, readValue, writeValue } from './database/keyValueTables';

export function readDraft<Draft>(account: Account, key: string): Promise<Draft | null> {
  return account.database.read((transaction) => readValue<Draft>(transaction, 'drafts', key));
}

/** A photo file is kept as long as a draft mentions its id. */
export function saveDraft(account: Account, key: string, draft: unknown): Promise<void> {
  return account.database.write((transaction) => writeValue(transaction, 'drafts', key, draft));
}

export function deleteDraft(account: Account, key: string): Promise<void> {
  return account.database.write((transaction) => deleteValue(transaction, 'drafts', key));
}
