import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

type DarkScreenProps = {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

/** The frame of the photo viewer and the markup, dark in both themes. */
export function DarkScreen({ title, subtitle, trailing, footer, children }: DarkScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="white"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" color="white" align="center" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="white" align="center" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {children}
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  titles: { flex: 1 },
  trailing: { width: sizes.touchTarget },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
