import type { DateRange } from '@/domain/reportRange';
import type { Account } from '@/services/account';

import { buildFileName, type DocumentLocale, type PrintDocument } from './printDocument';
import { countInspections, loadSiteReport } from './reportData';
import { renderReport } from './renderReport';
import { listPrintedPhotos, loadThumbnails, type ThumbnailOptions } from './thumbnails';

/**
 * Android's WebView loads HTML as a base64 data URL of at most 20 MiB, which `htmlLength` stays under.
 * The two counts refuse an oversized period before its records and photos are read.
 */
export const REPORT_LIMITS = { inspectionCount: 5000, photoCount: 600, htmlLength: 14_000_000 } as const;

export class ReportTooLargeError extends Error {
  constructor(limit: keyof typeof REPORT_LIMITS, count: number) {
    super(`${limit} is ${count}, above the limit of ${REPORT_LIMITS[limit]}`);
    this.name = 'ReportTooLargeError';
  }
}

export interface ReportRequest extends DocumentLocale, ThumbnailOptions {
  siteId: string;
  range: DateRange;
}

export interface ReportDocument extends PrintDocument {
  /** Photos that a connection, or another member's upload, could still supply. */
  missingPhotoCount: number;
}

function assertWithinLimit(limit: keyof typeof REPORT_LIMITS, count: number): void {
  if (count > REPORT_LIMITS[limit]) throw new ReportTooLargeError(limit, count);
}

export async function buildReport(account: Account, request: ReportRequest): Promise<ReportDocument> {
  const { siteId, range, t, language } = request;
  const { daily, qualified } = await countInspections(account, siteId, range);
  assertWithinLimit('inspectionCount', daily + qualified);

  const report = await loadSiteReport(account, siteId, range);
  const photos = report.scaffolds
    .flatMap((scaffold) => scaffold.defects.flatMap(listPrintedPhotos))
    .filter((photo) => photo.upload_state !== 'deleted');
  assertWithinLimit('photoCount', photos.length);

  const thumbnails = await loadThumbnails(account, photos, request);
  const html = renderReport({ t, language }, report, thumbnails);
  assertWithinLimit('htmlLength', html.length);
  return {
    html,
    fileName: buildFileName(t('terms.inspectionRecord'), report.site.name, range.from, range.to),
    missingPhotoCount: photos.length - thumbnails.size,
  };
}
