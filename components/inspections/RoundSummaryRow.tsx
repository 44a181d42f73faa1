import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import {
  type Appearance,
  EVENT_APPEARANCE,
  STATUS_APPEARANCE,
  TRAFFIC_LIGHT_APPEARANCE,
} from '@/constants/statusAppearance';
import { getRoundState } from '@/domain/dailyRound';
import type { ScaffoldOverview } from '@/domain/overview';
import { joinDetails } from '@/utils/formatText';

function getAppearance(overview: ScaffoldOverview): Appearance {
  if (overview.status !== 'released') return STATUS_APPEARANCE[overview.status];
  switch (getRoundState(overview)) {
    case 'checked':
      return TRAFFIC_LIGHT_APPEARANCE[overview.trafficLight];
    case 'unused':
      return EVENT_APPEARANCE.unused_today;
    case 'skipped':
      return { tone: 'accent', icon: 'play-skip-forward' };
  }
}

export function RoundSummaryRow({ overview }: { overview: ScaffoldOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scaffold, status, openDefects } = overview;
  return (
    <ListRow
      {...getAppearance(overview)}
      title={scaffold.label}
      subtitle={joinDetails(
        t(`inspections.round.state.${getRoundState(overview)}`),
        openDefects.length > 0 && t('inspections.round.openDefects', { count: openDefects.length }),
      )}
      onPress={() => navigation.navigate('ScaffoldDetail', { scaffoldId: scaffold.id })}
    >
      {status !== 'released' && <Pill tone="red" icon="hand-left" label={t('terms.doNotUse')} />}
    </ListRow>
  );
}
