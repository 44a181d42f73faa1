import assert from 'node:assert/strict';

import { runSyncNow } from '@/services/sync/syncLoop';

import { reportDefect } from './recordActions';
import { countServerCopies } from './savedRecords';
import { Schedule } from './schedule';
import type { World } from './world';

const STEP_COUNT = 48;
const BULK_EVENT_COUNT = 1200;

async function runFaultScenario(schedule: Schedule): Promise<void> {
  schedule.world.areFaultsEnabled = true;
  await schedule.runSteps(STEP_COUNT);
  await schedule.recover();
  await schedule.assertOutcome();
}

/** Faults fall between the pages of a pull. */
async function runPagingScenario(schedule: Schedule): Promise<void> {
  const { world } = schedule;
  const { scaffold } = world.random.pickItem(
    world.random.pickItem(schedule.phones).snapshot.sites.flatMap((site) => site.scaffolds),
  );
  await world.backend.query(
    `WITH site AS (UPDATE sites SET sync_version = sync_version + $3 WHERE id = $1 RETURNING sync_version)
     INSERT INTO scaffold_events
       (id, site_id, scaffold_id, kind, occurred_on, reporter_name, reported_at, received_at, version)
     SELECT gen_random_uuid(), $1, $2, 'unused_today', current_date - number, 'Murat Aydin', now(), now(),
       sync_version - $3 + number
     FROM site, generate_series(1, $3::integer) AS number`,
    [scaffold.site_id, scaffold.id, BULK_EVENT_COUNT],
  );
  world.logEvent('pull of two pages', '');
  await runFaultScenario(schedule);
}

/** A red defect and its photos reach the server after the backup, are lost by the restore, and must come back. */
async function runRestoreScenario(schedule: Schedule): Promise<void> {
  const { world } = schedule;
  // No phone replays a change of members, so a restore would undo it.
  schedule.stepWeights = { ...schedule.stepWeights, membership: 0 };
  await world.backend.createBackup();

  const phone = world.random.pickItem(schedule.phones);
  const overview = world.random.pickItem(phone.snapshot.sites.flatMap((site) => site.scaffolds));
  await reportDefect({ world, phone, overview }, 'red');
  await runSyncNow(phone.account);
  const records = [...phone.savedRecords];
  async function assertCopyCount(expectedCount: number, moment: string): Promise<void> {
    for (const record of records) {
      assert.equal(
        await countServerCopies(world.backend, record),
        expectedCount,
        `copies of ${record.kind} ${record.key} ${moment}`,
      );
    }
  }
  await assertCopyCount(1, 'before the restore');

  world.areFaultsEnabled = true;
  await schedule.runSteps(STEP_COUNT / 2);
  await world.backend.restoreBackup();
  world.logEvent('restore from backup', '');
  await assertCopyCount(0, 'after the restore');
  await schedule.runSteps(STEP_COUNT / 2);

  await schedule.recover();
  await assertCopyCount(1, 'after recovery');
  await schedule.assertOutcome();
}

/** The seed alone selects the scenario, so that any 25 consecutive seeds include each. */
function selectScenario(seed: number): (schedule: Schedule) => Promise<void> {
  switch (seed % 25) {
    case 1:
      return runRestoreScenario;
    case 2:
      return runPagingScenario;
    default:
      return runFaultScenario;
  }
}

/** Rejects with the first assertion that fails. */
export async function runScenario(world: World): Promise<void> {
  await selectScenario(world.seed)(await Schedule.create(world));
}
