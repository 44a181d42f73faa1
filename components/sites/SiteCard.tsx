import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import {
  MISSING_SITE_APPEARANCE,
  STATUS_APPEARANCE,
  TRAFFIC_LIGHT_APPEARANCE,
} from '@/constants/statusAppearance';
import { radius, spacing } from '@/constants/theme';
import { countDueItems } from '@/domain/dueItems';
import type { SiteOverview } from '@/domain/overview';
import { type LightSegment, listLightSegments, type SiteSummary, summarizeSite } from '@/domain/siteSummary';
import { useIsSiteMissing, useToday } from '@/hooks/useSnapshot';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/formatText';

import { CardTitleRow } from './CardTitleRow';

function formatSummary(t: TFunction, summary: SiteSummary): string {
  if ('affectedCount' in summary) {
    return t(`sites.summary.${summary.kind}`, { count: summary.count, affectedCount: summary.affectedCount });
  }
  if ('count' in summary) return t(`sites.summary.${summary.kind}`, { count: summary.count });
  return t(`sites.summary.${summary.kind}`);
}

export const SiteCard = memo(function SiteCard({ siteOverview }: { siteOverview: SiteOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isMissing = useIsSiteMissing(siteOverview.isDownloaded);
  const { site, trafficLight } = siteOverview;

  const summary = summarizeSite(siteOverview, today);
  const unmonitoredStatus = summary.kind === 'archived' || summary.kind === 'loading' ? summary.kind : null;
  const appearance = unmonitoredStatus
    ? STATUS_APPEARANCE[unmonitoredStatus]
    : TRAFFIC_LIGHT_APPEARANCE[trafficLight];
  const summaryText = isMissing ? t('sites.missing.title') : formatSummary(t, summary);
  const dueCount = countDueItems(siteOverview, today);
  const dueText = unmonitoredStatus ? null : t('sites.dueCount', { dueCount });
  const lightText = t('sites.light', { light: t(`terms.trafficLight.${trafficLight}`) });

  return (
    <Card
      aria-label={joinDetails(site.name, site.address, lightText, summaryText, dueText)}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    >
      <CardTitleRow
        title={site.name}
        subtitle={site.address}
        leading={
          <IconDisc {...(isMissing ? MISSING_SITE_APPEARANCE : appearance)} variant="solid" size={44} />
        }
      />
      {!unmonitoredStatus && <SegmentBar segments={listLightSegments(siteOverview)} />}
      <View style={styles.summary}>
        <Text variant="small" color="textSecondary" style={styles.summaryText}>
          {summaryText}
        </Text>
        {dueText && <Pill label={dueText} tone={dueCount > 0 ? 'accent' : 'grey'} />}
      </View>
    </Card>
  );
});

function SegmentBar({ segments }: { segments: LightSegment[] }) {
  const { tones } = useTheme();
  if (segments.length === 0) return null;
  return (
    <View style={styles.bar}>
      {segments.map(({ light, scaffoldCount }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: scaffoldCount, backgroundColor: tones[light].solid }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryText: { flex: 1 },
  bar: { flexDirection: 'row', gap: 3 },
  // The minimum keeps one blocked scaffold among hundreds visible.
  segment: { height: 6, minWidth: spacing.md, flexBasis: 0, borderRadius: radius.round },
});
