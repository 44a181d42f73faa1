import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderRequestNotice } from '@/components/due/ReminderRequestNotice';
import { TabHeader } from '@/components/navigation/TabHeader';
import { ScaffoldCard } from '@/components/scaffolds/ScaffoldCard';
import { type CardSection, CardSectionList } from '@/components/sites/CardSectionList';
import { DownloadProgressCard } from '@/components/sites/DownloadProgressCard';
import { NoResultsState } from '@/components/sites/NoResultsState';
import { NoSitesState } from '@/components/sites/NoSitesState';
import { SiteCard } from '@/components/sites/SiteCard';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import type { SiteOverview } from '@/domain/overview';
import { filterSites, type ScaffoldMatch, searchScaffolds } from '@/domain/siteSearch';
import { isStanding, sortSites } from '@/domain/siteSummary';
import { useDeferredWhileCovered } from '@/hooks/useDeferredWhileCovered';
import { useHasSynced, useSites } from '@/hooks/useSnapshot';
import { joinDetails } from '@/utils/formatText';

type Item = SiteOverview | ScaffoldMatch;

function getItemKey(item: Item): string {
  return 'overview' in item ? item.overview.scaffold.id : item.site.id;
}

function renderCard(item: Item) {
  if ('overview' in item) return <ScaffoldCard overview={item.overview} siteName={item.site.name} />;
  return <SiteCard siteOverview={item} />;
}

export function SitesScreen() {
  return <SitesPage sites={useDeferredWhileCovered(useSites())} />;
}

const SitesPage = memo(function SitesPage({ sites }: { sites: SiteOverview[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hasSynced = useHasSynced();
  const hasSites = sites.length > 0;

  const sections = useMemo((): CardSection<Item>[] => {
    const sortedSites = sortSites(sites);
    const matches = filterSites(sortedSites, deferredQuery);
    return [
      { key: 'active', data: matches.filter(({ site }) => !site.archived) },
      {
        key: 'scaffolds',
        title: t('sites.detail.scaffolds'),
        data: searchScaffolds(sortedSites, deferredQuery),
      },
      {
        key: 'archived',
        title: t('sites.archivedSection'),
        data: matches.filter(({ site }) => site.archived),
      },
    ];
  }, [sites, deferredQuery, t]);

  const activeSites = sites.filter(({ site }) => !site.archived);
  const standingCount = activeSites.flatMap(({ scaffolds }) => scaffolds).filter(isStanding).length;
  const header = hasSites ? (
    <>
      <PageTitle
        title={t('common.tabs.sites')}
        subtitle={joinDetails(
          t('sites.siteCount', { count: activeSites.length }),
          t('sites.scaffoldCount', { count: standingCount }),
        )}
        action={
          <PillButton
            icon="add-circle"
            label={t('sites.create')}
            onPress={() => navigation.navigate('SiteEditor', {})}
          />
        }
      />
      <View style={styles.searchRow}>
        <SearchField
          label={t('sites.search.label')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <IconButton
          variant="tint"
          icon="qr-code-outline"
          label={t('sites.scanTag')}
          onPress={() => navigation.navigate('ScanTag')}
        />
      </View>
    </>
  ) : (
    <PageTitle title={t('common.tabs.sites')} />
  );
  const joinButton = (
    <Button
      variant="text"
      label={t('sync.unavailable.enterCode')}
      onPress={() => navigation.navigate('JoinSite')}
    />
  );

  return (
    <Screen header={<TabHeader />} isScrollable={false}>
      <CardSectionList
        sections={sections}
        getKey={getItemKey}
        renderCard={renderCard}
        header={
          <>
            <SyncNotices />
            {header}
            {hasSites && !hasSynced && (
              <Notice icon="cloud-offline-outline" message={t('sites.download.onlyLocal')} />
            )}
            <DownloadProgressCard />
            <ReminderRequestNotice />
          </>
        }
        empty={hasSites ? <NoResultsState onClear={() => setQuery('')} /> : <NoSitesState />}
        footer={hasSites && query === '' ? joinButton : undefined}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
