import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { brandColors, spacing } from '@/constants/theme';

const FRAME_SIZE = 240;
const CORNERS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

/** Lies over the camera's picture: a frame to aim with, and `children` at the bottom. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingBottom: spacing.lg + insets.bottom }]}>
      <View aria-hidden style={styles.frame}>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100" fill="none">
          <Path d={CORNERS} stroke={brandColors.orange} strokeWidth={2.2} strokeLinecap="round" />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: spacing.lg, pointerEvents: 'none' },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
