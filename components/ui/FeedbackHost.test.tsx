import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import '@/locales/i18n';
import { pressButtons } from '@/dev/testing/formActions';
import { showConfirmation, showToast, useFeedbackStore } from '@/stores/feedbackStore';

async function archiveSite() {
  const isConfirmed = await showConfirmation({ title: 'Archive this site?' });
  showToast(isConfirmed ? 'Archived' : 'Kept');
}

function SiteMenu() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Menu" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title="Site"
        actions={[{ label: 'Archive', icon: 'archive-outline', onPress: () => void archiveSite() }]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

beforeEach(() => {
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  render(<SiteMenu />, { wrapper: FeedbackHost });
});

test('hides the screen from screen readers while a sheet is open', async () => {
  await pressButtons('Menu');

  expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
});

test('resolves a dialog that a sheet action opened to true on confirmation', async () => {
  await pressButtons('Menu', 'Archive', 'OK');

  expect(await screen.findByRole('status', { name: 'Archived' })).toBeOnTheScreen();
});

test('resolves a cancelled dialog to false', async () => {
  await pressButtons('Menu', 'Archive', 'Cancel');

  expect(await screen.findByRole('status', { name: 'Kept' })).toBeOnTheScreen();
});

test('dismisses a toast on the next touch', () => {
  act(() => showToast('Saved'));

  fireEvent(screen.getByText('Menu'), 'startShouldSetResponderCapture');

  expect(screen.queryByRole('status')).toBeNull();
});

test('keeps an error toast through the next touch', () => {
  act(() => showToast('Not saved', 'error'));

  fireEvent(screen.getByText('Menu'), 'startShouldSetResponderCapture');

  expect(screen.getByRole('status', { name: 'Not saved' })).toBeOnTheScreen();
});
