import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Zooms by pinch and double tap, and pans without leaving its bounds. */
export function ZoomView({ children }: { children: ReactNode }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveContent(x: number, y: number): void {
    'worklet';
    const overhang = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overhang, width * overhang));
    offsetY.set(clamp(y, -height * overhang, height * overhang));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
    scale.set(scale.get() * factor);
    // Keeps the point between the fingers in place.
    moveContent(
      offsetX.get() * factor + (focalX - width / 2) * (1 - factor),
      offsetY.get() * factor + (focalY - height / 2) * (1 - factor),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveContent(offsetX.get() + changeX, offsetY.get() + changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      offsetX.set(withTiming((x - width / 2) * (1 - targetScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - targetScale)));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
