import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';

export type Segment = {
  value: number;
  label: string;
  /** A second, smaller line. */
  detail?: string;
  /** The accessible name, where `label` is an abbreviation. */
  name?: string;
};

type SegmentRowProps = {
  /** The accessible name; wrap the row in `Field` for a visible one. */
  label: string;
  role: 'radio' | 'checkbox';
  segments: Segment[];
  isSelected: (value: number) => boolean;
  onPress: (value: number) => void;
};

const MAX_FONT_SCALE = 1.3;

/** Up to seven very short options that share one row. */
export function SegmentRow({ label, role, segments, isSelected, onPress }: SegmentRowProps) {
  const styles = useStyles();

  function handlePress(value: number) {
    playSelectionHaptic();
    onPress(value);
  }

  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
      {segments.map(({ value, label: segmentLabel, detail, name = segmentLabel }) => {
        const isChecked = isSelected(value);
        const color = isChecked ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={value}
            role={role}
            aria-label={name}
            aria-checked={isChecked}
            accessibilityHint={detail}
            onPress={() => handlePress(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChecked && styles.selected]}>
              <Text variant="bodyBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {segmentLabel}
              </Text>
              {detail ? (
                <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {detail}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The gaps belong to the touch targets, so that seven are 48 points wide on a 360-point screen.
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  target: { flex: 1, paddingHorizontal: spacing.xs },
  segment: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
