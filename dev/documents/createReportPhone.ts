import { createCoreStandIns } from '@/dev/standIns/coreServices';
import { createTestServer, registerUser, type TestServer } from '@/dev/testing/testServer';
import type { Account } from '@/services/account';
import { startSession } from '@/services/sessionService';
import type { Schemas } from '@/types/records';

export interface ReportPhone {
  server: TestServer;
  session: Schemas['Session'];
  account: Account;
}

export function signInPhone(server: TestServer, session: Schemas['Session']): Promise<Account> {
  return startSession(createCoreStandIns({ server, clock: server.clock }), session);
}

/** A qualified person's phone without screens, on a new in-memory server. It syncs only when told to. */
export async function createReportPhone(): Promise<ReportPhone> {
  const server = createTestServer();
  const { session } = await registerUser(server, 'qualified_person');
  return { server, session, account: await signInPhone(server, session) };
}
