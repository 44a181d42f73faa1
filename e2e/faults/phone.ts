import { setImmediate } from 'node:timers/promises';

import { ApiClient } from '@/dev/server/apiClient';
import { createCoreStandIns } from '@/dev/standIns/coreServices';
import { subscribeToChanges, type Account, type DataChange } from '@/services/account';
import { ApiError } from '@/services/api/apiError';
import type { CoreServices } from '@/services/device/types';
import { readSnapshot, type Snapshot } from '@/services/overviewService';
import { restoreSession, startSession } from '@/services/sessionService';
import { cleanUpStorage } from '@/services/storageCleanup';
import type { Profile } from '@/types/records';

import { PASSWORD } from '../support/requestBodies';
import { AppProcess } from './appProcess';
import { BlockOracle } from './blockOracle';
import { FaultyNetwork } from './faultyNetwork';
import type { SavedRecord } from './savedRecords';
import type { World } from './world';

/** The app's real services, outbox and SQLite, on stand-ins for the device and behind a faulty network. */
export class Phone {
  readonly network: FaultyNetwork;
  readonly oracle: BlockOracle;
  /** Everything that the app confirmed as saved and that the user has not discarded. */
  savedRecords: SavedRecord[] = [];
  clockOffsetMs = 0;
  private readonly device: CoreServices;
  private process: AppProcess;
  private openAccount: Account | null = null;
  private latestSnapshot: Snapshot | null = null;
  private runningTaskCount = 0;

  constructor(
    private readonly world: World,
    readonly name: string,
    readonly profile: Profile,
    runConcurrentStep: () => Promise<void>,
  ) {
    this.network = new FaultyNetwork(world, name, runConcurrentStep);
    this.oracle = new BlockOracle(world, name);
    this.device = {
      ...createCoreStandIns({ server: { ...world.server, httpAdapter: this.network.httpAdapter } }),
      clock: { now: () => new Date(world.timeMs + this.clockOffsetMs) },
      createUuid: () => world.random.drawUuid(),
    };
    this.process = new AppProcess(this.device);
  }

  get isSignedIn(): boolean {
    return this.openAccount?.status.getState().endReason === null;
  }

  get isBusy(): boolean {
    return this.runningTaskCount > 0;
  }

  get account(): Account {
    if (!this.openAccount) throw new Error(`${this.name} is signed out`);
    return this.openAccount;
  }

  /** What the screens show. */
  get snapshot(): Snapshot {
    if (!this.latestSnapshot) throw new Error(`${this.name} has never signed in`);
    return this.latestSnapshot;
  }

  async signIn(): Promise<void> {
    const body = { email: this.profile.email, password: PASSWORD };
    const session = await new ApiClient(this.world.server).call('login', { body });
    await this.showAccount(await startSession(this.process.services, session));
  }

  /** Runs `task`, and starts the app again if it was killed meanwhile. */
  async runTask(task: () => Promise<unknown>, boundaryCountUntilKill = Infinity): Promise<void> {
    const { process } = this;
    const isOutermost = !this.isBusy;
    if (isOutermost) process.remainingBoundaryCount = boundaryCountUntilKill;
    this.runningTaskCount++;
    try {
      await task();
    } catch (error) {
      if (!process.isKilled) throw error;
    } finally {
      this.runningTaskCount--;
    }
    if (!isOutermost) return;
    // A 401 ends the session without anyone awaiting it.
    await setImmediate();
    process.remainingBoundaryCount = Infinity;
    if (process.isKilled) await this.restartApp();
    else if (this.isSignedIn) this.checkSyncError();
  }

  /** Reads the change as the screens do, and has the oracle check the result. */
  async refreshSnapshot(siteIds: DataChange['siteIds'] = 'all'): Promise<void> {
    const { account } = this;
    await account.database.read(async (transaction) => {
      this.latestSnapshot = await readSnapshot(transaction, account, this.latestSnapshot, siteIds);
      await this.oracle.checkSnapshot(transaction, this.latestSnapshot);
    });
  }

  /** The sync loop keeps every error to itself, and only those of the network are expected. */
  private checkSyncError(): void {
    const { syncError } = this.account.status.getState();
    if (syncError === null || syncError instanceof ApiError) return;
    this.world.violations.push(`the sync of ${this.name} failed: ${String(syncError)}`);
  }

  private async restartApp(): Promise<void> {
    this.world.logEvent('killed app', this.name);
    await this.process.releaseDatabase();
    this.process = new AppProcess(this.device);
    this.openAccount = null;
    const account = await restoreSession(this.process.services);
    if (account) await this.showAccount(account);
  }

  private async showAccount(account: Account): Promise<void> {
    this.openAccount = account;
    subscribeToChanges(account, ({ siteIds }) => this.refreshSnapshot(siteIds));
    await this.refreshSnapshot();
    await cleanUpStorage(account);
  }
}
