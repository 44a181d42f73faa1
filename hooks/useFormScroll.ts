import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Scrolls a `FormScreen` to its end, without animation under reduced motion. */
export function useFormScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function scrollToEnd(): void {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
  }

  return { scrollRef, scrollToEnd };
}
