import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import '@/locales/i18n';

function renderSaveButton() {
  let resolveSave = () => {};
  const save = jest.fn(() => new Promise<void>((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={save} />);
  return {
    save,
    pressButton: () => fireEvent.press(screen.getByRole('button', { name: 'Save' })),
    finishSave: () => act(() => Promise.resolve(resolveSave())),
  };
}

test('runs an async action once on a double tap', () => {
  const { save, pressButton } = renderSaveButton();

  pressButton();
  pressButton();

  expect(save).toHaveBeenCalledTimes(1);
});

test('is busy while its action runs', () => {
  renderSaveButton().pressButton();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('accepts a tap again after its action has finished', async () => {
  const { save, pressButton, finishSave } = renderSaveButton();
  pressButton();
  await finishSave();

  pressButton();

  expect(save).toHaveBeenCalledTimes(2);
});
