import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { RadioMark } from '@/components/ui/RadioMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';

export type OptionCardProps = {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

export function OptionCard({
  title,
  description,
  icon,
  tone = 'accent',
  isSelected,
  onPress,
  disabled,
}: OptionCardProps) {
  const styles = useStyles();
  const { tint, text } = useTheme().tones[tone];

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.card, isSelected && [styles.selected, { borderColor: text, backgroundColor: tint }]]}
    >
      {icon && <IconDisc icon={icon} tone={tone} variant="solid" />}
      <View style={styles.texts}>
        <Text variant="bodyBold">{title}</Text>
        {description ? (
          <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'}>
            {description}
          </Text>
        ) : null}
      </View>
      <RadioMark isSelected={isSelected} tone={tone} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  // The padding shrinks as the border grows, so the content does not move.
  selected: { borderWidth: 2, padding: spacing.md - 1 },
  texts: { flex: 1 },
}));
