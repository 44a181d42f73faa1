import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { brandColors, spacing } from '@/constants/theme';

type LoadingStateProps = { message?: string };

export function LoadingState({ message }: LoadingStateProps) {
  const { t } = useTranslation();
  const label = message ?? t('common.loading');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={brandColors.orange} />
      <Text color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
