import type { TFunction } from 'i18next';

import type { Mutation, OutboxEntry } from '@/domain/mutations';
import { listEntryIds, type OutboxItem } from '@/domain/outboxItems';
import type { CalendarDate } from '@/types/records';
import { formatRelativeDateTime } from '@/utils/formatDate';
import { formatErrorCode, joinDetails } from '@/utils/formatText';

export function formatAction(t: TFunction, mutation: Mutation): string {
  if (mutation.kind === 'create_inspection') return t(`terms.inspectionKind.${mutation.body.kind}`);
  if (mutation.kind === 'report_event') return t(`terms.eventKind.${mutation.body.kind}`);
  return t(`sync.action.${mutation.kind}`);
}

export function formatItemTitle(t: TFunction, { mainEntry }: OutboxItem): string {
  const { mutation, scaffoldLabels, siteName } = mainEntry;
  const subject =
    scaffoldLabels.length > 1
      ? t('sync.scaffoldCount', { count: scaffoldLabels.length })
      : (scaffoldLabels[0] ?? siteName);
  return joinDetails(formatAction(t, mutation), subject);
}

export function formatItemSubtitle(t: TFunction, item: OutboxItem, today: CalendarDate): string {
  const { mutation, createdAt } = item.mainEntry;
  const defectCount = mutation.kind === 'create_inspection' ? listEntryIds(item, 'create_defect').length : 0;
  const photoCount = listEntryIds(item, 'upload_photo').length;
  const contents = [
    defectCount > 0 && t('sync.defectCount', { count: defectCount }),
    photoCount > 0 && t('sync.photoCount', { count: photoCount }),
  ];
  return joinDetails(formatRelativeDateTime(t, createdAt, today), contents.filter(Boolean).join(', '));
}

export function formatFailureReason(
  t: TFunction,
  { mutation, errorCode, siteName }: OutboxEntry,
  isMember: boolean,
): string {
  if (siteName !== null && errorCode === 'not_found' && !isMember)
    return t('sync.reason.notMember', { site: siteName });
  if (siteName !== null && errorCode === 'forbidden' && mutation.kind === 'create_inspection')
    return t('sync.reason.notQualified', { site: siteName });
  return formatErrorCode(t, errorCode ?? 'unknown');
}
