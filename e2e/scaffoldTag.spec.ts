import { decodeQrCode } from '@/dev/documents/pdf';
import { buildScaffoldLink } from '@/domain/appLinks';

import { scanCode, sharePdf } from './pages/documentPages';
import { getBanner, getCard, openCards } from './pages/sitePages';
import { expect, test } from './support/fixtures';

test('scaffold tag: the printed QR code opens its scaffold on an offline phone', async ({
  api,
  browser,
  openPhone,
}) => {
  const inspector = await api.createAccount();
  const foreman = await api.createAccount({ role: 'foreman' });
  const site = await inspector.createSite();
  await inspector.addMember(site, foreman);
  await inspector.createScaffold(site, { label: 'East façade' });
  const scaffold = await inspector.createScaffold(site);
  await inspector.releaseScaffold(scaffold);

  const printingPhone = await openPhone({ account: inspector });
  await openCards(printingPhone.page, site.name, scaffold.label);
  await printingPhone.page.getByRole('button', { name: 'More actions' }).last().click();
  await printingPhone.page.getByRole('button', { name: 'Print tag' }).click();
  const pdf = await sharePdf(browser, printingPhone, 'Print or share');
  expect(pdf.pageCount).toBe(1);

  const scanningPhone = await openPhone({ account: foreman });
  const { page } = scanningPhone;
  await expect(getCard(page, site.name)).toBeVisible();
  await scanningPhone.goOffline();
  await page.getByRole('button', { name: 'Scan tag' }).click();
  await scanCode(page, decodeQrCode(pdf.path, 1));

  await expect(page.getByRole('heading', { name: scaffold.label })).toBeVisible();
  await expect(getBanner(page)).toContainText('Released until');
});

test('scaffold tag: a blocked scaffold prints the no-entry sheet with its own code', async ({
  api,
  browser,
  openPhone,
}) => {
  const account = await api.createAccount();
  const site = await account.createSite();
  await account.releaseScaffold(await account.createScaffold(site, { label: 'East façade' }));
  const blockedScaffold = await account.createScaffold(site);
  await account.releaseScaffold(blockedScaffold);
  await account.createDefect(blockedScaffold);
  const phone = await openPhone({ account });

  await openCards(phone.page, site.name);
  await phone.page.getByRole('button', { name: 'More actions' }).click();
  await phone.page.getByRole('button', { name: 'Print all tags' }).click();
  const pdf = await sharePdf(browser, phone, 'Print or share');

  expect(pdf.pageCount).toBe(2);
  expect(pdf.text).toMatch(/Released until .* East façade .* Zutritt verboten .* North façade/);
  expect(decodeQrCode(pdf.path, 2)).toBe(buildScaffoldLink(blockedScaffold.id));
});
