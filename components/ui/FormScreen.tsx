import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { FieldScrollContext } from '@/contexts/FieldScrollContext';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useFieldScroll } from '@/hooks/useFieldScroll';

type FormScreenProps = {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  /** Drawn behind the scrolling content. */
  background?: ReactNode;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Leaves room under the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 56;

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  header,
  footer,
  children,
  background,
  scrollRef,
  contentStyle,
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const pageStyle = useContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;
  const { contentRef, storeViewportHeight, scrollToField } = useFieldScroll(scrollViewRef);

  const stickyFooter = footer ? (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}>
        {footer}
      </View>
    </KeyboardStickyView>
  ) : null;

  return (
    <Screen header={header} footer={stickyFooter} isScrollable={false}>
      {background}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        onLayout={storeViewportHeight}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={[pageStyle, styles.content, contentStyle]}>
          <FieldScrollContext value={scrollToField}>{children}</FieldScrollContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: spacing.lg },
});
