import { randomUUID } from 'node:crypto';

import { addDays } from '@/domain/calendarDate';

import { buildNewScaffold, buildRelease } from '../support/requestBodies';
import { expect, expectFieldError, expectRefusal, test } from './fixtures';

test('a foreman adds a scaffold, which is not released', async ({ site, addMember }) => {
  const foreman = await addMember('foreman');
  const { client_id, ...fields } = buildNewScaffold(site.id, {
    erected_on: '2027-03-28',
    width_class: 'W06',
    scaffold_type: 'facade',
  });

  const scaffold = await foreman.api.call('createScaffold', { body: { client_id, ...fields } });

  expect(scaffold).toMatchObject({
    ...fields,
    id: client_id,
    state: 'erected_not_released',
    valid_until: null,
  });
});

for (const [field, value] of [
  ['scaffold_class', 7],
  ['load_kn_m2', 3],
  ['load_kn_m2', 0],
  ['erected_on', '2027-02-30'],
] as const) {
  test(`${field} ${value} is refused for a class 3 scaffold`, async ({ owner, site }) => {
    await expectFieldError(
      owner.api.send('createScaffold', { body: buildNewScaffold(site.id, { [field]: value }) }),
      field,
    );
  });
}

test('an edit of the class needs the load too', async ({ owner, scaffold }) => {
  const body = { client_id: randomUUID(), scaffold_class: 1 };

  await expectFieldError(
    owner.api.send('editScaffold', { path: { scaffold_id: scaffold.id }, body }),
    'load_kn_m2',
    'required',
  );
});

test('an edit of the label keeps the release', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildRelease(scaffold) });

  const edited = await owner.api.call('editScaffold', {
    path: { scaffold_id: scaffold.id },
    body: { client_id: randomUUID(), label: 'South' },
  });

  expect(edited).toMatchObject({ label: 'South', state: 'released' });
});

test('an edit of the configuration ends the release', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildRelease(scaffold) });

  const edited = await owner.api.call('editScaffold', {
    path: { scaffold_id: scaffold.id },
    body: { client_id: randomUUID(), width_class: 'W09' },
  });

  expect(edited).toMatchObject({ state: 'erected_not_released', valid_until: null });
});

test('dismantling ends the release', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildRelease(scaffold) });
  const body = { client_id: randomUUID(), dismantled_on: scaffold.erected_on };

  const dismantled = await owner.api.call('dismantleScaffold', { path: { scaffold_id: scaffold.id }, body });

  expect(dismantled).toMatchObject({
    state: 'dismantled',
    valid_until: null,
    dismantled_on: body.dismantled_on,
  });
});

test('the first dismantling wins', async ({ owner, scaffold }) => {
  const dismantle = (date: string) =>
    owner.api.call('dismantleScaffold', {
      path: { scaffold_id: scaffold.id },
      body: { client_id: randomUUID(), dismantled_on: date },
    });
  await dismantle(scaffold.erected_on);

  expect((await dismantle(addDays(scaffold.erected_on, 1))).dismantled_on).toBe(scaffold.erected_on);
});

test('a foreman may not dismantle', async ({ scaffold, addMember }) => {
  const foreman = await addMember('foreman');
  const body = { client_id: randomUUID(), dismantled_on: scaffold.erected_on };

  await expectRefusal(
    foreman.api.send('dismantleScaffold', { path: { scaffold_id: scaffold.id }, body }),
    403,
    'forbidden',
  );
});
