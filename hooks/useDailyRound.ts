import { useNavigation } from '@react-navigation/native';

import { findNextInRound } from '@/domain/dailyRound';
import type { ScaffoldWithSite } from '@/stores/snapshotStore';
import type { ScreenProps } from '@/types/navigation';

/** Returns the function that leaves a daily check: to the round's next scaffold, to its summary, or back. */
export function useDailyRound(
  { overview, siteOverview }: ScaffoldWithSite,
  roundScaffoldIds: string[] | undefined,
): () => void {
  const navigation = useNavigation<ScreenProps<'DailyCheck'>['navigation']>();
  return function leaveCheck() {
    if (!roundScaffoldIds) return navigation.goBack();
    const next = findNextInRound(roundScaffoldIds, overview.scaffold.id, siteOverview.scaffolds);
    if (next) navigation.replace('DailyCheck', { scaffoldId: next.scaffold.id, roundScaffoldIds });
    else
      navigation.replace('DailyRoundSummary', {
        siteId: siteOverview.site.id,
        scaffoldIds: roundScaffoldIds,
      });
  };
}
