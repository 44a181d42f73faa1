import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `button` is a suggestion that has no selected state. */
  role?: 'button' | 'radio';
  isSelected?: boolean;
};

export function Chip({ label, onPress, role = 'button', isSelected = false }: ChipProps) {
  const styles = useStyles();
  const isSuggestion = role === 'button';
  const isAccented = isSuggestion || isSelected;

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSuggestion ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isAccented && styles.accented, isSelected && styles.selected]}>
        <Text variant="captionBold" color={isAccented ? 'accent' : 'grey'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: tones.grey.tint,
    borderRadius: radius.banner,
    backgroundColor: tones.grey.tint,
  },
  accented: { borderColor: tones.accent.tint, backgroundColor: tones.accent.tint },
  selected: { borderColor: colors.primary },
}));
