import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScaffoldCard } from '@/components/scaffolds/ScaffoldCard';
import { CardSectionList } from '@/components/sites/CardSectionList';
import { IncompleteSiteNotice } from '@/components/sites/IncompleteSiteNotice';
import { NoResultsState } from '@/components/sites/NoResultsState';
import { SiteShortcuts } from '@/components/sites/SiteShortcuts';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { PillButton } from '@/components/ui/PillButton';
import { SearchField } from '@/components/ui/SearchField';
import type { SiteOverview } from '@/domain/overview';
import { filterScaffolds } from '@/domain/siteSearch';
import { isStanding, sortScaffolds } from '@/domain/siteSummary';
import { useIsSiteMissing } from '@/hooks/useSnapshot';

const MIN_SEARCHABLE_SCAFFOLD_COUNT = 8;

export function ScaffoldList({ siteOverview }: { siteOverview: SiteOverview }) {
  const { site, isDownloaded, scaffolds } = siteOverview;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMissing = useIsSiteMissing(isDownloaded);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedScaffolds = useMemo(() => sortScaffolds(scaffolds), [scaffolds]);
  const matches = filterScaffolds(sortedScaffolds, deferredQuery);
  const isEmpty = scaffolds.length === 0 && isDownloaded;
  const addProps = {
    label: t('scaffolds.add'),
    onPress: () => navigation.navigate('ScaffoldEditor', { siteId: site.id }),
  };

  const header = (
    <>
      {site.archived && (
        <Notice
          icon="archive-outline"
          title={t('sites.detail.archivedTitle')}
          message={t('sites.detail.archivedMessage')}
        />
      )}
      {!isDownloaded && <IncompleteSiteNotice siteOverview={siteOverview} />}
      {!isMissing && <SiteShortcuts site={site} />}
      {!isEmpty && (
        <PageTitle
          variant="title"
          title={t('sites.detail.scaffolds')}
          action={!site.archived && !isMissing && <PillButton icon="add-circle" {...addProps} />}
        />
      )}
      {scaffolds.length >= MIN_SEARCHABLE_SCAFFOLD_COUNT && (
        <SearchField label={t('sites.detail.search')} value={query} onChangeText={setQuery} />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      title={t('sites.summary.empty')}
      message={site.archived ? undefined : t('sites.detail.emptyMessage')}
    >
      {!site.archived && <Button icon="add" {...addProps} />}
    </EmptyState>
  );

  return (
    <CardSectionList
      sections={[
        { key: 'standing', data: matches.filter(isStanding) },
        {
          key: 'dismantled',
          title: t('terms.status.dismantled'),
          data: matches.filter((overview) => !isStanding(overview)),
        },
      ]}
      getKey={({ scaffold }) => scaffold.id}
      renderCard={(overview) => <ScaffoldCard overview={overview} />}
      header={header}
      empty={
        isEmpty ? emptyState : deferredQuery === '' ? null : <NoResultsState onClear={() => setQuery('')} />
      }
    />
  );
}
