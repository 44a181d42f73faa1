import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { toCalendarDate } from '@/domain/calendarDate';
import { fetchPhotoPath } from '@/services/photoService';
import type { Photo } from '@/types/records';

import type { Phone } from './phone';
import { countServerCopies } from './savedRecords';
import type { ServerSite, Team } from './team';
import { listFailedEntries } from './userActions';
import type { World } from './world';

/**
 * The refusals that a schedule can deserve: a lost role or site, a closing that did not count, and a release dated by
 * a fast clock. Any other, such as `client_id_conflict`, is a defect even though the user sees it.
 */
const EXPECTED_ERROR_CODES = [
  'forbidden',
  'not_found',
  'red_defect_open',
  'validation_failed',
  'dependency_failed',
];

const SERVER_TABLES = {
  scaffolds: 'scaffolds',
  inspections: 'inspections',
  defects: 'defects',
  events: 'scaffold_events',
};

export async function assertNoRecordLost(world: World, phone: Phone): Promise<void> {
  const pendingEntries = phone.snapshot.outbox.filter((entry) => entry.state === 'pending');
  assert.deepEqual(pendingEntries, [], `${phone.name} still has pending entries`);

  const failedEntries = listFailedEntries(phone);
  for (const { errorCode, mutation } of failedEntries) {
    assert(
      EXPECTED_ERROR_CODES.includes(String(errorCode)),
      `${phone.name}: ${mutation.kind} failed with ${errorCode}`,
    );
  }
  for (const record of phone.savedRecords) {
    const copyCount = await countServerCopies(world.backend, record);
    const isFailed = failedEntries.some((entry) => record.outboxPattern.test(JSON.stringify(entry.mutation)));
    assert(
      copyCount === 1 || (copyCount === 0 && isFailed),
      `${record.kind} ${record.key} of ${phone.name} was stored ${copyCount} times${isFailed ? '' : ' and is not shown as failed'}`,
    );
  }
}

async function listServerStatuses(world: World, sites: ServerSite[]): Promise<Record<string, string>> {
  const rows = await world.backend.query<{ id: string; status: string }>(
    `SELECT scaffolds.id, concat_ws(' until ',
       CASE WHEN state = 'dismantled' THEN state WHEN archived_at IS NOT NULL THEN 'archived'
            WHEN state = 'released' AND valid_until < $2 THEN 'overdue' ELSE state END, valid_until) AS status
     FROM scaffolds JOIN sites ON sites.id = site_id WHERE site_id = ANY($1)`,
    [sites.map((site) => site.id), toCalendarDate(new Date(world.timeMs))],
  );
  return Object.fromEntries(rows.map((row) => [row.id, row.status]));
}

export async function assertPhoneAgrees(world: World, phone: Phone, allSites: ServerSite[]): Promise<void> {
  const sites = allSites.filter((site) => site.member_ids.includes(phone.profile.id));
  const siteIds = sites.map((site) => site.id);
  assert.deepEqual(phone.snapshot.sites.map(({ site }) => site.id).sort(), siteIds);

  const shownStatuses = phone.snapshot.sites
    .flatMap((site) => site.scaffolds)
    .map(({ scaffold, status, validUntil }) => [
      scaffold.id,
      validUntil ? `${status} until ${validUntil}` : status,
    ]);
  assert.deepEqual(Object.fromEntries(shownStatuses), await listServerStatuses(world, sites));

  for (const [table, serverTable] of Object.entries(SERVER_TABLES)) {
    const phoneRows = await phone.account.database.read((transaction) =>
      transaction.select(`SELECT id FROM ${table} ORDER BY id`),
    );
    const serverRows = await world.backend.query(
      `SELECT id FROM ${serverTable} WHERE site_id = ANY($1) ORDER BY id`,
      [siteIds],
    );
    assert.deepEqual(phoneRows, serverRows);
  }
}

/** `assertNoRecordLost` finds a photo by the SHA-256 of what the camera produced; this compares the stored bytes. */
export async function assertPhotosMatch(
  world: World,
  team: Team,
  phones: Phone[],
  site: ServerSite,
): Promise<void> {
  const photos = await world.backend.query<Pick<Photo, 'id'> & { object_key: string; sha256: string }>(
    `SELECT photos.id, object_key, sha256 FROM photos JOIN defects ON defects.id = defect_id
     WHERE site_id = $1 AND upload_state = 'uploaded'`,
    [site.id],
  );
  const owner = await team.signIn(site.owner_id);
  for (const photo of photos) {
    const bytes = await owner.call('getPhoto', { path: { object_key: photo.object_key } });
    assert.equal(
      createHash('sha256').update(Buffer.from(bytes)).digest('hex'),
      photo.sha256,
      `photo ${photo.id} differs on the server`,
    );
    for (const { account, name } of phones.filter((phone) => site.member_ids.includes(phone.profile.id))) {
      const path = await fetchPhotoPath(account, photo, 'full');
      assert.equal(
        path && (await account.services.files.computeSha256(path)),
        photo.sha256,
        `photo ${photo.id} differs on ${name}`,
      );
    }
    world.incrementCount('photo compared');
  }
}
