import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/hooks/useAsyncPress';
import { createThemedStyles } from '@/hooks/useTheme';

type PillButtonProps = {
  label: string;
  onPress: PressHandler;
  /** `add-circle` makes it the "add" pill beside a title. */
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
};

export function PillButton({
  label,
  onPress,
  icon,
  disabled,
  'aria-label': ariaLabel = label,
}: PillButtonProps) {
  const styles = useStyles();
  const { isPending, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={styles.pill}
    >
      {icon && <Icon name={icon} color="accent" />}
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
