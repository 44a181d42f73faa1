import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { FieldScrollContext } from '@/contexts/FieldScrollContext';

export type FieldProps = {
  label: string;
  /** Secondary text opposite the label, such as "1 of 6". */
  labelDetail?: string;
  hint?: string;
  /** A translation key, as the validation schemas give it, or a finished text. It replaces the hint. */
  error?: string;
  /** Takes react-hook-form's `field.ref` for a control that is no text input. Focusing it scrolls to the field. */
  focusRef?: Ref<{ focus(): void }>;
};

/** What a control needs to be bound to one field of a form. */
export type FieldBinding<Value> = Pick<FieldProps, 'error' | 'focusRef'> & {
  value: Value;
  onChange: (value: Value) => void;
};

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  labelDetail,
  hint,
  error,
  focusRef,
  children,
}: FieldProps & { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(FieldScrollContext);
  useImperativeHandle(focusRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) void scrollToField?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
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
