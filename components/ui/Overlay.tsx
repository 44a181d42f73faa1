import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Animated, BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import { useEnterAnimation } from '@/hooks/useEnterAnimation';
import { useTheme } from '@/hooks/useTheme';

type OverlayProps = { onDismiss: () => void; children: ReactNode };

const ENTER_DISTANCE = 32;

/** The scrim under a sheet or dialog. A tap on it, Android's back button and VoiceOver's escape dismiss it. */
export function Overlay({ onDismiss, children }: OverlayProps) {
  const { colors } = useTheme();
  const progress = useEnterAnimation();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTER_DISTANCE, 0] });

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The latest listener gets the press, so subscribing again would put a sheet ahead of the dialog above it.
  const dismissOverlay = useEffectEvent(onDismiss);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.overlay} onAccessibilityEscape={onDismiss}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: progress }]}
      >
        <Pressable tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View style={[styles.content, { transform: [{ translateY }] }]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
