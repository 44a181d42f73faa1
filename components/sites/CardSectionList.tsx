import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useRefresh } from '@/hooks/useSyncStatus';

export type CardSection<Item> = { key: string; title?: string; data: Item[] };

type CardSectionListProps<Item> = {
  /** Sections without items are left out. */
  sections: CardSection<Item>[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  header: ReactElement;
  empty: ReactElement | null;
  footer?: ReactElement;
};

const INITIAL_CARD_COUNT = 5;

/** A virtualised page of cards with pull to refresh. */
export function CardSectionList<Item>({
  sections,
  getKey,
  renderCard,
  header,
  empty,
  footer,
}: CardSectionListProps<Item>) {
  const contentStyle = useContentStyle();
  const { isRefreshing, onRefresh } = useRefresh();
  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      renderSectionHeader={({ section: { title, data } }) =>
        title ? (
          <View style={styles.sectionHeader}>
            <SectionHeader title={title} count={data.length} isInList />
          </View>
        ) : null
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
  sectionHeader: { marginTop: -spacing.sm },
});
