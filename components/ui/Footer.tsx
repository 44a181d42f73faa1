import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

type FooterProps = {
  primary: ReactNode;
  /** Takes a third of the width, left of `primary`. */
  secondary?: ReactNode;
  /** Shares the width by the length of the labels, for two actions of equal rank. */
  isSplitByLabel?: boolean;
};

export function Footer({ primary, secondary, isSplitByLabel = false }: FooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
      {secondary ? (
        <View style={isSplitByLabel ? styles.labelSized : styles.secondary}>{secondary}</View>
      ) : null}
      <View style={isSplitByLabel ? styles.labelSized : styles.main}>{primary}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A minimum instead of a share, so that "Abbrechen" is not broken mid-word at large text sizes.
  secondary: { minWidth: '32%', maxWidth: '50%' },
  main: { flex: 1 },
  labelSized: { flexGrow: 1, flexShrink: 1 },
}));
