import { randomUUID } from 'node:crypto';

import { buildEventReport, buildNewScaffold, buildRelease } from '../support/requestBodies';
import { expect, expectFieldError, pullScaffold, test } from './fixtures';

test('a storm blocks every scaffold that it names', async ({ owner, site, scaffold }) => {
  const other = await owner.api.call('createScaffold', { body: buildNewScaffold(site.id) });

  await owner.api.call('reportEvent', { body: buildEventReport(site.id, [scaffold.id, other.id]) });

  expect((await owner.api.call('pullChanges')).scaffolds.map((row) => row.state)).toEqual([
    'blocked',
    'blocked',
  ]);
});

test('a release that acknowledges the event clears it', async ({ owner, site, scaffold }) => {
  const { events } = await owner.api.call('reportEvent', { body: buildEventReport(site.id, [scaffold.id]) });

  await owner.api.call('createInspection', {
    body: buildRelease(scaffold, { acknowledged_block_ids: events.map((event) => event.id) }),
  });

  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('released');
});

test('an unused day does not block', async ({ owner, site, scaffold }) => {
  await owner.api.call('createInspection', { body: buildRelease(scaffold) });

  await owner.api.call('reportEvent', {
    body: buildEventReport(site.id, [scaffold.id], { kind: 'unused_today' }),
  });

  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('released');
});

test('a manual block needs a note', async ({ owner, site, scaffold }) => {
  const body = buildEventReport(site.id, [scaffold.id], { kind: 'manual_block' });

  await expectFieldError(owner.api.send('reportEvent', { body }), 'note', 'required');
});

test('a report with an unknown scaffold stores no event', async ({ owner, site, scaffold }) => {
  const response = await owner.api.send('reportEvent', {
    body: buildEventReport(site.id, [scaffold.id, randomUUID()]),
  });

  expect(response.status).toBe(404);
  expect((await owner.api.call('pullChanges')).events).toEqual([]);
});
