import { createCoreStandIns } from '@/dev/standIns/coreServices';
import { addScaffold } from '@/dev/testing/accountActions';
import { createTestPhone, dropRequest, replyWith } from '@/dev/testing/testPhone';
import { registerUser } from '@/dev/testing/testServer';

import { listOutboxEntries } from './outboxService';
import { restoreSession, signOut, startSession } from './sessionService';
import { runSyncNow } from './sync/syncLoop';

async function createExpiredPhoneWithUnsentSite() {
  const phone = await createTestPhone();
  await addScaffold(phone.account);
  phone.interceptor = replyWith(401, { code: 'unauthorized' });
  await runSyncNow(phone.account);
  phone.interceptor = null;
  return phone;
}

test('ends the session on 401', async () => {
  const { services } = await createExpiredPhoneWithUnsentSite();

  expect(await restoreSession(services)).toBeNull();
});

test('resumes the outbox when the same account signs in again', async () => {
  const { services, user } = await createExpiredPhoneWithUnsentSite();

  await runSyncNow(await startSession(services, user.session));

  expect((await user.api.call('pullChanges')).scaffolds).toHaveLength(1);
});

test("hides one account's outbox from another", async () => {
  const { services, server } = await createExpiredPhoneWithUnsentSite();

  const account = await startSession(services, (await registerUser(server, 'foreman')).session);

  expect(await listOutboxEntries(account)).toEqual([]);
});

test('has no session when the token outlives a reinstall', async () => {
  const { services, server } = await createTestPhone();
  const reinstalled = { ...createCoreStandIns({ server }), tokenStore: services.tokenStore };

  expect(await restoreSession(reinstalled)).toBeNull();
});

test('gives the background task the account that the screens use', async () => {
  const { services, account } = await createTestPhone();

  expect(await restoreSession(services)).toBe(account);
});

test('revokes the session on the server at sign-out', async () => {
  const { account, user } = await createTestPhone();

  await signOut(account);

  expect((await user.api.send('getProfile')).status).toBe(401);
});

test('signs out without the server', async () => {
  const phone = await createTestPhone();
  phone.interceptor = dropRequest;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await signOut(phone.account);

  expect(await phone.services.tokenStore.read()).toBeNull();
});
