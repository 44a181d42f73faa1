import type { TFunction } from 'i18next';

import { EVENT_APPEARANCE, MISSING_SITE_APPEARANCE } from '@/constants/statusAppearance';
import type { Tone } from '@/constants/theme';
import type { ScaffoldOverview } from '@/domain/overview';
import { findStopReason, isSyncStale, listSyncNotes, type StopReason } from '@/domain/statusExplanation';
import type { Snapshot } from '@/services/overviewService';
import type { IconName } from '@/types/icon';
import type { CalendarDate } from '@/types/records';
import { formatDate, formatRelativeDate, formatRelativeDateTime } from '@/utils/formatDate';
import { formatConfiguration } from '@/utils/formatScaffold';
import { joinDetails, joinLines } from '@/utils/formatText';

export type BannerHeadline = { tone: Tone; icon: IconName; title: string; detail: string };
export type BannerNote = { icon: IconName; text: string };

function formatStopReason(t: TFunction, reason: StopReason, today: CalendarDate): string {
  switch (reason.kind) {
    case 'open_defect':
      return joinLines(
        t('scaffolds.reason.open_defect', { count: reason.count }),
        formatRelativeDateTime(t, reason.defect.created_at, today),
      );
    case 'event':
      return joinLines(
        t('scaffolds.reason.event', { event: t(`terms.eventKind.${reason.event.kind}`) }),
        joinDetails(formatRelativeDate(t, reason.event.occurred_on, today), reason.event.reporter_name),
      );
    case 'refused': {
      const { inspector_name: name, performed_on } = reason.inspection;
      return t('scaffolds.reason.refused', { name, date: formatDate(performed_on) });
    }
    case 'expired':
      return t('scaffolds.reason.expired', { date: formatDate(reason.validUntil) });
    default:
      return t(`scaffolds.reason.${reason.kind}`);
  }
}

export function buildHeadline(
  t: TFunction,
  overview: ScaffoldOverview,
  { today, isPullComplete }: Snapshot,
): BannerHeadline {
  const { scaffold, status, validUntil, decidingInspection } = overview;
  if (status === 'released' && validUntil && decidingInspection) {
    const inspector = t('scaffolds.banner.inspector', { name: decidingInspection.inspector_name });
    const title = t('terms.releasedUntil', { date: formatDate(validUntil) });
    return {
      tone: 'green',
      icon: 'shield-checkmark',
      title,
      detail: joinDetails(formatConfiguration(t, scaffold), inspector),
    };
  }
  const reason = findStopReason(overview);
  if (reason) {
    const icon = reason.kind === 'expired' ? 'time' : 'hand-left';
    return { tone: 'red', icon, title: t('terms.doNotUse'), detail: formatStopReason(t, reason, today) };
  }
  if (scaffold.dismantled_on) {
    const detail = t('scaffolds.banner.dismantled', { date: formatDate(scaffold.dismantled_on) });
    return { tone: 'grey', icon: 'remove', title: t('terms.status.dismantled'), detail };
  }
  if (isPullComplete) {
    return {
      ...MISSING_SITE_APPEARANCE,
      title: t('sites.missing.status'),
      detail: t('sites.missing.banner'),
    };
  }
  return {
    tone: 'grey',
    icon: 'cloud-download-outline',
    title: t('scaffolds.banner.loadingTitle'),
    detail: t('scaffolds.banner.loading'),
  };
}

function listReleaseNotes(t: TFunction, { scaffold, decidingInspection }: ScaffoldOverview): BannerNote[] {
  const notes: BannerNote[] = [];
  if (decidingInspection?.result === 'conditional') {
    notes.push({
      icon: 'alert-circle',
      text: t('scaffolds.banner.condition', { text: decidingInspection.remarks }),
    });
  }
  if (scaffold.usage_restrictions) {
    notes.push({
      icon: 'alert-circle',
      text: t('scaffolds.banner.restriction', { text: scaffold.usage_restrictions }),
    });
  }
  return notes;
}

/** Gives the inspector's remark, and each event that the headline does not describe in full. */
function listStopNotes(t: TFunction, overview: ScaffoldOverview, reason: StopReason): BannerNote[] {
  if (reason.kind === 'refused' && reason.inspection.remarks) {
    return [{ icon: 'chatbox-ellipses', text: reason.inspection.remarks }];
  }
  if (overview.status !== 'blocked') return [];
  return overview.blockingEvents
    .filter((event) => event.note !== null || reason.kind !== 'event' || event !== reason.event)
    .map(({ kind, note, occurred_on }) => ({
      icon: EVENT_APPEARANCE[kind].icon,
      text: `${t(`terms.eventKind.${kind}`)}: ${note ?? formatDate(occurred_on)}`,
    }));
}

export function listBannerNotes(
  t: TFunction,
  overview: ScaffoldOverview,
  { outbox, lastSyncedAt, today }: Snapshot,
): BannerNote[] {
  const reason = findStopReason(overview);
  const notes = listSyncNotes(overview, outbox).map((note): BannerNote => ({
    icon: 'cloud-offline',
    text: t(`scaffolds.syncNote.${note}`),
  }));
  if (overview.status !== 'dismantled' && isSyncStale(lastSyncedAt, today)) {
    const text = lastSyncedAt
      ? t('scaffolds.banner.stale', { time: formatRelativeDateTime(t, lastSyncedAt, today) })
      : t('scaffolds.banner.neverSynced');
    notes.push({ icon: 'sync', text });
  }
  if (overview.status === 'released') notes.push(...listReleaseNotes(t, overview));
  if (reason) notes.push(...listStopNotes(t, overview, reason));
  return notes;
}
