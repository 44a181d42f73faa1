import { getInstantDate } from '@/domain/calendarDate';
import { buildSiteOverview } from '@/domain/overview';
import type { DateRange } from '@/domain/reportRange';
import { buildScaffoldReport, type ScaffoldReport } from '@/domain/scaffoldReport';
import { compareLabels } from '@/domain/siteSummary';
import { type Account, getCurrentInstant } from '@/services/account';
import type { Transaction } from '@/services/database/database';
import { readPullState } from '@/services/database/pullState';
import { getRecord, selectRecords } from '@/services/database/recordTables';
import { selectSiteRecords } from '@/services/database/siteRecords';
import { readToday } from '@/services/overviewService';
import type { CalendarDate, InspectionKind, Profile, Site } from '@/types/records';

export interface SiteReport {
  site: Site;
  range: DateRange;
  author: Profile;
  generatedAt: string;
  today: CalendarDate;
  lastSyncedAt: string | null;
  /** Ordered by label. */
  scaffolds: ScaffoldReport[];
}

const INSPECTION_CLAUSE =
  "WHERE scaffold_id = ? AND (kind = 'qualified' OR performed_on BETWEEN ? AND ?) ORDER BY occurred_at, id";
const SCAFFOLD_CLAUSE = 'WHERE scaffold_id = ? ORDER BY occurred_at, id';

const FIRST_DATE = `
  SELECT min(date) AS date FROM (
    SELECT min(performed_on) AS date FROM inspections WHERE site_id = ?1
    UNION ALL SELECT min(occurred_on) FROM events WHERE site_id = ?1
    UNION ALL SELECT min(data ->> 'erected_on') FROM scaffolds WHERE site_id = ?1)`;

const INSPECTION_COUNTS = `
  SELECT kind, count(*) AS count FROM inspections
  WHERE site_id = ? AND performed_on BETWEEN ? AND ? GROUP BY kind`;

/** Resolves to the earliest date that a record of `site` has. */
export async function findFirstRecordDate(account: Account, site: Site): Promise<CalendarDate> {
  const [row] = await account.database.read((transaction) =>
    transaction.select<{ date: CalendarDate | null }>(FIRST_DATE, [site.id]),
  );
  const createdOn = getInstantDate(site.created_at);
  return row?.date && row.date < createdOn ? row.date : createdOn;
}

export async function countInspections(
  account: Account,
  siteId: string,
  { from, to }: DateRange,
): Promise<Record<InspectionKind, number>> {
  const rows = await account.database.read((transaction) =>
    transaction.select<{ kind: InspectionKind; count: number }>(INSPECTION_COUNTS, [siteId, from, to]),
  );
  const counts = { daily: 0, qualified: 0 };
  for (const { kind, count } of rows) counts[kind] = count;
  return counts;
}

async function selectScaffoldReports(
  transaction: Transaction,
  siteId: string,
  range: DateRange,
  today: CalendarDate,
): Promise<ScaffoldReport[]> {
  const [records] = await selectSiteRecords(transaction, today, [siteId]);
  if (!records?.isDownloaded) throw new Error(`site ${siteId} is not completely downloaded`);

  const { site, scaffolds } = buildSiteOverview(records, today);
  scaffolds.sort(compareLabels);
  const reports: ScaffoldReport[] = [];
  for (const overview of scaffolds) {
    const { id } = overview.scaffold;
    const inspections = await selectRecords(transaction, 'inspections', INSPECTION_CLAUSE, [
      id,
      range.from,
      range.to,
    ]);
    const defects = await selectRecords(transaction, 'defects', SCAFFOLD_CLAUSE, [id]);
    const events = await selectRecords(transaction, 'events', SCAFFOLD_CLAUSE, [id]);
    reports.push(buildScaffoldReport({ site, overview, range, today, inspections, defects, events }));
  }
  return reports;
}

/** One transaction, so that a sync cannot make the statuses disagree with the records beneath them. */
export function loadSiteReport(account: Account, siteId: string, range: DateRange): Promise<SiteReport> {
  return account.database.read(async (transaction) => {
    const today = await readToday(transaction, account);
    return {
      range,
      today,
      generatedAt: getCurrentInstant(account),
      lastSyncedAt: (await readPullState(transaction))?.serverTime ?? null,
      author: await getRecord(transaction, 'profiles', account.id),
      site: await getRecord(transaction, 'sites', siteId),
      scaffolds: await selectScaffoldReports(transaction, siteId, range, today),
    };
  });
}
