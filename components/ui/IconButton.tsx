import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, type ThemeColor } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/hooks/useAsyncPress';
import { createThemedStyles } from '@/hooks/useTheme';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  /** `tint` is an accent square; `fill` and `surface` are discs. */
  variant?: 'plain' | 'tint' | 'fill' | 'surface';
  color?: ThemeColor;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tint' ? 'accent' : 'text',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  const { isPending, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  tint: { backgroundColor: tones.accent.tint, borderRadius: radius.control },
  fill: { backgroundColor: colors.fill },
  surface: { backgroundColor: colors.surface },
}));
