import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ComponentProps, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardTitleRow } from '@/components/sites/CardTitleRow';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import {
  DEFECT_APPEARANCE,
  EVENT_APPEARANCE,
  MISSING_SITE_APPEARANCE,
  STATUS_APPEARANCE,
  UNSENT_APPEARANCE,
} from '@/constants/statusAppearance';
import { spacing } from '@/constants/theme';
import type { ScaffoldOverview } from '@/domain/overview';
import { isStanding } from '@/domain/siteSummary';
import { useIsSiteMissing } from '@/hooks/useSnapshot';
import { formatDate } from '@/utils/formatDate';
import { formatScaffoldPlacement, formatStatus } from '@/utils/formatScaffold';
import { joinDetails } from '@/utils/formatText';

type ScaffoldCardProps = {
  overview: ScaffoldOverview;
  /** Set where the list spans several sites. */
  siteName?: string;
};

type PillProps = ComponentProps<typeof Pill>;

function formatValidity(t: TFunction, { scaffold, status, validUntil }: ScaffoldOverview): string | null {
  if (scaffold.dismantled_on) return t('scaffolds.card.since', { date: formatDate(scaffold.dismantled_on) });
  if (validUntil === null) return null;
  const date = formatDate(validUntil);
  return t(status === 'released' ? 'scaffolds.card.until' : 'scaffolds.card.wasValidUntil', { date });
}

function listDetailPills(t: TFunction, overview: ScaffoldOverview): PillProps[] {
  const { openDefects, blockingEvents, todayCheck, statusSyncState } = overview;
  const pills: PillProps[] = [];
  const [worstDefect] = openDefects;
  if (worstDefect && isStanding(overview)) {
    const label = t('scaffolds.card.defectCount', { count: openDefects.length });
    pills.push({ label, ...DEFECT_APPEARANCE[worstDefect.color] });
  }
  const event = blockingEvents.at(-1);
  if (event && overview.status === 'blocked') {
    pills.push({ label: t(`terms.eventKind.${event.kind}`), ...EVENT_APPEARANCE[event.kind] });
  }
  if (todayCheck === 'due') pills.push({ label: t('scaffolds.card.checkDue'), tone: 'accent' });
  if (todayCheck === 'checked') pills.push({ label: t('scaffolds.card.checked'), icon: 'checkbox-outline' });
  if (todayCheck === 'unused') pills.push({ label: t('terms.eventKind.unused_today'), icon: 'pause' });
  if (statusSyncState !== 'synced') {
    pills.push({ label: t(`terms.syncState.${statusSyncState}`), ...UNSENT_APPEARANCE[statusSyncState] });
  }
  return pills;
}

export const ScaffoldCard = memo(function ScaffoldCard({ overview, siteName }: ScaffoldCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scaffold, status } = overview;
  const subtitle = joinDetails(siteName, formatScaffoldPlacement(t, scaffold));
  const isSiteMissing = useIsSiteMissing(status !== 'loading');
  const statusText = isSiteMissing ? t('sites.missing.status') : formatStatus(t, status);
  const validity = formatValidity(t, overview);
  const pills = listDetailPills(t, overview);

  return (
    <Card
      aria-label={joinDetails(
        scaffold.label,
        subtitle,
        statusText,
        validity,
        ...pills.map((pill) => pill.label),
      )}
      onPress={() => navigation.navigate('ScaffoldDetail', { scaffoldId: scaffold.id })}
      style={styles.card}
    >
      <CardTitleRow title={scaffold.label} subtitle={subtitle} />
      <View style={[styles.row, styles.status]}>
        <Pill label={statusText} {...(isSiteMissing ? MISSING_SITE_APPEARANCE : STATUS_APPEARANCE[status])} />
        {validity && (
          <Text variant="small" color="textSecondary">
            {validity}
          </Text>
        )}
      </View>
      {pills.length > 0 && (
        <View style={styles.row}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: { justifyContent: 'space-between' },
});
