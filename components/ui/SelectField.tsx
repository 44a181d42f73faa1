import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { PickerButton } from '@/components/ui/PickerButton';
import { SelectSheet, type SelectOption } from '@/components/ui/SelectSheet';

type SelectFieldProps<Value> = FieldProps & {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: IconName;
};

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  placeholder,
  icon,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        icon={icon}
        isOpen={isOpen}
        isInvalid={!!fieldProps.error}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
