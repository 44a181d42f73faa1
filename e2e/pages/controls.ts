import type { Page } from '@playwright/test';

/** Presses the last match, which is the one in an open sheet or dialog. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

/** Resolves to the function that reads how many taps the page has received since. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
