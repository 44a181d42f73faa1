import { addScaffold, releaseScaffold } from '@/dev/testing/accountActions';
import { createSharedSite, createTestPhone, dropReply, type TestPhone } from '@/dev/testing/testPhone';
import { buildCheckCalendar } from '@/domain/checkCalendar';
import type { CalendarDate } from '@/types/records';

import { loadCheckHistory } from './checkHistoryService';
import { getRecord } from './database/recordTables';
import { enqueueMutations } from './outboxService';
import { editScaffold } from './scaffoldService';
import { editSite } from './siteService';
import { runSyncNow } from './sync/syncLoop';

/** The tests' scaffolds are released on Monday, for a week. */
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [
  '2027-01-11',
  '2027-01-12',
  '2027-01-13',
  '2027-01-14',
  '2027-01-15',
  '2027-01-16',
];

function setDate(date: CalendarDate, ...phones: TestPhone[]): void {
  for (const { server, services } of phones) {
    server.clock.set(`${date}T09:00+01:00`);
    services.clock.set(`${date}T09:00+01:00`);
  }
}

async function listMissedDates({ account }: TestPhone, scaffoldId: string): Promise<CalendarDate[]> {
  const scaffold = await account.database.read((transaction) =>
    getRecord(transaction, 'scaffolds', scaffoldId),
  );
  const site = await account.database.read((transaction) =>
    getRecord(transaction, 'sites', scaffold.site_id),
  );
  const history = await loadCheckHistory(account, scaffoldId, MONDAY, FRIDAY);
  return buildCheckCalendar({ ...history, site, scaffold, today: SATURDAY }, MONDAY, FRIDAY)
    .filter((day) => day.state === 'missed')
    .map((day) => day.date);
}

test('keeps the missed days before an unsent edit of the configuration', async () => {
  const phone = await createTestPhone();
  const { scaffoldId } = await addScaffold(phone.account);
  await releaseScaffold(phone.account, scaffoldId);
  setDate(WEDNESDAY, phone);

  await editScaffold(phone.account, scaffoldId, { width_class: 'W09' });

  expect(await listMissedDates(phone, scaffoldId)).toEqual([MONDAY, TUESDAY]);
});

test('dates an edit that was sent days later by its save, also on other phones', async () => {
  const { inspector, foreman, scaffoldId } = await createSharedSite();
  setDate(TUESDAY, foreman);
  await editScaffold(foreman.account, scaffoldId, { width_class: 'W09' });

  setDate(FRIDAY, foreman, inspector);
  await runSyncNow(foreman.account);
  await runSyncNow(inspector.account);

  expect(await listMissedDates(inspector, scaffoldId)).toEqual([MONDAY]);
});

test('dates an archiving and a restoring that were sent together by their saves', async () => {
  const { inspector, foreman, siteId, scaffoldId } = await createSharedSite();
  setDate(TUESDAY, inspector);
  await editSite(inspector.account, siteId, { archived: true });
  setDate(THURSDAY, inspector);
  await editSite(inspector.account, siteId, { archived: false });

  setDate(FRIDAY, inspector, foreman);
  await runSyncNow(inspector.account);
  await runSyncNow(foreman.account);

  expect(await listMissedDates(foreman, scaffoldId)).toEqual([MONDAY, THURSDAY, FRIDAY]);
});

test('keeps the dates of edits whose reply was lost', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  foreman.interceptor = dropReply;
  setDate(TUESDAY, foreman);
  await editScaffold(foreman.account, scaffoldId, { width_class: 'W09' });
  await runSyncNow(foreman.account);
  setDate(THURSDAY, foreman);
  await editScaffold(foreman.account, scaffoldId, { width_class: null });

  foreman.interceptor = null;
  await runSyncNow(foreman.account);

  expect(await listMissedDates(foreman, scaffoldId)).toEqual([MONDAY, THURSDAY, FRIDAY]);
});

test('does not date an edit before the last sync when the clock is set back', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  setDate(WEDNESDAY, inspector);
  await runSyncNow(inspector.account);
  inspector.services.clock.set(`${MONDAY}T09:00+01:00`);

  await editSite(inspector.account, siteId, { working_weekdays: [6] });

  expect(await listMissedDates(inspector, scaffoldId)).toEqual([MONDAY, TUESDAY]);
});

test('dates an unsent edit without edited_on by its outbox entry', async () => {
  const { foreman, siteId, scaffoldId } = await createSharedSite();
  setDate(WEDNESDAY, foreman);
  const body = { client_id: foreman.services.createUuid(), width_class: 'W09' } as const;

  await enqueueMutations(foreman.account, () => [
    { kind: 'edit_scaffold', siteId, recordId: scaffoldId, body },
  ]);

  expect(await listMissedDates(foreman, scaffoldId)).toEqual([MONDAY, TUESDAY]);
});
