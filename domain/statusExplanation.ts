import type { CalendarDate, Defect, ScaffoldEvent } from '@/types/records';

import { getInstantDate } from './calendarDate';
import type { OutboxEntry } from './mutations';
import { hasOpenRedDefect, type InspectionHeader, type ScaffoldOverview } from './overview';
import { isOpenRedDefect, isRelease } from './scaffoldStatus';

/** Why a standing scaffold must not be used. */
export type StopReason =
  | { kind: 'open_defect'; defect: Defect; count: number }
  | { kind: 'event'; event: ScaffoldEvent }
  | { kind: 'refused'; inspection: InspectionHeader }
  | { kind: 'expired'; validUntil: CalendarDate }
  | { kind: 'closed_defect' | 'modified' | 'never_inspected' | 'archived' };

export type NextStep =
  | 'closeOff'
  | 'fixDefect'
  | 'fixFindings'
  | 'repairDamage'
  | 'finishModification'
  | 'removeCause'
  | 'firstInspection'
  | 'newInspection';

export type SyncNote = 'unsent' | 'unsentBlock' | 'failed' | 'releaseFailed' | 'closingFailed';

function getBlockReason({ blockingDefects, blockingEvents }: ScaffoldOverview): StopReason {
  const openDefects = blockingDefects.filter(isOpenRedDefect);
  const defect = openDefects.at(-1);
  if (defect) return { kind: 'open_defect', defect, count: openDefects.length };
  const event = blockingEvents.at(-1);
  return event ? { kind: 'event', event } : { kind: 'closed_defect' };
}

/** Returns null for a scaffold that is released, dismantled or still loading. */
export function findStopReason(overview: ScaffoldOverview): StopReason | null {
  const { status, validUntil, decidingInspection: inspection } = overview;
  if (status === 'archived') return { kind: 'archived' };
  if (status === 'blocked') return getBlockReason(overview);
  if (status === 'overdue' && validUntil) return { kind: 'expired', validUntil };
  if (status !== 'erected_not_released') return null;
  if (!inspection) return { kind: 'never_inspected' };
  return isRelease(inspection.result) ? { kind: 'modified' } : { kind: 'refused', inspection };
}

/** Returns what leads to a release, in order, or nothing when no release is outstanding. */
export function listNextSteps(overview: ScaffoldOverview): NextStep[] {
  const reason = findStopReason(overview);
  if (reason === null || reason.kind === 'archived') return [];

  const eventKinds = new Set(overview.blockingEvents.map((event) => event.kind));
  const steps: NextStep[] = ['closeOff'];
  if (hasOpenRedDefect(overview)) steps.push('fixDefect');
  if (reason.kind === 'refused') steps.push('fixFindings');
  if (eventKinds.has('storm') || eventKinds.has('accident')) steps.push('repairDamage');
  if (eventKinds.has('modification')) steps.push('finishModification');
  if (eventKinds.has('manual_block')) steps.push('removeCause');
  return [...steps, overview.decidingInspection ? 'newInspection' : 'firstInspection'];
}

/** Returns what the user must know about records that bear on the status and that the server does not have. */
export function listSyncNotes(overview: ScaffoldOverview, outbox: OutboxEntry[]): SyncNote[] {
  const notes: SyncNote[] = [];
  if (overview.statusSyncState === 'failed') notes.push('failed');
  if (overview.statusSyncState === 'pending') {
    const reason = findStopReason(overview);
    const isBlock =
      overview.status === 'blocked' || reason?.kind === 'refused' || reason?.kind === 'modified';
    notes.push(isBlock ? 'unsentBlock' : 'unsent');
  }

  const failedMutations = outbox.filter(({ state }) => state === 'failed').map(({ mutation }) => mutation);
  const hasFailedRelease = failedMutations.some(
    ({ kind, body }) =>
      kind === 'create_inspection' && body.scaffold_id === overview.scaffold.id && isRelease(body.result),
  );
  const hasFailedClosing = failedMutations.some(
    ({ kind, recordId }) =>
      kind === 'close_defect' &&
      overview.openDefects.some((defect) => defect.id === recordId && isOpenRedDefect(defect)),
  );
  if (hasFailedRelease) notes.push('releaseFailed');
  if (hasFailedClosing) notes.push('closingFailed');
  return notes;
}

export function isSyncStale(lastSyncedAt: string | null, today: CalendarDate): boolean {
  return lastSyncedAt === null || getInstantDate(lastSyncedAt) < today;
}
