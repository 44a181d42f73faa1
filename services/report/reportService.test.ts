import { createDocumentLocale } from '@/dev/documents/documentLocale';
import {
  addScaffold,
  checkScaffold,
  releaseScaffold,
  reportDefect,
  takePhoto,
} from '@/dev/testing/accountActions';
import { DAY_MS, HOUR_MS } from '@/dev/testing/durations';
import {
  createSharedSite,
  createTestPhone,
  dropRequest,
  interceptPath,
  replyWith,
  type TestPhone,
} from '@/dev/testing/testPhone';
import { closeDefect } from '@/services/defectService';
import { reportEvent } from '@/services/eventService';
import { editScaffold } from '@/services/scaffoldService';
import { editSite } from '@/services/siteService';
import { runSyncNow } from '@/services/sync/syncLoop';
import type { Language } from '@/types/records';

import { buildReport, REPORT_LIMITS, ReportTooLargeError } from './reportService';

const RANGE = { from: '2027-01-01', to: '2027-01-31' };

async function exportReport({ account }: TestPhone, siteId: string, language: Language = 'en') {
  const document = await buildReport(account, {
    siteId,
    range: RANGE,
    ...(await createDocumentLocale(language)),
  });
  const text = document.html.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
  return { ...document, text, imageCount: document.html.split('<img').length - 1 };
}

function advanceTime(phone: TestPhone, durationMs: number): void {
  phone.server.clock.advance(durationMs);
  phone.services.clock.advance(durationMs);
}

/** The inspector's phone knows a defect of the foreman's, and has none of its two photos. */
async function createSiteWithRemotePhotos() {
  const site = await createSharedSite();
  const { account } = site.foreman;
  await reportDefect(account, site.scaffoldId, {
    photos: [await takePhoto(account), await takePhoto(account)],
  });
  await runSyncNow(account);
  await runSyncNow(site.inspector.account);
  site.inspector.requests.length = 0;
  return site;
}

test('says "No inspections in period" for an empty range', async () => {
  const phone = await createTestPhone();
  const { siteId } = await addScaffold(phone.account);

  expect((await exportReport(phone, siteId)).text).toContain('No inspections in period');
});

test('says that qualifications are not verified', async () => {
  const { inspector, siteId } = await createSharedSite();

  expect((await exportReport(inspector, siteId)).text).toContain('does not verify anyone’s qualification');
});

test('states the working days with which the period began', async () => {
  const { inspector, siteId } = await createSharedSite();
  await editSite(inspector.account, siteId, { working_weekdays: [6] });

  expect((await exportReport(inspector, siteId)).text).toContain(
    'Working days when the period began Mon, Tue, Wed, Thu, Fri',
  );
});

test('lists the day on which the site was archived', async () => {
  const { inspector, siteId } = await createSharedSite();
  advanceTime(inspector, DAY_MS);
  await editSite(inspector.account, siteId, { archived: true });

  expect((await exportReport(inspector, siteId)).text).toMatch(/12\.01\.2027 Mon, .* None: site archived/);
});

test('lists a change of the classes with its date', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  advanceTime(inspector, DAY_MS);
  await editScaffold(inspector.account, scaffoldId, { scaffold_class: 4, load_kn_m2: 3 });

  expect((await exportReport(inspector, siteId)).text).toMatch(/12\.01\.2027 Load class 3 .* Load class 4/);
});

test('says beside a change of the classes that a release covers only the inspected ones', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await editScaffold(inspector.account, scaffoldId, { width_class: 'W09' });

  expect((await exportReport(inspector, siteId)).text).toContain('A release applies only while');
});

test('translates a default question that was answered in English', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await checkScaffold(inspector.account, scaffoldId);

  expect((await exportReport(inspector, siteId, 'de')).text).toContain('Alle Gerüstfüße stehen fest');
});

test('keeps the wording of a reworded default question', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await checkScaffold(inspector.account, scaffoldId, {
    answers: [{ key: 'base_stable', text: 'Feet on concrete?', value: 'yes' }],
  });

  expect((await exportReport(inspector, siteId, 'de')).text).toContain('Feet on concrete?');
});

test('starts a new list of questions when they change', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await checkScaffold(inspector.account, scaffoldId);
  advanceTime(inspector, HOUR_MS);
  await checkScaffold(inspector.account, scaffoldId, {
    answers: [{ key: 'nets', text: 'Nets tied?', value: 'yes' }],
  });

  const { text } = await exportReport(inspector, siteId);

  expect(text).toMatch(/07:12 UTC\+1 .* Changed questions .* 1 Nets tied\? .* 08:12 UTC\+1 [^✓]+ ✓ OK/);
});

test('refers from a "no" to its defect', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  const defectId = await reportDefect(inspector.account, scaffoldId);
  await checkScaffold(inspector.account, scaffoldId, {
    answers: [{ key: 'nets', text: 'Nets tied?', value: 'no', defect_id: defectId }],
  });

  expect((await exportReport(inspector, siteId)).text).toContain('✗ Defect · D1');
});

test('lists a storm with its note', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await reportEvent(inspector.account, { siteId, scaffoldIds: [scaffoldId], kind: 'storm', note: 'Gusts' });

  expect((await exportReport(inspector, siteId)).text).toContain('E1 11.01.2027 Storm Gusts Jana Krüger');
});

test('marks a record that is not sent yet', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await checkScaffold(inspector.account, scaffoldId);

  expect((await exportReport(inspector, siteId)).text).toContain('Not yet sent to the server ✓');
});

test('marks a rejected release and never prints it in green', async () => {
  const phone = await createTestPhone();
  const { siteId, scaffoldId } = await addScaffold(phone.account);
  await releaseScaffold(phone.account, scaffoldId);
  phone.interceptor = interceptPath('/inspections', replyWith(403, { code: 'forbidden', message: '' }));
  await runSyncNow(phone.account);

  const { text, html } = await exportReport(phone, siteId);

  expect(text).toContain('Rejected by the server');
  expect(html).not.toContain('badge green');
});

test('shows both times of a record that reached the server over an hour late', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await checkScaffold(inspector.account, scaffoldId);
  advanceTime(inspector, 2 * HOUR_MS);
  await runSyncNow(inspector.account);

  const { text } = await exportReport(inspector, siteId);

  expect(text).toMatch(
    /07:12 UTC\+1 Jana Krüger, Weber Bau GmbH Reached the server 11\.01\.2027, 09:12 UTC\+1/,
  );
});

test('warns when the phone has not synced today', async () => {
  const { inspector, siteId } = await createSharedSite();
  advanceTime(inspector, 24 * HOUR_MS);

  expect((await exportReport(inspector, siteId)).text).toContain('has not synced today');
});

test('refuses a site whose download is incomplete', async () => {
  const { inspector, siteId } = await createSharedSite();
  await inspector.account.database.write((transaction) =>
    transaction.run("UPDATE site_downloads SET state = 'partial'", []),
  );

  await expect(exportReport(inspector, siteId)).rejects.toThrow('not completely downloaded');
});

describe('photos', () => {
  test('downloads the missing ones as thumbnails', async () => {
    const { inspector, siteId } = await createSiteWithRemotePhotos();
    const requestParams: unknown[] = [];
    inspector.interceptor = (request, forward) => {
      requestParams.push(request.params);
      return forward();
    };

    expect((await exportReport(inspector, siteId)).imageCount).toBe(2);
    expect(requestParams).toEqual([{ thumbnail: true }, { thumbnail: true }]);
  });

  test('stops downloading after the first network error', async () => {
    const { inspector, siteId } = await createSiteWithRemotePhotos();
    inspector.interceptor = dropRequest;

    expect((await exportReport(inspector, siteId)).missingPhotoCount).toBe(2);
    expect(inspector.requests).toHaveLength(1);
  });

  test('prints the marked photo and the proof photo, but not the original', async () => {
    const { inspector, siteId, scaffoldId } = await createSharedSite();
    const { account } = inspector;
    const photos = [await takePhoto(account, 'original'), await takePhoto(account)];
    const defectId = await reportDefect(account, scaffoldId, { photos });
    await closeDefect(account, defectId, {
      remark: 'Refitted',
      proofPhoto: await takePhoto(account, 'proof'),
    });

    const { text, imageCount } = await exportReport(inspector, siteId);

    expect(imageCount).toBe(2);
    expect(text).toContain('Refitted Defect photo Proof photo');
  });

  test('refuses thumbnails that make the document too long for a web view', async () => {
    const { inspector, siteId } = await createSiteWithRemotePhotos();
    const data = new ArrayBuffer(REPORT_LIMITS.htmlLength / 2);
    inspector.interceptor = async (_request, forward) => ({ ...(await forward()), data });

    await expect(exportReport(inspector, siteId)).rejects.toThrow('htmlLength');
  });

  test('refuses more than the limit', async () => {
    const { inspector, siteId, scaffoldId } = await createSharedSite();
    const { account } = inspector;
    const photo = await takePhoto(account);
    for (let count = 0; count <= REPORT_LIMITS.photoCount; count += 6) {
      const photos = Array.from({ length: 6 }, () => ({ ...photo, client_id: crypto.randomUUID() }));
      await reportDefect(account, scaffoldId, { photos });
    }

    await expect(exportReport(inspector, siteId)).rejects.toThrow(ReportTooLargeError);
  });
});
