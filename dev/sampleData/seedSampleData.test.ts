import { toCalendarDate } from '@/domain/calendarDate';
import { deriveScaffoldStatus } from '@/domain/scaffoldStatus';
import type { SyncPage } from '@/types/records';

import { ApiClient } from '../server/apiClient';
import { createInMemoryServer } from '../server/inMemoryServer';
import { createSettableClock } from '../standIns/clock';
import { createCoreStandIns } from '../standIns/coreServices';
import { seedSampleData, testLogins } from './seedSampleData';

async function seedAndPull(now: Date, seedCount = 1): Promise<SyncPage> {
  const clock = createSettableClock();
  clock.set(now);
  const server = createInMemoryServer({ clock });
  const { files } = createCoreStandIns({ server, clock });
  for (let index = 0; index < seedCount; index++) {
    await seedSampleData(server, now, { readMailedCode: server.readMailedCode, files });
  }
  const { email, password } = testLogins.foreman;
  const client = new ApiClient(server);
  const { token } = await client.call('login', { body: { email, password } });
  return client.withToken(token).call('pullChanges');
}

function listStatuses(page: SyncPage, now: Date): string[] {
  return page.scaffolds.map((scaffold) => {
    const isOnScaffold = (row: { scaffold_id: string }) => row.scaffold_id === scaffold.id;
    return deriveScaffoldStatus({
      today: toCalendarDate(now),
      dismantled: scaffold.dismantled_on !== null,
      configuration: scaffold,
      inspections: page.inspections.filter(isOnScaffold),
      defects: page.defects.filter(isOnScaffold),
      events: page.events.filter(isOnScaffold),
    }).status;
  });
}

describe.each([
  ['a Monday morning', new Date(2027, 0, 11, 7, 12)],
  ['just after midnight', new Date(2027, 5, 16, 0, 1)],
  ['the Sunday of a daylight saving change', new Date(2027, 2, 28, 15, 0)],
])('seeded on %s', (_name, now) => {
  test('shows every status', async () => {
    expect(new Set(listStatuses(await seedAndPull(now), now))).toEqual(
      new Set(['blocked', 'dismantled', 'erected_not_released', 'overdue', 'released']),
    );
  });

  test('stores each inspection as received when performed, and none in the future', async () => {
    const { inspections } = await seedAndPull(now);

    expect(inspections.filter((row) => row.received_at !== row.performed_at)).toEqual([]);
    expect(inspections.filter((row) => row.performed_at > now.toISOString())).toEqual([]);
  });
});

test('uploads every declared photo', async () => {
  const photos = (await seedAndPull(new Date())).defects.flatMap((defect) => defect.photos);

  expect(photos.map((photo) => photo.upload_state)).toEqual(Array(6).fill('uploaded'));
});

test('adds nothing to a seeded server', async () => {
  expect((await seedAndPull(new Date(), 2)).sites).toHaveLength(4);
});
