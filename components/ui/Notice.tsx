import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type NoticeProps = {
  /** Red is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function Notice({
  tone = 'grey',
  icon = tone === 'red' ? 'alert-circle-outline' : 'information-circle-outline',
  title,
  message,
  action,
}: NoticeProps) {
  const { tones } = useTheme();
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={title ? 28 : 22} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyBold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={tone}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} color={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: sizes.cardPadding,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
