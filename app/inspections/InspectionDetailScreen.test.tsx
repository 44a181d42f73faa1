import { screen } from '@testing-library/react-native';

import { releaseScaffold } from '@/dev/testing/accountActions';
import { openFromScaffold } from '@/dev/testing/checkActions';
import { createReleasedDevice } from '@/dev/testing/siteScreens';
import { runSyncNow } from '@/services/sync/syncLoop';

const CONDITIONAL = { result: 'conditional', remarks: 'No material on lift 4' } as const;

test('shows an unsent inspection with its conditions and answers', async () => {
  const phone = await createReleasedDevice();
  phone.services.device.setOnline(false);
  await releaseScaffold(phone.account, phone.scaffoldId, CONDITIONAL);

  await openFromScaffold(phone, /Released with conditions/);

  expect(await screen.findByText('Saved on this phone and not sent yet.')).toBeOnTheScreen();
  expect(screen.getByText('No material on lift 4')).toBeOnTheScreen();
  expect(screen.getByText('28 yes · 0 no · 0 n/a')).toBeOnTheScreen();
});

test('says that a release which the server refused does not count', async () => {
  const phone = await createReleasedDevice();
  await releaseScaffold(phone.account, phone.scaffoldId, { ...CONDITIONAL, nextDeadline: '2028-01-01' });
  await runSyncNow(phone.account);

  await openFromScaffold(phone, /Released with conditions/);

  expect(await screen.findByText('This release does not count')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry or discard' })).toBeOnTheScreen();
});
