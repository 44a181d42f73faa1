import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, resolveColor, sizes, spacing, type ThemeColor } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/hooks/useAsyncPress';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

export type ButtonVariant = 'primary' | 'outline' | 'neutral' | 'danger' | 'text';

type ButtonProps = {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  iconPosition?: 'leading' | 'trailing';
  /** Also true on its own while the promise of `onPress` is pending. */
  isBusy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ThemeColor> = {
  primary: 'onPrimary',
  outline: 'accent',
  neutral: 'text',
  danger: 'white',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconPosition = 'leading',
  isBusy = false,
  disabled,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const showsSpinner = isBusy || isPending;
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={showsSpinner}
      disabled={disabled}
      onPress={() => !isBusy && handlePress()}
      style={[styles.button, styles[variant], iconPosition === 'trailing' && styles.reversed, style]}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />}
      {!showsSpinner && icon && <Icon name={icon} color={color} />}
      <Text variant="bodyBold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.primary },
  neutral: { backgroundColor: colors.fill },
  danger: { backgroundColor: tones.red.solid },
  text: { minHeight: sizes.touchTarget },
}));
