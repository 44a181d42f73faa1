import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Scrolls a `FormScreen` to either end, without animation under reduced motion. */
export function useFormScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function scrollToTop(): void {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced }),
    );
  }

  function scrollToEnd(): void {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
  }

  return { scrollRef, scrollToTop, scrollToEnd };
}
