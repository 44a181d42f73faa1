import type { TextFieldProps } from '@/components/ui/TextField';

export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const CODE_INPUT_PROPS = {
  icon: 'key-outline',
  placeholder: 'XXXX-XXXX-XXXX',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  returnKeyType: 'go',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
  icon: 'lock-closed-outline',
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: 'minlength: 10; maxlength: 72;',
} satisfies Partial<TextFieldProps>;
