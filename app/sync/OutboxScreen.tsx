import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { ClockNotice } from '@/components/sync/ClockNotice';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { FailedItemCard } from '@/components/sync/FailedItemCard';
import { OutboxItemSheet } from '@/components/sync/OutboxItemSheet';
import { WaitingItemRow } from '@/components/sync/WaitingItemRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { groupOutboxEntries } from '@/domain/outboxItems';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useRefresh } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/types/navigation';
import { formatRelativeDateTime } from '@/utils/formatDate';

export function OutboxScreen({ navigation }: ScreenProps<'Outbox'>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { outbox, lastSyncedAt, today } = useSnapshot((snapshot) => snapshot);
  const { isRefreshing, onRefresh } = useRefresh();
  const [openGroupId, setOpenGroupId] = useState<string | null>(null);

  const items = groupOutboxEntries(outbox).reverse();
  const openItem = items.find((item) => item.groupId === openGroupId);
  const sections = [
    { title: t('sync.failedSection'), data: items.filter((item) => item.failedEntry) },
    { title: t('sync.waitingSection'), data: items.filter((item) => !item.failedEntry) },
  ].filter((section) => section.data.length > 0);
  const subtitle = lastSyncedAt
    ? t('sync.lastSynced', { time: formatRelativeDateTime(t, lastSyncedAt, today) })
    : t('sync.neverSynced');

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t(items.length > 0 ? 'sync.title' : 'sync.idleTitle')}
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Footer
          primary={
            <Button
              variant="outline"
              icon="sync"
              label={t('sync.sendNow')}
              isBusy={isRefreshing}
              onPress={onRefresh}
            />
          }
        />
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={(item) => item.groupId}
        contentContainerStyle={contentStyle}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <View style={styles.notices}>
            <ConnectionNotice />
            <ClockNotice />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="allDone"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader isInList title={section.title} count={section.data.length} />
        )}
        renderItem={({ item, index, section }) =>
          item.failedEntry ? (
            <FailedItemCard
              item={item}
              failedEntry={item.failedEntry}
              onView={() => setOpenGroupId(item.groupId)}
            />
          ) : (
            <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
              <WaitingItemRow item={item} onPress={() => setOpenGroupId(item.groupId)} />
            </ListGroupItem>
          )
        }
      />
      {openItem && <OutboxItemSheet item={openItem} onClose={() => setOpenGroupId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.md } });
