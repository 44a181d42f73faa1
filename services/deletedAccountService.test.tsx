import { createTestDevice, type TestDevice } from '@/dev/testing/renderApp';
import { replyWith } from '@/dev/testing/testPhone';
import { createTestServer, registerUser } from '@/dev/testing/testServer';

import { cleanUpDeletedAccount } from './deletedAccountService';
import { getCachedPhotoPath, getOwnPhotoPath } from './photoPaths';
import { signOut, startSession } from './sessionService';

const PHOTO_BYTES = new Uint8Array([1]);

async function createSignedOutPhone(): Promise<TestDevice> {
  const phone = await createTestDevice();
  await signOut(phone.account);
  return phone;
}

async function createPhoneOfDeletedAccount(): Promise<TestDevice> {
  const phone = await createSignedOutPhone();
  phone.server.deleteAccount(phone.user.session.profile.email);
  return phone;
}

function scheduleReminder({ services }: TestDevice): Promise<void> {
  return services.notifier.schedule('reminder:1', new Date('2027-02-01'), 'Due', 'North façade', '');
}

test("removes the account's own and downloaded photos", async () => {
  const { services, account } = await createPhoneOfDeletedAccount();
  const paths = [getOwnPhotoPath(account, 'own', 'full'), getCachedPhotoPath(account, 'other', 'thumbnail')];
  for (const path of paths) await services.files.writeBytes(path, PHOTO_BYTES);

  await cleanUpDeletedAccount(services, account.id);

  expect(await Promise.all(paths.map(services.files.getUri))).toEqual([null, null]);
});

test('removes exported PDFs', async () => {
  const { services, account } = await createPhoneOfDeletedAccount();
  await services.printer.printToPdf('<p>Record</p>', 'record.pdf');

  await cleanUpDeletedAccount(services, account.id);

  expect(services.device.getRecords().printedDocuments).toEqual([]);
});

test('cancels scheduled reminders', async () => {
  const phone = await createPhoneOfDeletedAccount();
  await scheduleReminder(phone);

  await cleanUpDeletedAccount(phone.services, phone.account.id);

  expect(await phone.services.notifier.listScheduledIds()).toEqual([]);
});

test('keeps the reminders and photos of the account that is signed in', async () => {
  const phone = await createPhoneOfDeletedAccount();
  const { services, server } = phone;
  const other = await startSession(services, (await registerUser(server, 'foreman')).session);
  const photoPath = getOwnPhotoPath(other, 'own', 'full');
  await services.files.writeBytes(photoPath, PHOTO_BYTES);
  await scheduleReminder(phone);

  await cleanUpDeletedAccount(services, phone.account.id);

  expect(await services.notifier.listScheduledIds()).toHaveLength(1);
  expect(await services.files.getUri(photoPath)).not.toBeNull();
});

test('keeps the database when the removal is interrupted, so that the next check repeats it', async () => {
  const { services, account } = await createPhoneOfDeletedAccount();
  jest.spyOn(services.files, 'removeDirectory').mockRejectedValueOnce(new Error('interrupted'));

  await expect(cleanUpDeletedAccount(services, account.id)).rejects.toThrow('interrupted');

  expect(await services.databases.listNames()).toHaveLength(1);
});

test('keeps an account whose session has only ended', async () => {
  const { services, account } = await createSignedOutPhone();

  await cleanUpDeletedAccount(services, account.id);

  expect(await services.databases.listNames()).toHaveLength(1);
});

test('keeps an account that a restored server does not know', async () => {
  const { services, account } = await createSignedOutPhone();
  services.server = createTestServer();

  await cleanUpDeletedAccount(services, account.id);

  expect(await services.databases.listNames()).toHaveLength(1);
});

test('keeps an account when a captive portal answers', async () => {
  const { services, account } = await createPhoneOfDeletedAccount();
  const answerAsPortal = replyWith(200, '<html>Log in</html>');
  services.server = { ...services.server, httpAdapter: (request) => answerAsPortal(request, jest.fn()) };

  await cleanUpDeletedAccount(services, account.id);

  expect(await services.databases.listNames()).toHaveLength(1);
});
