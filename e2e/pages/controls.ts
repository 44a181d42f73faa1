import type { Page } from '@playwright/test';

/** Presses the last match, which is the one in an open sheet or dialog. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}
