import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type ActionTileProps = { icon: IconName; label: string; onPress: () => void };

export function ActionTileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <IconDisc icon={icon} size={44} />
      <Text variant="captionBold" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.xs, paddingVertical: spacing.md },
});
