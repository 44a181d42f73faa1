import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export function CodeField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>) {
  return (
    <FormTextField
      placeholder="XXXX-XXXX-XXXX"
      icon="key-outline"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
