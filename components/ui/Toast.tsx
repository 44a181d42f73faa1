import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { hideToast, type ToastRequest } from '@/stores/feedbackStore';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

type ToastProps = { request: ToastRequest };

const KINDS = {
  success: { icon: 'checkmark', tone: 'green', durationMs: 3500 },
  block: { icon: 'hand-left', tone: 'red', durationMs: 7000 },
  info: { icon: 'information', tone: 'grey', durationMs: 5000 },
  error: { icon: 'alert', tone: 'red', durationMs: 7000 },
} as const;

/** Clears the tab bar, and a footer whose button has two lines of enlarged text. */
const FOOTER_CLEARANCE = 100;

export function Toast({ request }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { icon, tone, durationMs } = KINDS[request.kind];

  useEffect(() => {
    if (request.kind === 'success') playSuccessHaptic();
    if (request.kind === 'error' || request.kind === 'block') playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(request.message);
    const timeoutId = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [request, durationMs]);

  return (
    <View style={[styles.container, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View accessible role="status" style={styles.toast}>
          <IconDisc icon={icon} tone={tone} variant="solid" size={28} />
          <Text variant="smallMedium" color="surface" style={styles.message}>
            {request.message}
          </Text>
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    // The inverse of a card, so that it stands out over one in both themes.
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
