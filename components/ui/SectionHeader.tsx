import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { joinDetails } from '@/utils/formatText';

type SectionHeaderProps = {
  title: string;
  count?: number;
  action?: { label: string; onPress: () => void };
  /** Adds the vertical spacing that a `Screen` gives its children, for use inside a FlatList or SectionList. */
  isInList?: boolean;
};

export function SectionHeader({ title, count, action, isInList = false }: SectionHeaderProps) {
  return (
    <View style={[styles.header, !isInList && styles.overlapsGap]}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {joinDetails(title, count?.toString())}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  // The action's touch target reaches into the gaps above and below.
  overlapsGap: { marginVertical: -spacing.md },
  title: { flex: 1, paddingTop: spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
});
