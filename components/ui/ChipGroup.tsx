import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';

type ChipRowProps = { children: ReactNode; label: string; role?: 'group' | 'radiogroup' };

type ChipGroupProps<Value> = {
  /** The accessible name; wrap the group in `Field` for a visible one. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** A row of chips that wraps onto further lines. */
export function ChipRow({ children, label, role = 'group' }: ChipRowProps) {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

/** A single choice among a few short options. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
