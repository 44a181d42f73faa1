import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type FieldErrorProps = {
  /** A translation key or a finished text. */
  error?: string;
};

export function FieldError({ error }: FieldErrorProps) {
  const { t, i18n } = useTranslation();
  if (!error) return null;
  const message = i18n.exists(error) ? t(error as ParseKeys) : error;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color="red" />
      <Text variant="smallMedium" color="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
