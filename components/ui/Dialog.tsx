import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { closeDialog, type DialogRequest } from '@/stores/feedbackStore';

type DialogProps = { request: DialogRequest };

function cancelDialog() {
  closeDialog(false);
}

/** Opened by `showConfirmation` and `showAlert`. The buttons are stacked, since German labels are long. */
export function Dialog({ request }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message, isDestructive, hasCancelButton } = request;
  const tone = request.tone ?? (isDestructive ? 'red' : 'accent');
  const icon = request.icon ?? (hasCancelButton ? 'help' : 'information');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Overlay onDismiss={cancelDialog}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <IconDisc icon={icon} tone={tone} size={64} />
            <Text role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel ?? t('common.ok')}
              onPress={() => closeDialog(true)}
            />
            {hasCancelButton && (
              <Button
                variant="neutral"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={cancelDialog}
              />
            )}
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.banner,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
  buttons: { gap: spacing.sm },
}));
