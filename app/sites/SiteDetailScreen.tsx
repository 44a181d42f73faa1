import { memo } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { RoundFooter } from '@/components/sites/RoundFooter';
import { ScaffoldList } from '@/components/sites/ScaffoldList';
import { SiteHeader } from '@/components/sites/SiteHeader';
import { Screen } from '@/components/ui/Screen';
import type { SiteOverview } from '@/domain/overview';
import { useDeferredWhileCovered } from '@/hooks/useDeferredWhileCovered';
import { useSite } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';

export function SiteDetailScreen({ route }: ScreenProps<'SiteDetail'>) {
  const siteOverview = useDeferredWhileCovered(useSite(route.params.siteId));
  return siteOverview ? <SitePage siteOverview={siteOverview} /> : <UnavailableScreen />;
}

const SitePage = memo(function SitePage({ siteOverview }: { siteOverview: SiteOverview }) {
  return (
    <Screen
      header={<SiteHeader siteOverview={siteOverview} />}
      footer={<RoundFooter siteOverview={siteOverview} />}
      isScrollable={false}
    >
      <ScaffoldList siteOverview={siteOverview} />
    </Screen>
  );
});
