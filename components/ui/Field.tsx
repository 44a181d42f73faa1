import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export type FieldProps = {
  label: string;
  /** Secondary text opposite the label, such as "1 of 6". */
  labelDetail?: string;
  hint?: string;
  /** A translation key, as the validation schemas give it, or a finished text. It replaces the hint. */
  error?: string;
};

/** Puts a label above a control, and its hint or error below. */
export function Field({ label, labelDetail, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {labelDetail ? (
          <Text variant="caption" color="textSecondary">
            {labelDetail}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
