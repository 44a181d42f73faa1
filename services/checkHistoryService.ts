import type { CheckHistory } from '@/domain/checkCalendar';
import type { InspectionHeader } from '@/domain/overview';
import type { CalendarDate } from '@/types/records';

import type { Account } from './account';
import { parseRecordRow, type RecordRow, selectRecords } from './database/recordTables';

const INSPECTION_HEADERS = `
  SELECT json_remove(data, '$.answers') AS data, sync_state FROM inspections
  WHERE scaffold_id = ?1 AND (kind = 'qualified' OR performed_on BETWEEN ?2 AND ?3) ORDER BY occurred_at`;

const EVENT_CLAUSE =
  "WHERE scaffold_id = ?1 AND (kind <> 'unused_today' OR occurred_on BETWEEN ?2 AND ?3) ORDER BY occurred_at";

/** Reads what `buildCheckCalendar` needs for the dates `from` to `to`. */
export function loadCheckHistory(
  account: Account,
  scaffoldId: string,
  from: CalendarDate,
  to: CalendarDate,
): Promise<CheckHistory> {
  const params = [scaffoldId, from, to];
  return account.database.read(async (transaction) => {
    const inspectionRows = await transaction.select<RecordRow>(INSPECTION_HEADERS, params);
    return {
      inspections: inspectionRows.map((row) => parseRecordRow<InspectionHeader>(row)),
      defects: await selectRecords(transaction, 'defects', "WHERE scaffold_id = ? AND color = 'red'", [
        scaffoldId,
      ]),
      events: await selectRecords(transaction, 'events', EVENT_CLAUSE, params),
    };
  });
}
