import type { Locator, Page } from '@playwright/test';

// The form functions use the English texts. The others work in both languages.

/** A site's or a scaffold's card, whose accessible name starts with `title` and lists all that the card shows. */
export function getCard(page: Page, title: string): Locator {
  return page
    .getByRole('button', { name: `${title} · ` })
    .filter({ has: page.getByText(title, { exact: true }) });
}

export function getBanner(page: Page): Locator {
  return page.getByTestId('status-banner').filter({ visible: true });
}

export async function openCards(page: Page, ...titles: string[]): Promise<void> {
  for (const title of titles) await getCard(page, title).click();
}

export async function createSite(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Create site' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save site' }).click();
  await page.getByRole('heading', { name }).waitFor();
}

export async function addScaffold(page: Page, label: string, scaffoldClass: number): Promise<void> {
  await page.getByRole('button', { name: 'Add scaffold' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await page.getByRole('radio', { name: String(scaffoldClass) }).click();
  await page.getByRole('button', { name: 'Save scaffold' }).click();
  await getBanner(page).waitFor();
}
