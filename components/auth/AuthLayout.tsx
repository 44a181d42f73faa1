import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScreen } from '@/components/ui/FormScreen';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

type AuthLayoutProps = {
  title: string;
  subtitle: string;
  /** Replaces the logo. */
  icon?: IconName;
  onBack?: () => void;
  /** Shown above the card. */
  notices?: ReactNode;
  /** Shown below the card. */
  footnote?: ReactNode;
  /** Holds the main button of a form that is longer than the screen. */
  footer?: ReactNode;
  children: ReactNode;
};

const EMBLEM_SIZE = 76;

/** The floating card of every screen that comes before the tabs. */
export function AuthLayout({
  title,
  subtitle,
  icon,
  onBack,
  notices,
  footnote,
  footer,
  children,
}: AuthLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // The content scrolls below the status bar, while the circles reach behind it.
  const statusBarSpacer = <View style={{ height: insets.top }} />;
  const background = (
    <View style={[styles.background, { top: -insets.top }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
    </View>
  );
  return (
    <FormScreen
      background={background}
      header={statusBarSpacer}
      footer={footer}
      contentStyle={styles.content}
    >
      {onBack && (
        <View style={styles.backButton}>
          <IconButton variant="surface" icon="chevron-back" label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <View style={styles.titles}>
        {icon ? <IconDisc icon={icon} variant="solid" size={EMBLEM_SIZE} /> : <Logo size={EMBLEM_SIZE} />}
        <Text role="heading" variant={icon ? 'pageTitle' : 'display'} align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
      {notices}
      <View style={styles.card}>{children}</View>
      {footnote}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.decoration },
  topCircle: { top: -90, left: -100, width: 280, height: 280 },
  bottomCircle: { right: -80, bottom: -80, width: 220, height: 220 },
  content: { justifyContent: 'center' },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.lg, zIndex: 1 },
  titles: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.sm },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
  subtitle: { alignSelf: 'stretch' },
  card: {
    gap: spacing.lg,
    padding: 20,
    borderRadius: radius.banner,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
