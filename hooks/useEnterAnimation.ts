import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MS = 180;

/** Returns a value that runs from 0 to 1 after mounting, and jumps to 1 under reduced motion. */
export function useEnterAnimation(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
  }, [progress]);

  return progress;
}
