import { addScaffold, checkScaffold, getScaffoldStatus, reportDefect } from '@/dev/testing/accountActions';
import { createSharedSite, createTestPhone, interceptPath, replyWith } from '@/dev/testing/testPhone';
import { countOutboxItems } from '@/domain/outboxItems';

import { getErrorCode } from './errorCode';
import { discardOutboxItem, listOutboxEntries, retryOutboxItem } from './outboxService';
import { runSyncNow } from './sync/syncLoop';

const refusal = replyWith(422, { code: 'validation_failed' });

async function createRefusedScaffoldWithCheck() {
  const phone = await createTestPhone();
  const { scaffoldId } = await addScaffold(phone.account);
  const checkId = await checkScaffold(phone.account, scaffoldId);
  phone.interceptor = interceptPath('/scaffolds', refusal);
  await runSyncNow(phone.account);
  phone.interceptor = null;
  return { account: phone.account, scaffoldId, checkId };
}

test('counts a check with its defect and photo as one item', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const id = foreman.services.createUuid();
  await reportDefect(foreman.account, scaffoldId, { inspection_id: id });
  await checkScaffold(foreman.account, scaffoldId, { id });

  expect(countOutboxItems(await listOutboxEntries(foreman.account))).toBe(1);
});

test('stores a check that is saved twice once', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const id = await checkScaffold(foreman.account, scaffoldId);

  await checkScaffold(foreman.account, scaffoldId, { id });

  expect(await listOutboxEntries(foreman.account)).toHaveLength(1);
});

test('fails the entries that depend on a refused one', async () => {
  const { account } = await createRefusedScaffoldWithCheck();

  expect(await listOutboxEntries(account)).toMatchObject([
    { errorCode: 'validation_failed' },
    { errorCode: 'dependency_failed' },
  ]);
});

test('sends the dependent entries with a retried one', async () => {
  const { account, scaffoldId } = await createRefusedScaffoldWithCheck();

  await retryOutboxItem(account, scaffoldId);
  await runSyncNow(account);

  expect(await listOutboxEntries(account)).toEqual([]);
});

test('keeps the dependent entries of a discarded one', async () => {
  const { account, scaffoldId, checkId } = await createRefusedScaffoldWithCheck();

  await discardOutboxItem(account, scaffoldId);

  expect(await listOutboxEntries(account)).toMatchObject([{ id: checkId }]);
});

test('does not discard a pending entry', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const defectId = await reportDefect(foreman.account, scaffoldId);

  await discardOutboxItem(foreman.account, defectId);

  expect(await getScaffoldStatus(foreman.account, scaffoldId)).toBe('blocked');
});

test('names a full disk as the cause of a failed save', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  foreman.services.disk.isFull = true;

  expect(await checkScaffold(foreman.account, scaffoldId).catch(getErrorCode)).toBe('storage_full');
});
