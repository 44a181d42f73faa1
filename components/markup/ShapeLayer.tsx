import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { markupColors } from '@/constants/theme';
import { buildShapePath, getStrokeWidth, type Shape, type Size } from '@/domain/markup';

type ShapeLayerProps = { shapes: Shape[]; photoSize: Size };

export const ShapeLayer = memo(function ShapeLayer({ shapes, photoSize }: ShapeLayerProps) {
  const strokeWidth = getStrokeWidth(photoSize);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
      style={StyleSheet.absoluteFill}
    >
      {shapes.map((shape, index) => (
        <Path
          key={index}
          d={buildShapePath(shape, strokeWidth)}
          fill="none"
          stroke={markupColors[shape.color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
