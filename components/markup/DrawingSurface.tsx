import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import {
  clampPoint,
  extendShape,
  getStrokeWidth,
  hasVisibleSize,
  type Shape,
  type Size,
} from '@/domain/markup';

import { ShapeLayer } from './ShapeLayer';

type DrawingSurfaceProps = {
  photoSize: Size;
  /** Points on the screen per pixel of the photo. */
  scale: number;
  brush: Pick<Shape, 'tool' | 'color'>;
  onDraw: (shape: Shape) => void;
};

/** Takes the touches, and shows the shape until the finger lifts. */
export function DrawingSurface({ photoSize, scale, brush, onDraw }: DrawingSurfaceProps) {
  const { t } = useTranslation();
  const [visibleShapes, setVisibleShapes] = useState<Shape[]>([]);
  // Touch events can arrive faster than renders.
  const stroke = useRef<{ shape: Shape; originX: number; originY: number }>(null);

  function startShape({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent): void {
    const point = clampPoint({ x: locationX / scale, y: locationY / scale }, photoSize);
    stroke.current = {
      shape: { ...brush, points: [point] },
      originX: pageX - locationX,
      originY: pageY - locationY,
    };
  }

  // On Android `locationX` refers to another view once the finger leaves this one, so page coordinates are used.
  function continueShape({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!stroke.current) return;
    const { shape, originX, originY } = stroke.current;
    const point = clampPoint({ x: (pageX - originX) / scale, y: (pageY - originY) / scale }, photoSize);
    stroke.current.shape = extendShape(shape, point);
    setVisibleShapes([stroke.current.shape]);
  }

  function finishShape(): void {
    const shape = stroke.current?.shape;
    if (shape && hasVisibleSize(shape, getStrokeWidth(photoSize))) onDraw(shape);
    stroke.current = null;
    setVisibleShapes([]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('markup.surface')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startShape}
      onResponderMove={continueShape}
      onResponderRelease={finishShape}
      onResponderTerminate={finishShape}
      style={styles.surface}
    >
      <ShapeLayer shapes={visibleShapes} photoSize={photoSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});
