import { DetailHeader } from '@/components/navigation/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import type { ScaffoldOverview } from '@/domain/overview';
import type { Site } from '@/types/records';

import { OpenDefectsSection } from './OpenDefectsSection';
import { ScaffoldDataRow } from './ScaffoldDataRow';
import { StatusBanner } from './StatusBanner';

/** For a scaffold whose site a restored server lacks: its history is incomplete, and new records would be refused. */
export function MissingScaffoldPage({ overview, site }: { overview: ScaffoldOverview; site: Site }) {
  return (
    <Screen header={<DetailHeader title={overview.scaffold.label} subtitle={site.name} />}>
      <StatusBanner overview={overview} />
      <OpenDefectsSection overview={overview} isReadOnly />
      <ScaffoldDataRow scaffold={overview.scaffold} />
    </Screen>
  );
}
