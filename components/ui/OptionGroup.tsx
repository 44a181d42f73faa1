import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { OptionCard, type OptionCardProps } from '@/components/ui/OptionCard';
import { spacing } from '@/constants/theme';

export type Option<Value> = Omit<OptionCardProps, 'isSelected' | 'onPress'> & { value: Value };

type OptionGroupProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function OptionGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionGroupProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {options.map(({ value: optionValue, ...cardProps }) => (
          <OptionCard
            key={optionValue}
            {...cardProps}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
