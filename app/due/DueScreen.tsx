import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { DueCounts } from '@/components/due/DueCounts';
import { DueEmptyState } from '@/components/due/DueEmptyState';
import { DueRow } from '@/components/due/DueRow';
import { ReminderRequestNotice } from '@/components/due/ReminderRequestNotice';
import { TabHeader } from '@/components/navigation/TabHeader';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { DUE_PERIODS, groupDueItems } from '@/domain/dueSections';
import type { SiteOverview } from '@/domain/overview';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useDeferredWhileCovered } from '@/hooks/useDeferredWhileCovered';
import { useIsSiteMissing, useSites, useToday } from '@/hooks/useSnapshot';
import { useRefresh } from '@/hooks/useSyncStatus';
import { useNotificationStore } from '@/stores/notificationStore';

export function DueScreen() {
  return <DuePage sites={useDeferredWhileCovered(useSites())} />;
}

const DuePage = memo(function DuePage({ sites }: { sites: SiteOverview[] }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { isRefreshing, onRefresh } = useRefresh();
  const isPermissionDenied = useNotificationStore((state) => state.permission === 'denied');
  const today = useToday();
  const isDownloaded = sites.every((site) => site.isDownloaded);
  const isSiteMissing = useIsSiteMissing(isDownloaded);
  const itemsByPeriod = useMemo(() => groupDueItems(sites, today), [sites, today]);
  const sections = DUE_PERIODS.map((key) => ({ key, data: itemsByPeriod[key] })).filter(
    ({ data }) => data.length > 0,
  );
  const hasItems = sections.length > 0;

  return (
    <Screen header={<TabHeader />} isScrollable={false}>
      <SectionList
        sections={sections}
        contentContainerStyle={contentStyle}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        windowSize={7}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle title={t('common.tabs.due')} />
            <SyncNotices />
            {isPermissionDenied && <PermissionNotice permission="notifications" />}
            <ReminderRequestNotice />
            {hasItems && !isDownloaded && (
              <Notice
                icon={isSiteMissing ? 'warning-outline' : 'cloud-download-outline'}
                message={t(isSiteMissing ? 'due.missingSite.message' : 'due.incomplete.notice')}
              />
            )}
            {hasItems && <DueCounts itemsByPeriod={itemsByPeriod} />}
          </View>
        }
        ListEmptyComponent={DueEmptyState}
        renderSectionHeader={({ section }) => (
          <SectionHeader isInList title={t(`due.period.${section.key}`)} />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <DueRow item={item} today={today} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ header: { gap: spacing.md } });
