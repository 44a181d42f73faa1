import assert from 'node:assert/strict';

import { retryOutboxItem } from '@/services/outboxService';
import { runSync, runSyncNow } from '@/services/sync/syncLoop';

import { assertNoRecordLost, assertPhoneAgrees, assertPhotosMatch } from './assertions';
import { Phone } from './phone';
import { Team } from './team';
import { discardItem, listFailedEntries, runUserAction } from './userActions';
import type { World } from './world';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_OFFSETS_MS = [
  0,
  0,
  -3 * DAY_MS,
  -90 * MINUTE_MS,
  -4 * MINUTE_MS,
  4 * MINUTE_MS,
  90 * MINUTE_MS,
  3 * DAY_MS,
];
const KILL_PROBABILITY = 0.12;
const MAX_BOUNDARIES_UNTIL_KILL = { save: 40, sync: 250 };
/** Longer than the longest back-off, whose jitter would otherwise decide the course of a schedule. */
const PAST_BACKOFF_MINUTES = 6;
const MAX_STEP_DEPTH = 3;
const MAX_SYNC_ROUND_COUNT = 8;

const STEP_WEIGHTS = {
  save: 44,
  sync: 36,
  membership: 6,
  connectivity: 4,
  lateRequests: 4,
  clock: 3,
  expiry: 2,
  night: 1,
};

/** Three phones of one team, driven by the world's random sequence. */
export class Schedule {
  readonly phones: Phone[];
  stepWeights = STEP_WEIGHTS;
  private stepDepth = 0;

  private constructor(
    readonly world: World,
    private readonly team: Team,
  ) {
    this.phones = team.profiles.map(
      (profile, index) => new Phone(world, `phone ${index}`, profile, () => this.runConcurrentSteps()),
    );
  }

  static async create(world: World): Promise<Schedule> {
    const schedule = new Schedule(world, await Team.create(world));
    await schedule.synchronizeAll();
    return schedule;
  }

  async runSteps(stepCount: number): Promise<void> {
    if (this.stepDepth >= MAX_STEP_DEPTH) return;
    this.stepDepth++;
    for (let index = 0; index < stepCount; index++) await this.runStep();
    this.stepDepth--;
  }

  /** Ends every fault, and syncs until no phone has anything pending. */
  async recover(): Promise<void> {
    this.world.areFaultsEnabled = false;
    this.world.trace.push('recovery');
    for (const phone of this.phones) {
      phone.network.isOnline = true;
      phone.clockOffsetMs = 0;
      await phone.network.deliverLateRequests();
    }
    await this.synchronizeAll();
  }

  /** Retries every failed item until that changes nothing more. */
  async retryFailedItems(): Promise<void> {
    for (
      let previousCount = Infinity;
      this.countFailedEntries() > 0 && this.countFailedEntries() < previousCount;
    ) {
      previousCount = this.countFailedEntries();
      await this.forEachFailedItem((phone, groupId) => retryOutboxItem(phone.account, groupId));
      await this.synchronizeAll();
    }
  }

  async assertOutcome(): Promise<void> {
    const { world, team, phones } = this;
    for (const phone of phones) await assertNoRecordLost(world, phone);
    await this.retryFailedItems();
    for (const phone of phones) {
      await assertNoRecordLost(world, phone);
      phone.savedRecords.forEach(() => world.incrementCount('saved record'));
      listFailedEntries(phone).forEach((entry) => world.incrementCount(`left failed: ${entry.errorCode}`));
    }

    // A failed block stays in force on its phone, so the phones can agree only once the failures are discarded.
    for (let round = 0; round < MAX_SYNC_ROUND_COUNT && this.countFailedEntries() > 0; round++) {
      await this.forEachFailedItem(discardItem);
      await this.synchronizeAll();
    }
    const sites = await team.listSites();
    for (const phone of phones) await assertPhoneAgrees(world, phone, sites);
    for (const site of sites) await assertPhotosMatch(world, team, phones, site);
    assert.equal(world.violations[0], undefined, world.violations[0]);
  }

  private countFailedEntries(): number {
    return this.phones.flatMap(listFailedEntries).length;
  }

  private async forEachFailedItem(action: (phone: Phone, groupId: string) => Promise<void>): Promise<void> {
    for (const phone of this.phones) {
      for (const groupId of new Set(listFailedEntries(phone).map((entry) => entry.groupId)))
        await action(phone, groupId);
    }
  }

  /** Stops after a round in which no phone had anything to send, so that each has pulled the others' last push. */
  private async synchronizeAll(): Promise<void> {
    for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round++) {
      // Recovery must not need a reconnect or a tap, so each back-off is waited out.
      this.world.timeMs += PAST_BACKOFF_MINUTES * MINUTE_MS;
      let isSettled = true;
      for (const phone of this.phones) {
        if (!phone.isSignedIn) await phone.signIn();
        const hasPendingEntry = () => phone.snapshot.outbox.some((entry) => entry.state === 'pending');
        const hadPendingEntry = hasPendingEntry();
        await phone.runTask(() => runSync(phone.account));
        isSettled &&=
          !hadPendingEntry && !hasPendingEntry() && phone.account.status.getState().syncError === null;
      }
      if (isSettled) return;
    }
    const errors = this.phones.map((phone) => String(phone.account.status.getState().syncError));
    assert.fail(
      `the phones did not settle in ${MAX_SYNC_ROUND_COUNT} rounds; last errors: ${errors.join('; ')}`,
    );
  }

  /** They run inside a request, whose caller would take their failure for a network error. */
  private async runConcurrentSteps(): Promise<void> {
    await this.runSteps(2).catch((error: unknown) =>
      this.world.violations.push(`a concurrent step failed: ${String(error)}`),
    );
  }

  private async runStep(): Promise<void> {
    const { world, team } = this;
    const { random } = world;
    const phone = random.pickItem(this.phones);
    const step = random.pickWeighted(this.stepWeights);
    if (this.stepDepth === 1) world.timeMs += random.drawInteger(PAST_BACKOFF_MINUTES, 30) * MINUTE_MS;

    switch (step) {
      case 'save':
      case 'sync':
        return this.runOnPhone(phone, step);
      case 'membership':
        return team.changeMembership();
      case 'lateRequests':
        return phone.network.deliverLateRequests();
      case 'connectivity':
        phone.network.isOnline = random.drawBoolean(0.5);
        return world.logEvent(phone.network.isOnline ? 'online' : 'offline', phone.name);
      case 'clock':
        phone.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
        return world.logEvent(
          'clock change',
          `${phone.name} is off by ${phone.clockOffsetMs / MINUTE_MS} min`,
        );
      case 'expiry':
        world.logEvent('expired token', phone.name);
        return team.expireSessions(phone.profile.id);
      case 'night':
        world.timeMs += 2 * DAY_MS;
        return world.logEvent('two days pass', '');
    }
  }

  private async runOnPhone(phone: Phone, step: 'save' | 'sync'): Promise<void> {
    const { world } = this;
    const { random } = world;
    const killBoundary = random.drawBoolean(KILL_PROBABILITY)
      ? random.drawInteger(0, MAX_BOUNDARIES_UNTIL_KILL[step])
      : Infinity;
    if (!phone.isSignedIn) {
      world.logEvent('sign-in', phone.name);
      return phone.runTask(() => phone.signIn(), killBoundary);
    }
    if (step === 'save') {
      return phone.runTask(async () => {
        await phone.refreshSnapshot([]);
        await runUserAction(world, phone);
      }, killBoundary);
    }
    // A phone that waits for a slow reply only notes the request; awaiting its run here would never end.
    if (phone.isBusy) return void runSync(phone.account);
    world.logEvent('sync', phone.name);
    await phone.runTask(() => (random.drawBoolean(0.5) ? runSyncNow : runSync)(phone.account), killBoundary);
  }
}
