import { screen } from '@testing-library/react-native';

import { describeDefect, openFromScaffold } from '@/dev/testing/checkActions';
import { pressControl } from '@/dev/testing/formActions';
import { createReleasedDevice } from '@/dev/testing/siteScreens';
import { buildScaffoldLink } from '@/domain/appLinks';

function FailingView(): never {
  throw new Error('native view failed to render');
}

/** Starts the app by a link that the system keeps reporting, and makes the Defect editor throw during a render. */
async function failInDefectEditor(): Promise<void> {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const phone = await createReleasedDevice();
  phone.services.views.DatePicker = FailingView;
  jest.spyOn(phone.services.links, 'getInitialUrl').mockResolvedValue(buildScaffoldLink(phone.scaffoldId));
  await openFromScaffold(phone, 'Report defect');
  await describeDefect('Toe board loose', 'Fix soon');
  await pressControl(/: Choose a date$/);
}

afterEach(() => jest.restoreAllMocks());

test('returns to Sites after a render error, not to the start-up link', async () => {
  await failInDefectEditor();

  await pressControl('Retry');

  expect(await screen.findByRole('heading', { name: 'Weber Bau GmbH' })).toBeOnTheScreen();
  expect(screen.queryByTestId('status-banner')).not.toBeOnTheScreen();
});

test('keeps the draft after a render error', async () => {
  await failInDefectEditor();

  await pressControl('Retry');
  await pressControl(/Schulstraße Neubau/);
  await pressControl(/North façade/);
  await pressControl('Report defect');

  expect(await screen.findByDisplayValue('Toe board loose')).toBeOnTheScreen();
});
