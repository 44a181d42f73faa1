import { memo } from 'react';

import { DailyCheckCard } from '@/components/calendar/DailyCheckCard';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { HistoryList } from '@/components/scaffolds/HistoryList';
import { MissingScaffoldPage } from '@/components/scaffolds/MissingScaffoldPage';
import { NextStepsCard } from '@/components/scaffolds/NextStepsCard';
import { OpenDefectsSection } from '@/components/scaffolds/OpenDefectsSection';
import { ScaffoldDataRow } from '@/components/scaffolds/ScaffoldDataRow';
import { ScaffoldFooter } from '@/components/scaffolds/ScaffoldFooter';
import { ScaffoldHeader } from '@/components/scaffolds/ScaffoldHeader';
import { StatusBanner } from '@/components/scaffolds/StatusBanner';
import { Screen } from '@/components/ui/Screen';
import type { ScaffoldOverview, SiteOverview } from '@/domain/overview';
import { isStanding } from '@/domain/siteSummary';
import { useDeferredWhileCovered } from '@/hooks/useDeferredWhileCovered';
import { useIsSiteMissing, useScaffold } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';

export function ScaffoldDetailScreen({ route }: ScreenProps<'ScaffoldDetail'>) {
  const match = useDeferredWhileCovered(useScaffold(route.params.scaffoldId));
  if (!match) return <UnavailableScreen />;
  const { site, isDownloaded } = match.siteOverview;
  return <ScaffoldPage overview={match.overview} site={site} isDownloaded={isDownloaded} />;
}

type ScaffoldPageProps = Pick<SiteOverview, 'site' | 'isDownloaded'> & { overview: ScaffoldOverview };

const ScaffoldPage = memo(function ScaffoldPage({ overview, site, isDownloaded }: ScaffoldPageProps) {
  const isSiteMissing = useIsSiteMissing(isDownloaded);
  if (isSiteMissing) return <MissingScaffoldPage overview={overview} site={site} />;

  const isReadOnly = site.archived || !isStanding(overview);
  const isUsable = overview.status === 'released';
  // On a scaffold that must not be used, the defects matter more than the checks and come first.
  const dailyCheckCard = <DailyCheckCard overview={overview} site={site} />;

  return (
    <Screen
      header={<ScaffoldHeader overview={overview} site={site} isReadOnly={isReadOnly} />}
      footer={!isReadOnly && <ScaffoldFooter overview={overview} site={site} />}
      isScrollable={false}
    >
      <HistoryList scaffold={overview.scaffold} isDownloaded={isDownloaded}>
        <StatusBanner overview={overview} />
        <NextStepsCard overview={overview} site={site} />
        {isUsable && dailyCheckCard}
        <OpenDefectsSection overview={overview} isReadOnly={isReadOnly} />
        {!isUsable && dailyCheckCard}
        <ScaffoldDataRow scaffold={overview.scaffold} />
      </HistoryList>
    </Screen>
  );
});
