import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { RoundSummaryRow } from '@/components/inspections/RoundSummaryRow';
import { DetailHeader } from '@/components/navigation/DetailHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { summarizeRound } from '@/domain/dailyRound';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useSite } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';

const ILLUSTRATIONS = { unusable: 'error', skipped: 'scaffold', complete: 'allDone' } as const;
const INITIAL_ROW_COUNT = 6;

export function DailyRoundSummaryScreen({ route, navigation }: ScreenProps<'DailyRoundSummary'>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const siteOverview = useSite(route.params.siteId);
  if (!siteOverview) return <UnavailableScreen />;

  const { scaffolds, skippedIds, checkedCount, outcome, outcomeCount } = summarizeRound(
    route.params.scaffoldIds,
    siteOverview.scaffolds,
  );
  const [firstSkippedId] = skippedIds;
  const doneProps = { label: t('common.done'), onPress: () => navigation.goBack() };
  const footer = firstSkippedId ? (
    <Footer
      secondary={<Button variant="neutral" {...doneProps} />}
      primary={
        <Button
          label={t('inspections.round.checkSkipped')}
          onPress={() =>
            navigation.replace('DailyCheck', { scaffoldId: firstSkippedId, roundScaffoldIds: skippedIds })
          }
        />
      }
    />
  ) : (
    <Footer primary={<Button {...doneProps} />} />
  );

  return (
    <Screen
      header={<DetailHeader title={t('inspections.round.title')} subtitle={siteOverview.site.name} />}
      footer={footer}
      isScrollable={false}
    >
      <FlatList
        data={scaffolds}
        keyExtractor={({ scaffold }) => scaffold.id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === scaffolds.length - 1}>
            <RoundSummaryRow overview={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <EmptyState
            illustration={ILLUSTRATIONS[outcome]}
            title={t(`inspections.round.outcome.${outcome}`, { count: outcomeCount })}
            message={t('inspections.round.checkedCount', { value: checkedCount, total: scaffolds.length })}
          />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
