import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundSummaryRow } from '@/components/inspections/RoundSummaryRow';
import { DetailHeader } from '@/components/navigation/DetailHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { summarizeRound } from '@/domain/dailyRound';
import { useSite } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';

const ILLUSTRATIONS = { unusable: 'error', skipped: 'scaffold', complete: 'allDone' } as const;

export function DailyRoundSummaryScreen({ route, navigation }: ScreenProps<'DailyRoundSummary'>) {
  const { t } = useTranslation();
  const siteOverview = useSite(route.params.siteId);
  if (!siteOverview) return <UnavailableScreen />;

  const { scaffolds, skippedIds, checkedCount, outcome, outcomeCount } = summarizeRound(
    route.params.scaffoldIds,
    siteOverview.scaffolds,
  );
  const [firstSkippedId] = skippedIds;
  return (
    <Screen
      header={<DetailHeader title={t('inspections.round.title')} subtitle={siteOverview.site.name} />}
      footer={<Footer primary={<Button label={t('common.done')} onPress={() => navigation.goBack()} />} />}
    >
      {/* Keeps the empty state from growing and pushing the list to the bottom. */}
      <View>
        <EmptyState
          illustration={ILLUSTRATIONS[outcome]}
          title={t(`inspections.round.outcome.${outcome}`, { count: outcomeCount })}
          message={t('inspections.round.checkedCount', { value: checkedCount, total: scaffolds.length })}
        />
      </View>
      <ListGroup>
        {scaffolds.map((overview) => (
          <RoundSummaryRow key={overview.scaffold.id} overview={overview} />
        ))}
      </ListGroup>
      {firstSkippedId && (
        <Button
          variant="outline"
          label={t('inspections.round.checkSkipped')}
          onPress={() =>
            navigation.replace('DailyCheck', { scaffoldId: firstSkippedId, roundScaffoldIds: skippedIds })
          }
        />
      )}
    </Screen>
  );
}
