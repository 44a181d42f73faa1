import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

type ScreenProps = {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  /** False gives a body without margins, for a list that scrolls itself; see `useContentStyle`. */
  isScrollable?: boolean;
  /** Turns on pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  header,
  footer,
  children,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  scrollRef,
  contentStyle,
}: ScreenProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const pageStyle = useContentStyle();

  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          // Lets a hardware keyboard scroll a page that holds no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[pageStyle, styles.content, contentStyle]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.primary}
                colors={[colors.primary]}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md },
}));
