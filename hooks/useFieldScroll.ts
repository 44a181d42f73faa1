import { type RefObject, useCallback, useRef } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

/** Gives `FormScreen` its value of `FieldScrollContext`. */
export function useFieldScroll(scrollRef: RefObject<KeyboardAwareScrollViewRef | null>) {
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  function storeViewportHeight({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
  }

  const scrollToField = useCallback(
    async (field: View) => {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_x, top, _width, height) => {
        const labelOffset = top - spacing.lg;
        // A field that is taller than the viewport shows its end, where the error is.
        const errorOffset = top + height + spacing.lg - viewportHeight.current;
        scrollRef.current?.scrollTo({ y: Math.max(labelOffset, errorOffset), animated: !isMotionReduced });
      });
    },
    [scrollRef],
  );

  return { contentRef, storeViewportHeight, scrollToField };
}
