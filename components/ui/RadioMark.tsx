import { View } from 'react-native';

import { radius, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

type RadioMarkProps = { isSelected: boolean; tone?: Tone };

export function RadioMark({ isSelected, tone = 'accent' }: RadioMarkProps) {
  const styles = useStyles();
  const { text } = useTheme().tones[tone];
  return <View style={[styles.mark, isSelected && [styles.selected, { borderColor: text }]]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radius.round,
  },
  selected: { borderWidth: 7, backgroundColor: colors.surface },
}));
