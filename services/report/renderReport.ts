import { hasInspections } from '@/domain/scaffoldReport';
import { joinDetails } from '@/utils/formatText';

import { formatRange } from './formatRecord';
import { html, type HtmlValue, truncateText } from './html';
import { type DocumentLocale, renderDocument } from './printDocument';
import { renderScaffoldSection } from './renderScaffoldSection';
import { renderSummary } from './renderSummary';
import type { SiteReport } from './reportData';
import type { ReportContext } from './reportParts';
import { buildReportStyles } from './reportStyles';

const MAX_RUNNING_NAME_LENGTH = 50;

function numberRecords(prefix: string, records: { id: string }[]): [string, string][] {
  return records.map(({ id }, index) => [id, `${prefix}${index + 1}`]);
}

export function renderReport(
  locale: DocumentLocale,
  report: SiteReport,
  thumbnails: Map<string, string>,
): string {
  const { t, language } = locale;
  const references = new Map([
    ...numberRecords(
      t('report.defects.prefix'),
      report.scaffolds.flatMap(({ defects }) => defects),
    ),
    ...numberRecords(
      t('report.events.prefix'),
      report.scaffolds.flatMap(({ events }) => events),
    ),
  ]);
  const context: ReportContext = { ...locale, thumbnails, references };
  const title = joinDetails(
    t('terms.inspectionRecord'),
    truncateText(report.site.name, MAX_RUNNING_NAME_LENGTH),
    formatRange(report.range),
  );

  const sheets: HtmlValue[][] = [[renderSummary(context, report)]];
  for (const [index, scaffold] of report.scaffolds.entries()) {
    // A scaffold without inspections takes a few lines, so it follows the previous one.
    const startsPage = index === 0 || hasInspections(scaffold);
    if (startsPage) sheets.push([]);
    const runningTitle = startsPage && html`<p class="running-title">${title}</p>`;
    sheets.at(-1)?.push(renderScaffoldSection(context, scaffold, index + 1, runningTitle));
  }
  sheets.at(-1)?.push(html`<p class="end">${t('report.end')}</p>`);
  return renderDocument(language, title, buildReportStyles(title, t('report.page')), sheets);
}
