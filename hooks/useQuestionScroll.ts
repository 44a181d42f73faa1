import { type RefObject, useMemo, useRef } from 'react';
import { AccessibilityInfo, type ScrollView, useWindowDimensions, type View } from 'react-native';

/** Keeps the previous answer visible, and the next buttons within reach of the thumb. */
const TOP_OFFSET_PER_WINDOW_HEIGHT = 0.3;

export interface QuestionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  registerRow(questionKey: string, row: View | null): void;
  scrollToQuestion(questionKey: string): Promise<void>;
}

export function useQuestionScroll(): QuestionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rows = useRef(new Map<string, View | null>());
  const topOffset = useWindowDimensions().height * TOP_OFFSET_PER_WINDOW_HEIGHT;

  return useMemo(
    () => ({
      scrollViewRef,
      contentRef,
      registerRow: (questionKey, row) => void rows.current.set(questionKey, row),
      async scrollToQuestion(questionKey) {
        const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
        if (!contentRef.current) return;
        rows.current.get(questionKey)?.measureLayout(contentRef.current, (_x, y) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - topOffset), animated: !isMotionReduced });
        });
      },
    }),
    [topOffset],
  );
}
