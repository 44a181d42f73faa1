import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, which then must not contain another control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, 'aria-label': ariaLabel, style }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable aria-label={ariaLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
