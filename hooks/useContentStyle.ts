import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** Returns the page margins for the `contentContainerStyle` of a scroll view or list, clear of the home bar. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.lg + insets.bottom };
}
