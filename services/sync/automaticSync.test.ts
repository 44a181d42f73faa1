import { checkScaffold, getScaffoldStatus, reportDefect } from '@/dev/testing/accountActions';
import { createSharedSite, dropRequest, interceptPath, type TestPhone } from '@/dev/testing/testPhone';
import { listOutboxEntries } from '@/services/outboxService';

import { startAutomaticSync } from './automaticSync';
import { runSyncNow } from './syncLoop';

const stopFunctions: (() => void)[] = [];

async function startSyncing(phone: TestPhone): Promise<void> {
  jest.useFakeTimers();
  stopFunctions.push(startAutomaticSync(phone.account));
  await jest.advanceTimersByTimeAsync(10);
}

async function startStalledUpload(phone: TestPhone, scaffoldId: string): Promise<void> {
  phone.interceptor = interceptPath('/photos', () => new Promise(() => {}));
  await reportDefect(phone.account, scaffoldId, { color: 'green' });
  await startSyncing(phone);
}

afterEach(() => {
  stopFunctions.splice(0).forEach((stopSync) => stopSync());
  jest.useRealTimers();
});

test("pulls another member's block when the server announces it", async () => {
  const { inspector, foreman, scaffoldId } = await createSharedSite();
  await startSyncing(foreman);

  await reportDefect(inspector.account, scaffoldId);
  await runSyncNow(inspector.account);
  await jest.advanceTimersByTimeAsync(10);

  expect(await getScaffoldStatus(foreman.account, scaffoldId)).toBe('blocked');
});

test("pulls another member's block during a stalled upload", async () => {
  const { inspector, foreman, scaffoldId } = await createSharedSite();
  await startStalledUpload(foreman, scaffoldId);

  await reportDefect(inspector.account, scaffoldId);
  await runSyncNow(inspector.account);
  await jest.advanceTimersByTimeAsync(10);

  expect(await getScaffoldStatus(foreman.account, scaffoldId)).toBe('blocked');
});

test('sends a check during a stalled upload', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await startStalledUpload(foreman, scaffoldId);

  await checkScaffold(foreman.account, scaffoldId);
  await jest.advanceTimersByTimeAsync(10);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ mutation: { kind: 'upload_photo' } }]);
});

test('pulls once a minute during a stalled upload', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await startStalledUpload(foreman, scaffoldId);
  foreman.requests.length = 0;

  await jest.advanceTimersByTimeAsync(120_000);

  expect(foreman.requests).toEqual(['get /sync', 'get /sync']);
});

test('retries by itself after a network error', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await startSyncing(foreman);
  foreman.interceptor = dropRequest;
  await reportDefect(foreman.account, scaffoldId, { color: 'green', photos: [] });
  await jest.advanceTimersByTimeAsync(10);
  foreman.interceptor = null;

  await jest.advanceTimersByTimeAsync(2000);

  expect(await listOutboxEntries(foreman.account)).toEqual([]);
});

test('opens the WebSocket without the token in the URL', async () => {
  const { foreman } = await createSharedSite();
  const openSocket = jest.spyOn(foreman.services.server, 'openSocket');
  await startSyncing(foreman);

  expect(openSocket.mock.calls.map(([url]) => url)).toEqual(['wss://in-memory.invalid/live']);
});

test('connects the WebSocket again after it closes', async () => {
  const { foreman } = await createSharedSite();
  const openSocket = jest.spyOn(foreman.services.server, 'openSocket');
  await startSyncing(foreman);

  openSocket.mock.calls[0]?.[1].onClose(1006);
  await jest.advanceTimersByTimeAsync(1000);

  expect(openSocket.mock.calls.map(([url]) => url)).toEqual([
    'wss://in-memory.invalid/live',
    'wss://in-memory.invalid/live',
  ]);
});
