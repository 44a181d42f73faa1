import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/formActions';
import { buildScaffoldLink } from '@/domain/appLinks';
import { addScaffold, checkScaffold, releaseScaffold } from '@/dev/testing/accountActions';
import { createTestDevice, renderApp } from '@/dev/testing/renderApp';
import { reportEvent } from '@/services/eventService';
import { editSite } from '@/services/siteService';

/** Released and checked on Thursday 28 January, not in use on Friday, and opened on Tuesday 2 February. */
async function openScaffold() {
  const phone = await createTestDevice();
  const { account, services } = phone;
  services.clock.set('2027-01-28T07:15+01:00');
  const { siteId, scaffoldId } = await addScaffold(account);
  await releaseScaffold(account, scaffoldId);
  await checkScaffold(account, scaffoldId);
  services.clock.set('2027-01-29T07:15+01:00');
  await reportEvent(account, { siteId, scaffoldIds: [scaffoldId], kind: 'unused_today', note: null });
  services.clock.set('2027-02-02T07:15+01:00');
  await renderApp(phone, buildScaffoldLink(scaffoldId));
  return screen.findByRole('button', { name: /^Check calendar, / });
}

test('names the state of each day in the week strip', async () => {
  expect(await openScaffold()).toHaveAccessibleName(
    'Check calendar, Thursday: Checked, Friday: Not in use, Monday: Missed, Tuesday: Due',
  );
});

test("counts the month's missed days", async () => {
  await fireEventAsync.press(await openScaffold());
  expect(await screen.findByText('1 missed')).toBeOnTheScreen();
});

test('shows who checked for which company on a day of the previous month', async () => {
  await fireEventAsync.press(await openScaffold());
  await pressControl('Previous month');

  await pressControl('Thursday, 28.01.2027: Checked', 'radio');

  expect(screen.getByRole('button', { name: 'Weber Bau GmbH · OK' })).toHaveTextContent(/Jana Krüger/);
});

test('offers no month after the current one', async () => {
  await fireEventAsync.press(await openScaffold());
  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('says that a restored site was archived on a day without a check', async () => {
  const phone = await createTestDevice();
  const { account, services } = phone;
  const { siteId, scaffoldId } = await addScaffold(account);
  await releaseScaffold(account, scaffoldId);
  await editSite(account, siteId, { archived: true });
  services.clock.set('2027-01-13T07:15+01:00');
  await editSite(account, siteId, { archived: false });
  await renderApp(phone, buildScaffoldLink(scaffoldId));
  await fireEventAsync.press(await screen.findByRole('button', { name: /^Check calendar, / }));

  await pressControl('Tuesday, 12.01.2027: No check required', 'radio');

  expect(screen.getByText('The site was archived.')).toBeOnTheScreen();
});
