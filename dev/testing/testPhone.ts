import { AxiosError, AxiosHeaders, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createSettableClock } from '@/dev/standIns/clock';
import { createCoreStandIns, type CoreStandIns } from '@/dev/standIns/coreServices';
import type { Account } from '@/services/account';
import { closeSession, restoreSession, startSession } from '@/services/sessionService';
import { runSyncNow } from '@/services/sync/syncLoop';
import type { Role, SyncPage } from '@/types/records';

import { addScaffold, releaseScaffold } from './accountActions';
import { addMember, createTestServer, registerUser, type TestServer, type TestUser } from './testServer';

/** Stands between a phone and the server. `forward` delivers the request. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  forward: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** A phone without screens, with a clock of its own. It syncs only when a test says so. */
export interface TestPhone {
  server: TestServer;
  user: TestUser;
  services: CoreStandIns;
  account: Account;
  /** Each request so far, as "post /defects". */
  requests: string[];
  interceptor: Interceptor | null;
}

export const dropRequest: Interceptor = (request) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export const dropReply: Interceptor = async (request, forward) => {
  await forward();
  return dropRequest(request, forward);
};

export function replyWith(status: number, data: unknown): Interceptor {
  return async (config) => {
    const response = { status, statusText: '', data, config, headers: new AxiosHeaders() };
    if (status >= 400)
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
}

/** Overwrites fields of a pulled page. */
export function changePage(changes: Partial<SyncPage>): Interceptor {
  return async (_request, forward) => {
    const response = await forward();
    return { ...response, data: { ...(JSON.parse(response.data as string) as SyncPage), ...changes } };
  };
}

/** Applies `interceptor` to the requests whose path ends with `path`. */
export function interceptPath(path: string, interceptor: Interceptor): Interceptor {
  return (request, forward) => (request.url?.endsWith(path) ? interceptor(request, forward) : forward());
}

export async function createTestPhone(
  role: Role = 'qualified_person',
  server = createTestServer(),
): Promise<TestPhone> {
  const clock = createSettableClock();
  clock.set(server.clock.now());
  const services = createCoreStandIns({
    clock,
    server: {
      ...server,
      httpAdapter(request) {
        phone.requests.push(`${request.method} ${request.url}`);
        const forward = () => server.httpAdapter(request);
        return phone.interceptor ? phone.interceptor(request, forward) : forward();
      },
    },
  });
  const user = await registerUser(server, role);
  const account = await startSession(services, user.session);
  const phone: TestPhone = { server, user, services, account, requests: [], interceptor: null };
  return phone;
}

export async function restartApp(phone: Pick<TestPhone, 'services' | 'account'>): Promise<void> {
  await closeSession(phone.services);
  const account = await restoreSession(phone.services);
  if (!account) throw new Error('the phone has no stored session');
  phone.account = account;
}

/** A qualified person who owns a site and a foreman on its team, both in sync, with one released scaffold. */
export async function createSharedSite() {
  const inspector = await createTestPhone();
  const foreman = await createTestPhone('foreman', inspector.server);
  const { siteId, scaffoldId } = await addScaffold(inspector.account);
  await releaseScaffold(inspector.account, scaffoldId);
  await runSyncNow(inspector.account);
  await addMember(inspector.server, inspector.user, siteId, foreman.user);
  await runSyncNow(foreman.account);
  inspector.requests.length = 0;
  foreman.requests.length = 0;
  return { inspector, foreman, siteId, scaffoldId };
}

export async function setMemberRole(
  owner: TestPhone,
  siteId: string,
  member: TestPhone,
  role: Role,
): Promise<void> {
  await owner.user.api.call('changeMemberRole', {
    path: { site_id: siteId, user_id: member.account.id },
    body: { role },
  });
}

export async function removeMember(owner: TestPhone, siteId: string, member: TestPhone): Promise<void> {
  await owner.user.api.call('removeMember', { path: { site_id: siteId, user_id: member.account.id } });
}
