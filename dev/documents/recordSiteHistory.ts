import type { Browser } from '@playwright/test';

import pictures from '@/dev/sampleData/pictures/pictures.json';
import { addScaffold, checkScaffold, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import { DAY_MS } from '@/dev/testing/durations';
import type { TestPhone } from '@/dev/testing/testPhone';
import { addDays, getIsoWeekday, toCalendarDate } from '@/domain/calendarDate';
import type { DateRange } from '@/domain/reportRange';
import type { Account } from '@/services/account';
import { closeDefect } from '@/services/defectService';
import { importPhoto } from '@/services/photoService';
import { createSite } from '@/services/siteService';
import { runSync } from '@/services/sync/syncLoop';
import type { PhotoKind } from '@/types/records';

export interface HistorySize {
  scaffoldCount: number;
  dayCount: number;
}

const LAST_WORKING_WEEKDAY = 5;

/** Noise gives each picture the size of a camera's thumbnail, and keeps the PDF from storing it once for all. */
export async function drawThumbnails(browser: Browser, count: number): Promise<string[]> {
  const page = await browser.newPage();
  const sources = Object.values(pictures).map((base64) => `data:image/jpeg;base64,${base64}`);
  const sourceUris = Array.from({ length: count }, (_, index) => sources[index % sources.length] ?? '');
  const dataUris: string[] = [];
  for (const sourceUri of sourceUris) {
    const dataUri = await page.evaluate(async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('canvas has no 2d context');
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
      pixels.data.set(
        pixels.data.map((value, index) => (index % 4 === 3 ? value : value + 60 * (Math.random() - 0.5))),
      );
      context.putImageData(pixels, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.7);
    }, sourceUri);
    dataUris.push(dataUri);
  }
  await page.close();
  return dataUris;
}

async function recordClosedDefect(account: Account, scaffoldId: string, photoUris: string[]): Promise<void> {
  const importNextPhoto = (kind: PhotoKind) =>
    importPhoto(account, { encodeJpeg: async (uri) => uri }, photoUris.pop() ?? '', kind);
  const photos = [await importNextPhoto('evidence'), await importNextPhoto('evidence')];
  const defectId = await reportDefect(account, scaffoldId, {
    color: 'green',
    description: 'Rubble left on lift 1',
    photos,
  });
  await closeDefect(account, defectId, {
    remark: 'Deck cleared',
    proofPhoto: await importNextPhoto('proof'),
  });
}

/** Records a release every week and a check every working day, and gives each defect three of `photoUris`. */
export async function recordSiteHistory(
  { server, services, account }: TestPhone,
  { scaffoldCount, dayCount }: HistorySize,
  photoUris: string[],
): Promise<{ siteId: string; range: DateRange }> {
  const from = toCalendarDate(server.clock.now());
  const siteId = await createSite(account, { name: 'Wohnpark Am Rhein', address: 'Uferweg 40, Bonn' });
  const scaffoldIds: string[] = [];
  for (let number = 1; number <= scaffoldCount; number++) {
    scaffoldIds.push((await addScaffold(account, { site_id: siteId, label: `House ${number}` })).scaffoldId);
  }

  const remainingUris = [...photoUris];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    if (dayIndex > 0) [server.clock, services.clock].forEach((clock) => clock.advance(DAY_MS));
    const weekday = getIsoWeekday(addDays(from, dayIndex));
    if (weekday > LAST_WORKING_WEEKDAY) continue;
    for (const scaffoldId of scaffoldIds) {
      if (weekday === 1)
        await releaseScaffold(account, scaffoldId, { reason: dayIndex === 0 ? 'initial' : 'recurring' });
      await checkScaffold(account, scaffoldId);
      if (weekday === 2 && remainingUris.length > 0)
        await recordClosedDefect(account, scaffoldId, remainingUris);
    }
    await runSync(account);
  }
  return { siteId, range: { from, to: addDays(from, dayCount - 1) } };
}
