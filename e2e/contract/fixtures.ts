import { test as base, expect } from '@playwright/test';
import type { AxiosResponse } from 'axios';

import { ApiClient } from '@/dev/server/apiClient';
import type { ServerConnection } from '@/services/device/types';
import type { Profile, Role, Scaffold, Site } from '@/types/records';

import { buildNewScaffold, buildNewSite, buildRegistration } from '../support/requestBodies';
import { addContractValidation } from './contractValidator';
import { LiveListener } from './liveListener';
import {
  createRoundRobinConnection,
  startGoServers,
  startInMemoryServer,
  type ServerUnderTest,
} from './servers';

/** Covers a first compilation of the server. */
const SERVER_START_TIMEOUT_MS = 600_000;

export interface ContractOptions {
  serverKind: 'in-memory' | 'go' | 'go-two-instances';
}

export interface User {
  api: ApiClient;
  token: string;
  profile: Profile;
}

interface Fixtures {
  /** Sends no token. */
  api: ApiClient;
  register(role?: Role): Promise<User>;
  /** Registers a user who joins `site` by invitation. */
  addMember(role: Role): Promise<User>;
  /** Opens a live connection, which is closed after the test. */
  listen(token: string, instance?: ServerConnection): LiveListener;
  /** A qualified person who owns `site`. */
  owner: User;
  site: Site;
  scaffold: Scaffold;
}

export const test = base.extend<Fixtures, ContractOptions & { server: ServerUnderTest }>({
  serverKind: ['in-memory', { option: true, scope: 'worker' }],
  server: [
    async ({ serverKind }, use, { parallelIndex }) => {
      const server =
        serverKind === 'in-memory'
          ? startInMemoryServer()
          : await startGoServers(serverKind === 'go' ? 1 : 2, parallelIndex);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
  api: ({ server }, use) =>
    use(new ApiClient(addContractValidation(createRoundRobinConnection(server.instances)))),
  register: ({ api }, use) =>
    use(async (role = 'foreman') => {
      const { token, profile } = await api.call('register', { body: buildRegistration({ role }) });
      return { api: api.withToken(token), token, profile };
    }),
  addMember: ({ server, register, owner, site }, use) =>
    use(async (role) => {
      // The profile's role differs from the site role, which alone grants rights.
      const user = await register(role === 'qualified_person' ? 'foreman' : 'qualified_person');
      const { email } = user.profile;
      await owner.api.call('inviteMember', { path: { site_id: site.id }, body: { email, role } });
      await user.api.call('acceptInvitation', { body: { code: await server.readMailedCode(email) } });
      return user;
    }),
  async listen({ api }, use) {
    const listeners: LiveListener[] = [];
    await use((token, instance = api.server) => {
      const listener = new LiveListener(instance, token);
      listeners.push(listener);
      return listener;
    });
    for (const listener of listeners) listener.close();
  },
  owner: async ({ register }, use) => use(await register('qualified_person')),
  site: async ({ owner }, use) => use(await owner.api.call('createSite', { body: buildNewSite() })),
  scaffold: async ({ owner, site }, use) =>
    use(await owner.api.call('createScaffold', { body: buildNewScaffold(site.id) })),
});

export { expect };

export async function expectRefusal(
  response: Promise<AxiosResponse<unknown>>,
  status: number,
  code: string,
): Promise<void> {
  const actual = await response;
  expect({ status: actual.status, body: actual.data }).toMatchObject({ status, body: { code } });
}

/** `errorCode` is left out where the contract names the field but not the code. */
export async function expectFieldError(
  response: Promise<AxiosResponse<unknown>>,
  field: string,
  errorCode?: string,
): Promise<void> {
  const actual = await response;
  expect({ status: actual.status, body: actual.data }).toMatchObject({
    status: 422,
    body: { code: 'validation_failed', field_errors: { [field]: errorCode ?? expect.any(String) } },
  });
}

export async function pullScaffold(user: User, scaffoldId: string): Promise<Scaffold | undefined> {
  return (await user.api.call('pullChanges')).scaffolds.find((row) => row.id === scaffoldId);
}

export async function pullSite(user: User, siteId: string): Promise<Site | undefined> {
  return (await user.api.call('pullChanges')).sites.find((row) => row.id === siteId);
}
