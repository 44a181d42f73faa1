import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      hint={t('auth.fields.passwordHint')}
      icon="lock-closed-outline"
      isPassword
      autoComplete="new-password"
      passwordRules="minlength: 10; maxlength: 72;"
      returnKeyType="go"
      {...props}
    />
  );
}
