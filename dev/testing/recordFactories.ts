import { buildSiteOverview, type ScaffoldRecords, type SiteOverview } from '@/domain/overview';
import { buildDefect, buildInspection, buildScaffold, buildSite } from '@/domain/recordBuilders';
import type { ReminderSettings } from '@/domain/reminderPlan';
import type { CalendarDate, Defect, Inspection, ScaffoldEvent, Site, Stored } from '@/types/records';

// Synced records for tests of pure rules, which need no database.

const AUTHOR = {
  id: 'user',
  name: 'Jana Krüger',
  company: 'Weber Bau GmbH',
  role: 'qualified_person',
} as const;
const CONFIGURATION = { scaffold_class: 3, load_kn_m2: 2, width_class: null };
const CREATED_AT = '2027-01-01T10:00:00Z';

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  notify_weekly: true,
  notify_before_expiry: true,
  notify_lead_days: 2,
  notify_due: true,
  notify_overdue: true,
};

export function makeSite(fields: Partial<Site> = {}): Stored<Site> {
  const site = buildSite({ client_id: 'site', name: 'Schulstraße Neubau' }, AUTHOR, CREATED_AT);
  return { ...site, sync_state: 'synced', ...fields };
}

export function makeScaffold(fields: Partial<ScaffoldRecords['scaffold']> = {}): ScaffoldRecords['scaffold'] {
  const request = {
    client_id: crypto.randomUUID(),
    site_id: 'site',
    label: 'North façade',
    erected_on: '2027-01-01',
  };
  return { ...buildScaffold({ ...request, ...CONFIGURATION }, CREATED_AT), sync_state: 'synced', ...fields };
}

export function makeDailyCheck(
  date: CalendarDate,
  fields: Partial<Stored<Inspection>> = {},
): Stored<Inspection> {
  const inspection = buildInspection(
    {
      client_id: crypto.randomUUID(),
      scaffold_id: 'scaffold',
      scaffold_label: 'North façade',
      configuration: CONFIGURATION,
      kind: 'daily',
      result: 'ok',
      answers: [],
      performed_on: date,
      performed_at: `${date}T10:00:00Z`,
    },
    'site',
    AUTHOR,
    CREATED_AT,
  );
  return { ...inspection, sync_state: 'synced', ...fields };
}

export function makeRelease(
  date: CalendarDate,
  validUntil: CalendarDate,
  fields: Partial<Stored<Inspection>> = {},
): Stored<Inspection> {
  return makeDailyCheck(date, {
    kind: 'qualified',
    result: 'released',
    next_deadline: validUntil,
    ...fields,
  });
}

/** Red and open by default. */
export function makeDefect(fields: Partial<Defect> = {}): Stored<Defect> {
  const request = {
    client_id: crypto.randomUUID(),
    scaffold_id: 'scaffold',
    description: 'Guardrail missing',
  };
  const defect = buildDefect(
    { ...request, color: 'red', created_at: CREATED_AT, photos: [] },
    'site',
    AUTHOR,
    CREATED_AT,
  );
  return { ...defect, sync_state: 'synced', ...fields };
}

export function makeEvent(kind: ScaffoldEvent['kind'], date: CalendarDate): Stored<ScaffoldEvent> {
  return {
    id: crypto.randomUUID(),
    site_id: 'site',
    scaffold_id: 'scaffold',
    kind,
    note: null,
    occurred_on: date,
    reporter_name: AUTHOR.name,
    reported_at: `${date}T10:00:00Z`,
    received_at: `${date}T10:00:00Z`,
    sync_state: 'synced',
  };
}

/** A scaffold that is released until `validUntil`, or was never inspected when that is null. */
export function makeScaffoldRecords(
  validUntil: CalendarDate | null,
  records: Partial<ScaffoldRecords> = {},
): ScaffoldRecords {
  return {
    scaffold: makeScaffold(),
    inspections: validUntil === null ? [] : [makeRelease('2027-01-01', validUntil)],
    defects: [],
    events: [],
    isCheckedToday: false,
    isUnusedToday: false,
    ...records,
  };
}

export function makeSiteOverview(
  today: CalendarDate,
  scaffolds: ScaffoldRecords[],
  fields: Partial<Site> = {},
): SiteOverview {
  return buildSiteOverview({ site: makeSite(fields), isDownloaded: true, scaffolds }, today);
}
