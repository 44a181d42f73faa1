import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { type Appearance, DEFECT_APPEARANCE } from '@/constants/statusAppearance';
import { useAccountContext } from '@/contexts/AccountContext';
import { countDaysBetween } from '@/domain/calendarDate';
import type { DueItem } from '@/domain/dueItems';
import { groupDueItems, listRoundScaffoldIds } from '@/domain/dueSections';
import type { CalendarDate } from '@/types/records';
import { formatShortDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

type DueRowProps = { item: DueItem; today: CalendarDate };

function getAppearance({ kind, overview }: DueItem): Appearance {
  if (kind === 'daily_check') return { icon: 'checkbox-outline', tone: 'accent' };
  if (kind === 'red_defect') return DEFECT_APPEARANCE.red;
  if (kind === 'yellow_defect') return DEFECT_APPEARANCE.yellow;
  if (overview.status === 'released') return { icon: 'ribbon', tone: 'accent' };
  return { icon: 'ribbon', tone: overview.status === 'overdue' ? 'overdue' : 'red' };
}

function formatTask(t: TFunction, { kind, overview }: DueItem): string | null {
  if (kind === 'daily_check') return null;
  if (kind === 'qualified_inspection' && overview.status === 'blocked') return t('due.task.after_block');
  if (kind === 'qualified_inspection' && overview.status === 'erected_not_released')
    return t('due.task.before_use');
  return t(`due.task.${kind}`);
}

function StartCheckButton({ item, today }: DueRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapshotStore } = useAccountContext();
  const { id: scaffoldId, label } = item.overview.scaffold;

  // Reads the other due checks at the tap, since a subscription would render every row on every change.
  function startCheck(): void {
    const sites = snapshotStore.getState().snapshot?.sites ?? [];
    const scaffoldIds = listRoundScaffoldIds(groupDueItems(sites, today).today, item);
    navigation.navigate('DailyCheck', {
      scaffoldId,
      roundScaffoldIds: scaffoldIds.length > 1 ? scaffoldIds : undefined,
    });
  }

  return (
    <PillButton
      label={t('due.startCheck')}
      aria-label={`${t('terms.inspectionKind.daily')}: ${label}`}
      onPress={startCheck}
    />
  );
}

/** Items are built anew for each snapshot, from parts that keep their identity. */
function hasEqualProps(previous: DueRowProps, next: DueRowProps): boolean {
  return previous.today === next.today && shallow(previous.item, next.item);
}

export const DueRow = memo(function DueRow({ item, today }: DueRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: scaffoldId, label } = item.overview.scaffold;

  function renderTrailing() {
    if (item.dueOn === today) return undefined;
    if (item.dueOn > today) return null;
    return (
      <Pill tone="overdue" label={t('common.dayCount', { count: countDaysBetween(item.dueOn, today) })} />
    );
  }

  return (
    <ListRow
      {...getAppearance(item)}
      title={label}
      subtitle={joinDetails(formatTask(t, item), item.site.name)}
      value={item.dueOn > today ? formatShortDate(t, item.dueOn) : undefined}
      trailing={renderTrailing()}
      onPress={() => navigation.navigate('ScaffoldDetail', { scaffoldId })}
      action={item.kind === 'daily_check' && <StartCheckButton item={item} today={today} />}
    >
      {item.defect && (
        <Text variant="small" numberOfLines={2}>
          {item.defect.description}
        </Text>
      )}
    </ListRow>
  );
}, hasEqualProps);
