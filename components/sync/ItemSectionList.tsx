import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';

import type { ItemSection } from './outboxItemContent';

export function ItemSectionList({ section }: { section: ItemSection }) {
  return (
    <>
      <SectionHeader title={section.title} />
      <ListGroup>
        {section.fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text variant="small" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Text variant="smallMedium" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: sizes.cardPadding },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
