import { ApiClient } from '@/dev/server/apiClient';
import { createInMemoryServer, type InMemoryServer } from '@/dev/server/inMemoryServer';
import { createSettableClock, type SettableClock } from '@/dev/standIns/clock';
import { testLogins } from '@/dev/sampleData/testLogins';
import type { Role, Schemas } from '@/types/records';

/** Monday, 11 January 2027, 07:12 in Berlin. */
const TEST_START_TIME = '2027-01-11T06:12:00Z';

export interface TestServer extends InMemoryServer {
  clock: SettableClock;
}

export interface TestUser {
  session: Schemas['Session'];
  api: ApiClient;
}

export function createTestServer(): TestServer {
  const clock = createSettableClock();
  clock.set(TEST_START_TIME);
  return { ...createInMemoryServer({ clock }), clock };
}

/** Registers the role's test login: Jana Krüger, Thomas Weber or Murat Aydin. */
export async function registerUser(server: TestServer, role: Role): Promise<TestUser> {
  const client = new ApiClient(server);
  const session = await client.call('register', { body: testLogins[role] });
  return { session, api: client.withToken(session.token) };
}

export async function addMember(
  server: TestServer,
  owner: TestUser,
  siteId: string,
  member: TestUser,
): Promise<void> {
  const { email, role } = member.session.profile;
  const { joined } = await owner.api.call('inviteMember', {
    path: { site_id: siteId },
    body: { email, role },
  });
  if (!joined)
    await member.api.call('acceptInvitation', { body: { code: await server.readMailedCode(email) } });
}
