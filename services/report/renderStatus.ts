import type { TFunction } from 'i18next';

import { DEFECT_APPEARANCE, STATUS_APPEARANCE } from '@/constants/statusAppearance';
import type { ScaffoldOverview } from '@/domain/overview';
import type { Defect } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { formatStatus } from '@/utils/formatScaffold';

import { EMPTY_VALUE, findConditions, formatStopReason } from './formatRecord';
import type { Html, HtmlValue } from './html';
import { renderBadge, renderDetail, renderSyncMark } from './reportParts';

export function renderStatus(t: TFunction, overview: ScaffoldOverview): HtmlValue {
  const label = findConditions(overview) ? t('terms.result.conditional') : formatStatus(t, overview.status);
  return [
    renderBadge(STATUS_APPEARANCE[overview.status].tone, label),
    renderDetail(formatStopReason(t, overview)),
    renderSyncMark(t, overview.statusSyncState),
  ];
}

/** A date beside a scaffold that may not be used must not read as a release. */
export function renderValidUntil(t: TFunction, { status, validUntil }: ScaffoldOverview): HtmlValue {
  if (validUntil === null) return EMPTY_VALUE;
  const date = formatDate(validUntil);
  return status === 'released' ? date : renderDetail(t('report.formerDeadline', { date }));
}

export function renderDefectColor(t: TFunction, { color }: Defect): Html {
  const label = `${t(`terms.trafficLight.${color}`)}: ${t(`terms.defectColor.${color}`)}`;
  return renderBadge(DEFECT_APPEARANCE[color].tone, label);
}
