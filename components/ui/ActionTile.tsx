import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type ActionTileProps = { icon: IconName; label: string; onPress: () => void };

/** Grows with the text size, so that tiles wrap before a long word breaks. */
const MIN_TILE_WIDTH = 78;

export function ActionTileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconDisc icon={icon} size={44} />
      <Text variant="captionBold" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingVertical: spacing.md,
  },
});
