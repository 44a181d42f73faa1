import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type PillProps = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = 'grey', icon }: PillProps) {
  const { tones } = useTheme();
  // The outer row keeps the pill at its content width in a column, and leaves its alignment to a parent row.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="captionBold" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
