import type { Backend } from './backend';

/** Counts how often the server has stored the record with the key $1. */
const COUNT_QUERIES = {
  site: 'FROM sites WHERE name = $1',
  scaffold: 'FROM scaffolds WHERE label = $1',
  edit: 'FROM applied_edits WHERE marker = $1',
  inspection: 'FROM inspections WHERE remarks = $1',
  defect: 'FROM defects WHERE description = $1',
  event: 'FROM scaffold_events WHERE note || scaffold_id = $1',
  photo: 'FROM photos WHERE sha256 = $1',
  // The first closing or dismantling wins, so the key is the id of the record that it changes.
  closing: "FROM defects WHERE id = $1 AND status = 'closed'",
  dismantling: 'FROM scaffolds WHERE id = $1 AND dismantled_on IS NOT NULL',
};

export interface SavedRecord {
  kind: keyof typeof COUNT_QUERIES;
  key: string;
  /** Occurs in the JSON of the outbox entry that carries the record. */
  outboxPattern: RegExp;
}

export function describeMarkedRecord(kind: SavedRecord['kind'], marker: string, key = marker): SavedRecord {
  return { kind, key, outboxPattern: new RegExp(marker) };
}

export function describeChange(
  kind: SavedRecord['kind'],
  key: string,
  mutationKind: string,
  id: string,
): SavedRecord {
  return { kind, key, outboxPattern: new RegExp(`"${mutationKind}".*${id}`) };
}

export async function countServerCopies(backend: Backend, { kind, key }: SavedRecord): Promise<number> {
  return (await backend.query(`SELECT ${COUNT_QUERIES[kind]}`, [key])).length;
}
