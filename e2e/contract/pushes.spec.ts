import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import {
  buildDailyCheck,
  buildEventReport,
  buildNewDefect,
  buildNewScaffold,
  buildNewSite,
  buildRelease,
} from '../support/requestBodies';
import { expect, expectRefusal, pullScaffold, test } from './fixtures';

test('a repeat of each kind of record answers 200 with the stored record', async ({
  owner,
  site,
  scaffold,
}) => {
  const pushes = [
    ['createSite', buildNewSite()],
    ['createScaffold', buildNewScaffold(site.id)],
    ['createInspection', buildDailyCheck(scaffold)],
    ['createDefect', buildNewDefect(scaffold.id)],
    ['reportEvent', buildEventReport(site.id, [scaffold.id])],
  ] as const;

  for (const [operationId, body] of pushes) {
    const first = await owner.api.send(operationId, { body });
    const repeat = await owner.api.send(operationId, { body });

    expect([first.status, repeat.status], operationId).toEqual([201, 200]);
    expect(repeat.data, operationId).toEqual(first.data);
  }
});

test('20 identical pushes in parallel store one record', async ({ owner, scaffold }) => {
  const body = buildDailyCheck(scaffold);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => owner.api.send('createInspection', { body })),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([...Array(19).fill(200), 201]);
  expect((await owner.api.call('pullChanges')).inspections).toHaveLength(1);
});

test('another body under a used client id is a conflict', async ({ owner, site }) => {
  const body = buildNewSite({ client_id: site.id, name: 'Kita' });

  await expectRefusal(owner.api.send('createSite', { body }), 409, 'client_id_conflict');
});

test('another author under a used client id is a conflict', async ({ owner, scaffold, addMember }) => {
  const foreman = await addMember('foreman');
  const body = buildDailyCheck(scaffold);
  await owner.api.call('createInspection', { body });

  await expectRefusal(foreman.api.send('createInspection', { body }), 409, 'client_id_conflict');
});

test('a repeat succeeds after its author lost the role', async ({ owner, site, scaffold, addMember }) => {
  const inspector = await addMember('qualified_person');
  const body = buildRelease(scaffold);
  await inspector.api.call('createInspection', { body });

  await owner.api.call('changeMemberRole', {
    path: { site_id: site.id, user_id: inspector.profile.id },
    body: { role: 'foreman' },
  });

  expect((await inspector.api.send('createInspection', { body })).status).toBe(200);
});

test('a late repeat of an edit does not undo a newer edit', async ({ owner, scaffold }) => {
  const path = { scaffold_id: scaffold.id };
  const olderEdit = { client_id: randomUUID(), label: 'Older' };
  await owner.api.call('editScaffold', { path, body: olderEdit });
  await owner.api.call('editScaffold', { path, body: { client_id: randomUUID(), label: 'Newer' } });

  await owner.api.call('editScaffold', { path, body: olderEdit });

  expect((await pullScaffold(owner, scaffold.id))?.label).toBe('Newer');
});

test('a refused push leaves its client id free', async ({ owner, scaffold }) => {
  const body = buildNewDefect(scaffold.id);
  await expectRefusal(
    owner.api.send('createDefect', { body: { ...body, photos: [] } }),
    422,
    'validation_failed',
  );

  expect((await owner.api.send('createDefect', { body })).status).toBe(201);
});

test.describe('device clock', () => {
  const CASES = [
    { name: 'a slow clock is corrected', offsetMinutes: -180, ageMinutes: 10, expectedAgeMinutes: 10 },
    { name: 'a fast clock is corrected', offsetMinutes: 180, ageMinutes: 10, expectedAgeMinutes: 10 },
    { name: 'an offset within 5 minutes is kept', offsetMinutes: -4, ageMinutes: 10, expectedAgeMinutes: 14 },
    {
      name: 'an instant is never later than its arrival',
      offsetMinutes: 4,
      ageMinutes: 0,
      expectedAgeMinutes: 0,
    },
  ];

  for (const { name, offsetMinutes, ageMinutes, expectedAgeMinutes } of CASES) {
    test(name, async ({ owner, scaffold }) => {
      const serverTime = addHours(new Date(), 1);
      const deviceTime = addMinutes(serverTime, offsetMinutes);

      const inspection = await owner.api.atTime(serverTime).call('createInspection', {
        body: buildDailyCheck(scaffold, { performed_at: addMinutes(deviceTime, -ageMinutes).toISOString() }),
        headers: { 'X-Device-Time': deviceTime.toISOString() },
      });

      expect(new Date(inspection.performed_at)).toEqual(addMinutes(serverTime, -expectedAgeMinutes));
      expect(new Date(inspection.received_at)).toEqual(serverTime);
    });
  }
});
