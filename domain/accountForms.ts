import { z } from 'zod';

import type { Role } from '@/types/records';

import { cleanText, requiredNameSchema } from './textInput';

export const ROLES = ['foreman', 'site_manager', 'qualified_person'] as const satisfies Role[];

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 10;
/** bcrypt reads no more than this. */
const MAX_PASSWORD_BYTES = 72;

// Catches typos only. The server decides which addresses it can deliver to.
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;
const CODE_PATTERN = /^[0-9A-Z]{12}$/;

const emailSchema = z
  .string()
  .overwrite((email) => cleanText(email).toLowerCase())
  .min(1, 'auth.validation.emailRequired')
  .max(MAX_EMAIL_LENGTH, { error: 'validation.too_long', abort: true })
  .regex(EMAIL_PATTERN, 'auth.validation.emailInvalid');

const newPasswordSchema = z
  .string()
  .refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, 'auth.validation.passwordTooShort')
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'auth.validation.passwordTooLong',
  );

const roleSchema = z.enum(ROLES, 'auth.validation.roleRequired');

export const profileFormSchema = z.object({
  name: requiredNameSchema,
  company: requiredNameSchema,
  role: roleSchema,
});

export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'auth.validation.passwordRequired'),
});

export const registerFormSchema = profileFormSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.toUpperCase().replace(/[\s\u2010-\u2015-]/g, ''))
    .regex(CODE_PATTERN, 'auth.validation.codeInvalid'),
});

/** Only the server knows whether this session needs `current_password`. */
export const passwordFormSchema = z.object({
  current_password: z.string().optional(),
  new_password: newPasswordSchema,
});

export const invitationFormSchema = z.object({ email: emailSchema, role: roleSchema });

export type ProfileForm = z.output<typeof profileFormSchema>;
export type PasswordForm = z.output<typeof passwordFormSchema>;
