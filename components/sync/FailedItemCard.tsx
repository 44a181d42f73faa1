import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import type { OutboxEntry } from '@/domain/mutations';
import type { OutboxItem } from '@/domain/outboxItems';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useSite, useToday } from '@/hooks/useSnapshot';
import { retryOutboxItem } from '@/services/outboxService';

import { formatFailureReason, formatItemSubtitle, formatItemTitle } from './outboxTexts';

type FailedItemCardProps = { item: OutboxItem; failedEntry: OutboxEntry; onView: () => void };

export function FailedItemCard({ item, failedEntry, onView }: FailedItemCardProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const showError = useErrorAlert();
  const isMember = useSite(failedEntry.mutation.siteId ?? undefined) !== null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RowContent
          icon="alert"
          tone="red"
          title={formatItemTitle(t, item)}
          subtitle={formatItemSubtitle(t, item, today)}
        />
      </View>
      <Text variant="small" color="textSecondary">
        {formatFailureReason(t, failedEntry, isMember)}
      </Text>
      <View style={styles.buttons}>
        <Button variant="neutral" label={t('common.view')} onPress={onView} style={styles.button} />
        <Button
          variant="outline"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retryOutboxItem(account, item.groupId).catch(showError)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
