import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { createDocumentLocale } from '@/dev/documents/documentLocale';
import { printPdf, renderPdfPage } from '@/dev/documents/pdf';
import { seedSampleData, testLogins } from '@/dev/sampleData/seedSampleData';
import { ApiClient } from '@/dev/server/apiClient';
import { createCoreStandIns } from '@/dev/standIns/coreServices';
import { createTestServer } from '@/dev/testing/testServer';
import { getDefaultRange } from '@/domain/reportRange';
import { findChromium } from '@/e2e/support/environment';
import { loadSnapshot } from '@/services/overviewService';
import { buildReport } from '@/services/report/reportService';
import { startSession } from '@/services/sessionService';
import { runSync } from '@/services/sync/syncLoop';

import { ROOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

const SITE_NAME = 'Schulstraße Neubau';
const PDF_PATH = path.join(ROOT_DIRECTORY, 'docs', 'sample-record.pdf');
const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs', 'images');

async function buildSampleHtml(): Promise<string> {
  const server = createTestServer();
  const services = createCoreStandIns({ server, clock: server.clock });
  await seedSampleData(server, server.clock.now(), {
    files: services.files,
    readMailedCode: server.readMailedCode,
  });
  const { email, password } = testLogins.site_manager;
  const account = await startSession(
    services,
    await new ApiClient(server).call('login', { body: { email, password } }),
  );
  await runSync(account);

  const { sites, today } = await loadSnapshot(account);
  const siteId = sites.find(({ site }) => site.name === SITE_NAME)?.site.id;
  if (!siteId) throw new Error(`the sample data have no site named "${SITE_NAME}"`);
  const locale = await createDocumentLocale('en');
  return (await buildReport(account, { siteId, range: getDefaultRange(today), ...locale })).html;
}

runScript(async () => {
  process.env.TZ = 'Europe/Berlin';
  const html = await buildSampleHtml();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const { pageCount } = await printPdf(browser, html, PDF_PATH).finally(() => browser.close());
  mkdirSync(IMAGE_DIRECTORY, { recursive: true });
  const imagePath = renderPdfPage(PDF_PATH, 1, path.join(IMAGE_DIRECTORY, 'sample-record'));
  console.log(`Wrote ${PDF_PATH} (${pageCount} pages) and ${imagePath}`);
});
