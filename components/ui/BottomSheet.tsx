import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { hideSheet, showSheet } from '@/stores/feedbackStore';

type SheetPanelProps = {
  title: string;
  onClose: () => void;
  /** False lets rows reach the sheet's edges. */
  isPadded?: boolean;
  children: ReactNode;
};

type BottomSheetProps = SheetPanelProps & { isVisible: boolean };

/**
 * `FeedbackHost` draws the sheet, so `children` cannot read the screen's contexts (route, `FormProvider`); pass props.
 * One sheet shows at a time, so a sheet must not contain a `SelectField`.
 */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  const id = useId();

  useLayoutEffect(() => {
    if (isVisible) showSheet(id, <SheetPanel key={id} {...panelProps} />);
    else hideSheet(id);
  });
  useEffect(() => () => hideSheet(id), [id]);

  return null;
}

function SheetPanel({ title, onClose, isPadded = true, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + sizes.touchTarget }]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.panel}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              isPadded && styles.padded,
              { paddingBottom: spacing.lg + insets.bottom },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg - sizes.cardPadding },
  padded: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
}));
