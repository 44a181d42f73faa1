import type { ScaffoldOverview } from './overview';

export interface RoundSummary {
  scaffolds: ScaffoldOverview[];
  skippedIds: string[];
  checkedCount: number;
  /** The most urgent thing to say about the round, and the count of scaffolds that it applies to. */
  outcome: 'unusable' | 'skipped' | 'complete';
  outcomeCount: number;
}

/** Skips scaffolds that were dismantled or removed since the round began. */
function listStandingScaffolds(scaffoldIds: string[], siteScaffolds: ScaffoldOverview[]): ScaffoldOverview[] {
  const overviewsById = new Map(siteScaffolds.map((overview) => [overview.scaffold.id, overview]));
  return scaffoldIds
    .flatMap((id) => overviewsById.get(id) ?? [])
    .filter(({ status }) => status !== 'dismantled');
}

export function findNextInRound(
  roundScaffoldIds: string[],
  currentId: string,
  siteScaffolds: ScaffoldOverview[],
): ScaffoldOverview | undefined {
  return listStandingScaffolds(
    roundScaffoldIds.slice(roundScaffoldIds.indexOf(currentId) + 1),
    siteScaffolds,
  )[0];
}

export function getRoundState({ todayCheck }: ScaffoldOverview): 'checked' | 'unused' | 'skipped' {
  return todayCheck === 'checked' || todayCheck === 'unused' ? todayCheck : 'skipped';
}

export function summarizeRound(scaffoldIds: string[], siteScaffolds: ScaffoldOverview[]): RoundSummary {
  const scaffolds = listStandingScaffolds(scaffoldIds, siteScaffolds);
  const skippedIds = scaffolds
    .filter((overview) => getRoundState(overview) === 'skipped')
    .map(({ scaffold }) => scaffold.id);
  const checkedCount = scaffolds.filter((overview) => getRoundState(overview) === 'checked').length;
  const unusableCount = scaffolds.filter(({ status }) => status !== 'released').length;
  const totals = { scaffolds, skippedIds, checkedCount };
  if (unusableCount > 0) return { ...totals, outcome: 'unusable', outcomeCount: unusableCount };
  if (skippedIds.length > 0) return { ...totals, outcome: 'skipped', outcomeCount: skippedIds.length };
  return { ...totals, outcome: 'complete', outcomeCount: scaffolds.length };
}
