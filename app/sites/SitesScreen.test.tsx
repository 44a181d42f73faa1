import { act, screen } from '@testing-library/react-native';

import { reportDefect } from '@/dev/testing/accountActions';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp } from '@/dev/testing/renderApp';
import { createReleasedDevice } from '@/dev/testing/siteScreens';
import { editSite } from '@/services/siteService';

const SEARCH_LABEL = 'Search sites and scaffolds';

test('shows no "No sites yet" while the first pull is outstanding', async () => {
  const phone = await createTestDevice();
  jest.spyOn(phone.server, 'httpAdapter').mockReturnValue(new Promise(() => undefined));

  await renderApp(phone);

  expect(screen.getByRole('progressbar', { name: 'Loading your sites…' })).toBeOnTheScreen();
  expect(screen.queryByText('No sites yet')).not.toBeOnTheScreen();
});

test('offers to create a site when the first pull cannot reach the server', async () => {
  const phone = await createTestDevice();
  phone.services.device.setOnline(false);

  await renderApp(phone);

  expect(await screen.findByText('Your sites are not loaded yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create site' })).toBeOnTheScreen();
});

test('shows "No sites yet" once the server has answered', async () => {
  await renderApp(await createTestDevice());

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

test('shows the progress of a pull with further pages', async () => {
  const phone = await createReleasedDevice();
  phone.services.device.setOnline(false);
  await renderApp(phone);

  act(() => phone.account.status.setState({ downloadProgress: 0.4 }));

  expect(screen.getByText('Loading records: 40%')).toBeOnTheScreen();
});

test('gives a site the light of its worst scaffold', async () => {
  const phone = await createReleasedDevice();
  await reportDefect(phone.account, phone.scaffoldId);

  await renderApp(phone);

  expect(screen.getByRole('button', { name: /Light: Red · 1 scaffold blocked · 1 due/ })).toBeOnTheScreen();
});

test('opens a scaffold from the search results', async () => {
  await renderApp(await createReleasedDevice());

  await fillFields({ [SEARCH_LABEL]: 'FACADE' });
  await pressControl(/^North façade · Schulstraße Neubau/);

  expect(await screen.findByRole('heading', { name: 'Released until 18.01.2027' })).toBeOnTheScreen();
});

test('says when a search finds nothing', async () => {
  await renderApp(await createReleasedDevice());

  await fillFields({ [SEARCH_LABEL]: 'Rathaus' });

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('shows all sites again after a search that found nothing', async () => {
  await renderApp(await createReleasedDevice());
  await fillFields({ [SEARCH_LABEL]: 'Rathaus' });

  await pressControl('Show all');

  expect(await screen.findByText('Schulstraße Neubau')).toBeOnTheScreen();
});

test('lists an archived site apart', async () => {
  const phone = await createReleasedDevice();
  await editSite(phone.account, phone.siteId, { archived: true });

  await renderApp(phone);

  expect(screen.getByRole('heading', { name: 'Archived · 1' })).toBeOnTheScreen();
});
