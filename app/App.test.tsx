import { act, render, screen } from '@testing-library/react-native';

import { addScaffold } from '@/dev/testing/accountActions';
import { pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp } from '@/dev/testing/renderApp';
import { closeSession } from '@/services/sessionService';

import { App } from './App';

test('opens a stored session without the server', async () => {
  const phone = await createTestDevice();
  await closeSession(phone.services);
  phone.services.device.setOnline(false);

  await renderApp(phone);

  expect(screen.getByRole('heading', { name: 'Weber Bau GmbH' })).toBeOnTheScreen();
});

test('counts saved actions in the badge until they are sent', async () => {
  const phone = await createTestDevice();
  phone.services.device.setOnline(false);
  await addScaffold(phone.account);
  await renderApp(phone);
  expect(screen.getByRole('button', { name: '2 items not sent yet' })).toBeOnTheScreen();

  act(() => phone.services.device.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Everything is sent' })).toBeOnTheScreen();
});

test('keeps the session when the token store cannot be read', async () => {
  const { services } = await createTestDevice();
  await closeSession(services);
  jest.spyOn(services.tokenStore, 'read').mockRejectedValueOnce(new Error('keychain is locked'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  render(<App services={services} />);

  await pressControl('Retry');

  expect(await screen.findByRole('heading', { name: 'Weber Bau GmbH' })).toBeOnTheScreen();
});
