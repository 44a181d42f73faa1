import type { SiteOverview } from '@/domain/overview';
import { compareLabels, isStanding } from '@/domain/siteSummary';
import { joinDetails } from '@/utils/formatText';

import { buildFileName, type DocumentLocale, type PrintDocument, renderDocument } from './printDocument';
import { renderNoEntrySheet } from './renderNoEntrySheet';
import { renderTagSheets } from './renderTagSheets';
import { TAG_STYLES } from './tagStyles';

export interface TagRequest extends DocumentLocale {
  /** Without it, every standing scaffold of the site is printed. */
  scaffoldId?: string;
  printedAt: string;
}

export interface TagDocument extends PrintDocument {
  tagCount: number;
  noEntryCount: number;
}

/** Only a released scaffold gets a tag. Any other that still stands gets the no-entry sheet. */
export function buildTags({ site, scaffolds }: SiteOverview, request: TagRequest): TagDocument {
  const { t, language, scaffoldId, printedAt } = request;
  const overviews = scaffolds
    .filter((overview) => isStanding(overview) && (!scaffoldId || overview.scaffold.id === scaffoldId))
    .sort(compareLabels);

  const context = { t, site, printedAt };
  const sheets = overviews.flatMap((overview) =>
    overview.status === 'released'
      ? renderTagSheets(context, overview)
      : [renderNoEntrySheet(context, overview)],
  );
  const labels = scaffoldId ? overviews.map(({ scaffold }) => scaffold.label) : [];
  const titleParts = [t('terms.tag'), site.name, ...labels];
  const tagCount = overviews.filter(({ status }) => status === 'released').length;
  return {
    html: renderDocument(language, joinDetails(...titleParts), TAG_STYLES, sheets),
    fileName: buildFileName(...titleParts),
    tagCount,
    noEntryCount: overviews.length - tagCount,
  };
}
