import { Image } from 'expo-image';
import { type ComponentProps, type Ref, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { getFitScale, type Shape, type Size } from '@/domain/markup';

import { DrawingSurface } from './DrawingSurface';
import { ShapeLayer } from './ShapeLayer';

type MarkupCanvasProps = Pick<ComponentProps<typeof DrawingSurface>, 'photoSize' | 'brush' | 'onDraw'> & {
  uri: string;
  shapes: Shape[];
  /** The view that holds the photo and its shapes. */
  captureRef: Ref<View>;
};

/** The captured view has one device pixel per pixel of the photo, and only its parent is scaled to fit the screen. */
export function MarkupCanvas({ uri, photoSize, shapes, captureRef, ...surfaceProps }: MarkupCanvasProps) {
  const [area, setArea] = useState<Size | null>(null);
  const pixelRatio = PixelRatio.get();
  const captureSize = { width: photoSize.width / pixelRatio, height: photoSize.height / pixelRatio };
  const scale = area ? getFitScale(photoSize, area) : 0;
  return (
    <View
      testID="markup-area"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={styles.area}
    >
      {scale > 0 && (
        <View style={{ width: photoSize.width * scale, height: photoSize.height * scale }}>
          <View
            aria-hidden
            style={[styles.scaled, captureSize, { transform: [{ scale: scale * pixelRatio }] }]}
          >
            <View ref={captureRef} collapsable={false} style={captureSize}>
              <Image
                source={uri}
                accessibilityLabel=""
                cachePolicy="memory"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
              <ShapeLayer shapes={shapes} photoSize={photoSize} />
            </View>
          </View>
          <DrawingSurface {...surfaceProps} photoSize={photoSize} scale={scale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  scaled: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left', pointerEvents: 'none' },
});
