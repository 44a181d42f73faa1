import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Shows the back arrow. Without `onBack` and `onClose`, the logo takes its place. */
  onBack?: () => void;
  /** Shows the cross of a form. */
  onClose?: () => void;
  /** The sync badge and icon buttons. */
  trailing?: ReactNode;
  progress?: { value: number; total: number };
};

/** Keeps a word of 18 letters whole between the back arrow and two trailing buttons at 360 points. */
const MAX_FONT_SCALE = 1.15;
/** The labels of a site's scaffolds often differ only in their last word. */
const MAX_TITLE_LINE_COUNT = 3;

export function Header({ title, subtitle, onBack, onClose, trailing, progress }: HeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [trailingWidth, setTrailingWidth] = useState<number>(sizes.touchTarget);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <LeadingSlot onBack={onBack} onClose={onClose} />
        <View style={[styles.spacer, { width: trailingWidth - sizes.touchTarget }]} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={MAX_TITLE_LINE_COUNT}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View
          style={styles.trailing}
          onLayout={({ nativeEvent }) =>
            setTrailingWidth(Math.max(sizes.touchTarget, nativeEvent.layout.width))
          }
        >
          {trailing}
        </View>
      </View>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar {...progress} label={title} />
        </View>
      )}
    </View>
  );
}

function LeadingSlot({ onBack, onClose }: Pick<HeaderProps, 'onBack' | 'onClose'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (onClose) return <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
  if (onBack) return <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />;
  return (
    <View style={styles.logo}>
      <Logo />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 2, borderBottomColor: colors.primary, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  logo: { width: sizes.touchTarget, alignItems: 'flex-end' },
  // Balances the trailing slot so that the title is centred, and collapses before a long title wraps.
  spacer: { flexShrink: 10000 },
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
  },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, marginTop: -spacing.xs },
}));
