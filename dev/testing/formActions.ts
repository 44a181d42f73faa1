import { fireEventAsync, screen } from '@testing-library/react-native';

/** `values` maps each text field's label to its new text. */
export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(values)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

/** By label, since a tab has the role `tab` on Android and `button` on iOS. */
export async function openTab(label: string): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(label));
}
