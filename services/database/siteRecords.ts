import type { InspectionHeader, ScaffoldRecords, SiteRecords } from '@/domain/overview';
import type { CalendarDate } from '@/types/records';

import type { Transaction } from './database';
import { parseRecordRow, type RecordRow, selectRecords } from './recordTables';

const SITE_IDS = '(SELECT value FROM json_each(?1))';

/** Selects the latest synced qualified inspection of each scaffold and all unsent ones, without their answers. */
const QUALIFIED_INSPECTIONS = `
  SELECT json_remove(data, '$.answers') AS data, sync_state FROM inspections WHERE rowid IN (
    SELECT (SELECT rowid FROM inspections WHERE scaffold_id = scaffolds.id AND kind = 'qualified' AND sync_state = 'synced'
            ORDER BY occurred_at DESC, id DESC LIMIT 1)
    FROM scaffolds WHERE site_id IN ${SITE_IDS}
    UNION ALL
    SELECT rowid FROM inspections INDEXED BY unsent_inspections
    WHERE site_id IN ${SITE_IDS} AND sync_state <> 'synced' AND kind = 'qualified')`;

const TODAY_MARKS = `
  SELECT scaffold_id, kind FROM inspections
  WHERE site_id IN ${SITE_IDS} AND performed_on = ?2 AND kind = 'daily' AND sync_state <> 'failed'
  UNION
  SELECT scaffold_id, kind FROM events
  WHERE site_id IN ${SITE_IDS} AND occurred_on = ?2 AND kind = 'unused_today' AND sync_state <> 'failed'`;

async function selectScaffoldRecords(
  transaction: Transaction,
  siteIdsJson: string,
  today: CalendarDate,
): Promise<ScaffoldRecords[]> {
  const params = [siteIdsJson];
  const recordsById = new Map<string, ScaffoldRecords>();
  for (const scaffold of await selectRecords(
    transaction,
    'scaffolds',
    `WHERE site_id IN ${SITE_IDS}`,
    params,
  )) {
    recordsById.set(scaffold.id, {
      scaffold,
      inspections: [],
      defects: [],
      events: [],
      isCheckedToday: false,
      isUnusedToday: false,
    });
  }

  for (const row of await transaction.select<RecordRow>(QUALIFIED_INSPECTIONS, params)) {
    const inspection = parseRecordRow<InspectionHeader>(row);
    recordsById.get(inspection.scaffold_id)?.inspections.push(inspection);
  }
  const defectClause = `WHERE site_id IN ${SITE_IDS} AND (status = 'open' OR color = 'red') ORDER BY occurred_at`;
  for (const defect of await selectRecords(transaction, 'defects', defectClause, params)) {
    recordsById.get(defect.scaffold_id)?.defects.push(defect);
  }
  const eventClause = `WHERE site_id IN ${SITE_IDS} AND kind <> 'unused_today' ORDER BY occurred_at`;
  for (const event of await selectRecords(transaction, 'events', eventClause, params)) {
    recordsById.get(event.scaffold_id)?.events.push(event);
  }
  for (const mark of await transaction.select<{ scaffold_id: string; kind: string }>(TODAY_MARKS, [
    siteIdsJson,
    today,
  ])) {
    const records = recordsById.get(mark.scaffold_id);
    if (records) records[mark.kind === 'daily' ? 'isCheckedToday' : 'isUnusedToday'] = true;
  }
  return [...recordsById.values()];
}

/** Reads what the status of each scaffold depends on, at a cost that does not grow with the count of past checks. */
export async function selectSiteRecords(
  transaction: Transaction,
  today: CalendarDate,
  siteIds?: string[],
): Promise<SiteRecords[]> {
  const sites = siteIds
    ? await selectRecords(transaction, 'sites', `WHERE id IN ${SITE_IDS}`, [JSON.stringify(siteIds)])
    : await selectRecords(transaction, 'sites', '');
  const downloads = await transaction.select<{ site_id: string }>(
    "SELECT site_id FROM site_downloads WHERE state <> 'partial'",
  );
  const downloadedIds = new Set(downloads.map((row) => row.site_id));

  const recordsById = new Map<string, SiteRecords>(
    sites.map((site) => [site.id, { site, isDownloaded: downloadedIds.has(site.id), scaffolds: [] }]),
  );
  for (const records of await selectScaffoldRecords(
    transaction,
    JSON.stringify([...recordsById.keys()]),
    today,
  )) {
    recordsById.get(records.scaffold.site_id)?.scaffolds.push(records);
  }
  return [...recordsById.values()];
}

/** Unsent outbox entries stay. */
export async function deleteSite(transaction: Transaction, siteId: string): Promise<void> {
  for (const table of ['scaffolds', 'inspections', 'defects', 'events', 'site_downloads']) {
    await transaction.run(`DELETE FROM ${table} WHERE site_id = ?`, [siteId]);
  }
  await transaction.run('DELETE FROM sites WHERE id = ?', [siteId]);
  await transaction.run("DELETE FROM outbox WHERE site_id = ? AND state = 'done'", [siteId]);
}
