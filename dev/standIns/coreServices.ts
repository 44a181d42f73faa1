import initSqlJs from 'sql.js';

import type { CoreServices, ServerConnection } from '@/services/device/types';

import { createSettableClock, type SettableClock } from './clock';
import type { Disk } from './disk';
import { createFileStoreStandIn } from './fileStore';
import { createMemoryStore } from './keyValueStore';
import { createSqlJsDatabases } from './sqlJsDatabases';
import { createTokenStoreStandIn, type TokenStoreStandIn } from './tokenStore';

export interface CoreStandIns extends CoreServices {
  clock: SettableClock;
  tokenStore: TokenStoreStandIn;
  disk: Disk;
}

export interface StandInOptions {
  server: ServerConnection;
  /** Pass the in-memory server's clock to move both together. */
  clock?: SettableClock;
}

/** One phone's storage, for tests in Node. It lasts as long as the returned object, across app restarts. */
export function createCoreStandIns({ server, clock = createSettableClock() }: StandInOptions): CoreStandIns {
  const disk = { isFull: false };
  return {
    databases: createSqlJsDatabases(initSqlJs, disk),
    tokenStore: createTokenStoreStandIn(createMemoryStore()),
    files: createFileStoreStandIn(createMemoryStore(), disk, clock),
    server,
    clock,
    disk,
    createUuid: () => crypto.randomUUID(),
  };
}
