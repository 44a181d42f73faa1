import { randomUUID } from 'node:crypto';

import { addDays, toCalendarDate } from '@/domain/calendarDate';
import type { NewInspection } from '@/types/records';

import {
  buildClosing,
  buildDailyCheck,
  buildNewDefect,
  buildRelease,
  DAILY_ANSWERS,
  QUALIFIED_ANSWERS,
  setFirstAnswerToNo,
} from '../support/requestBodies';
import { expect, expectFieldError, expectRefusal, pullScaffold, test } from './fixtures';

const TODAY = toCalendarDate(new Date());

test('a daily check keeps its answers and the name of its author at that time', async ({
  owner,
  scaffold,
}) => {
  await owner.api.call('createInspection', { body: buildDailyCheck(scaffold) });

  await owner.api.call('editProfile', { body: { client_id: randomUUID(), name: 'Jana Weber' } });

  expect((await owner.api.call('pullChanges')).inspections).toMatchObject([
    { answers: DAILY_ANSWERS, inspector_id: owner.profile.id, inspector_name: owner.profile.name },
  ]);
});

test('a release is valid until its deadline', async ({ owner, scaffold }) => {
  const release = await owner.api.call('createInspection', { body: buildRelease(scaffold) });

  expect(await pullScaffold(owner, scaffold.id)).toMatchObject({
    state: 'released',
    valid_until: release.next_deadline,
  });
});

test('a conditional release allows a "no"', async ({ owner, scaffold }) => {
  const fields = {
    result: 'conditional',
    remarks: 'No material on lift 4',
    answers: setFirstAnswerToNo(QUALIFIED_ANSWERS),
  } as const;

  await owner.api.call('createInspection', { body: buildRelease(scaffold, fields) });

  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('released');
});

test('"not released" outranks the release that it follows, whatever the clocks say', async ({
  owner,
  scaffold,
}) => {
  const release = await owner.api.call('createInspection', { body: buildRelease(scaffold) });

  await owner.api.call('createInspection', {
    body: buildRelease(scaffold, {
      result: 'not_released',
      next_deadline: null,
      remarks: 'Ties missing',
      performed_at: new Date(Date.parse(release.performed_at) - 60_000).toISOString(),
      previous_inspection_id: release.id,
    }),
  });

  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('erected_not_released');
});

for (const role of ['foreman', 'site_manager'] as const) {
  test(`a ${role} may not save a qualified inspection`, async ({ scaffold, addMember }) => {
    const member = await addMember(role);

    await expectRefusal(
      member.api.send('createInspection', { body: buildRelease(scaffold) }),
      403,
      'forbidden',
    );
  });
}

const INVALID_CHECKS: [string, string, Partial<NewInspection>][] = [
  ['7 answers', 'answers', { answers: DAILY_ANSWERS.slice(0, 7) }],
  ['only "n/a"', 'answers', { answers: DAILY_ANSWERS.map((answer) => ({ ...answer, value: 'na' })) }],
  ['"ok" despite a "no"', 'result', { answers: setFirstAnswerToNo(DAILY_ANSWERS) }],
  ['a deadline', 'next_deadline', { next_deadline: TODAY }],
];

for (const [description, field, fields] of INVALID_CHECKS) {
  test(`a daily check with ${description} is refused`, async ({ owner, scaffold }) => {
    await expectFieldError(
      owner.api.send('createInspection', { body: buildDailyCheck(scaffold, fields) }),
      field,
    );
  });
}

const INVALID_RELEASES: [string, string, Partial<NewInspection>][] = [
  ['no signature', 'signature_name', { signature_name: null }],
  ['no reason', 'reason', { reason: null }],
  ['a "no"', 'result', { answers: setFirstAnswerToNo(QUALIFIED_ANSWERS) }],
  ['conditions that are not stated', 'remarks', { result: 'conditional' }],
  ['no deadline', 'next_deadline', { next_deadline: null }],
  ['a deadline before its date', 'next_deadline', { next_deadline: addDays(TODAY, -2) }],
  ['a deadline past 6 months', 'next_deadline', { performed_on: '2024-08-31', next_deadline: '2025-03-01' }],
  ['a date in the future', 'performed_on', { performed_on: addDays(TODAY, 3) }],
];

for (const [description, field, fields] of INVALID_RELEASES) {
  test(`a release with ${description} is refused`, async ({ owner, scaffold }) => {
    await expectFieldError(
      owner.api.send('createInspection', { body: buildRelease(scaffold, fields) }),
      field,
    );
  });
}

test('acknowledging an open red defect is a conflict', async ({ owner, scaffold }) => {
  const defect = await owner.api.call('createDefect', { body: buildNewDefect(scaffold.id) });
  const body = buildRelease(scaffold, { acknowledged_block_ids: [defect.id] });

  await expectRefusal(owner.api.send('createInspection', { body }), 409, 'red_defect_open');
});

test('a release clears a closed red defect only by acknowledging it', async ({ owner, scaffold }) => {
  const defect = await owner.api.call('createDefect', { body: buildNewDefect(scaffold.id) });
  await owner.api.call('closeDefect', { path: { defect_id: defect.id }, body: buildClosing() });

  const unaware = await owner.api.call('createInspection', { body: buildRelease(scaffold) });
  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('blocked');

  const fields = { acknowledged_block_ids: [defect.id], previous_inspection_id: unaware.id };
  await owner.api.call('createInspection', { body: buildRelease(scaffold, fields) });
  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('released');
});
