import type { TFunction } from 'i18next';

import type { ScaffoldOverview } from '@/domain/overview';
import type { DateRange } from '@/domain/reportRange';
import { findStopReason } from '@/domain/statusExplanation';
import type { Inspection } from '@/types/records';
import { formatDate, formatDateTime } from '@/utils/formatDate';

export const EMPTY_VALUE = '–';

/** Returns "UTC+1": the device's offset at `instant`. Hermes has no dependable zone names. */
export function formatUtcOffset(instant: string): string {
  const offsetMinutes = -new Date(instant).getTimezoneOffset();
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

export function formatZonedDateTime(instant: string): string {
  return `${formatDateTime(instant)} ${formatUtcOffset(instant)}`;
}

export function formatRange({ from, to }: DateRange): string {
  return `${formatDate(from)} – ${formatDate(to)}`;
}

export function formatInspector(
  inspection: Pick<Inspection, 'inspector_name' | 'inspector_company'>,
): string {
  return [inspection.inspector_name, inspection.inspector_company].filter(Boolean).join(', ');
}

/** Returns the conditions of the release in force, or null. */
export function findConditions({ status, decidingInspection }: ScaffoldOverview): string | null {
  return status === 'released' && decidingInspection?.result === 'conditional'
    ? decidingInspection.remarks
    : null;
}

/** Says why a scaffold may not be used. Null for a released or dismantled one. */
export function formatStopReason(t: TFunction, overview: ScaffoldOverview): string | null {
  const reason = findStopReason(overview);
  if (!reason) return null;
  switch (reason.kind) {
    case 'event':
      return `${t(`terms.eventKind.${reason.event.kind}`)}, ${formatDate(reason.event.occurred_on)}`;
    case 'expired':
      return t('report.stopReason.expired', { date: formatDate(reason.validUntil) });
    case 'refused':
      return t('report.stopReason.refused', { date: formatDate(reason.inspection.performed_on) });
    default:
      return t(`report.stopReason.${reason.kind}`);
  }
}
