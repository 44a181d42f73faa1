import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { RoundFooter } from '@/components/sites/RoundFooter';
import { ScaffoldList } from '@/components/sites/ScaffoldList';
import { SiteHeader } from '@/components/sites/SiteHeader';
import { Screen } from '@/components/ui/Screen';
import { useSite } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';

export function SiteDetailScreen({ route }: ScreenProps<'SiteDetail'>) {
  const siteOverview = useSite(route.params.siteId);
  if (!siteOverview) return <UnavailableScreen />;
  return (
    <Screen
      header={<SiteHeader siteOverview={siteOverview} />}
      footer={<RoundFooter siteOverview={siteOverview} />}
      isScrollable={false}
    >
      <ScaffoldList siteOverview={siteOverview} />
    </Screen>
  );
}
