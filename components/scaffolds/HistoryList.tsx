import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListGroup, ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import type { ScaffoldFields } from '@/domain/overview';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useScaffoldHistory } from '@/hooks/useScaffoldHistory';
import { useRefresh } from '@/hooks/useSyncStatus';

import { HistoryRow } from './HistoryRow';

type HistoryListProps = {
  scaffold: ScaffoldFields;
  /** An incomplete history could show a release without the block that followed it. */
  isDownloaded: boolean;
  /** The part of the page above the history, which scrolls with it. */
  children: ReactNode;
};

const INITIAL_ROW_COUNT = 3;

export function HistoryList({ scaffold, isDownloaded, children }: HistoryListProps) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { isRefreshing, onRefresh } = useRefresh();
  const { phase, entries, loadMore, retry } = useScaffoldHistory(scaffold);

  const emptyStates = {
    loading: <LoadingState />,
    failed: <RetryNotice message={t('scaffolds.history.failed')} onRetry={retry} />,
    loaded: (
      <ListGroup>
        <ListRow
          icon="time-outline"
          tone="grey"
          titleColor="textSecondary"
          title={t('scaffolds.history.empty')}
        />
      </ListGroup>
    ),
  };

  return (
    <FlatList
      data={isDownloaded ? entries : []}
      keyExtractor={({ kind, record }) => `${kind}:${record.id}`}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <HistoryRow entry={item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{children}</View>
          <SectionHeader title={t('scaffolds.history.title')} isInList />
        </>
      }
      ListEmptyComponent={emptyStates[isDownloaded ? phase : 'loading']}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
