import { utf8ToBytes } from '@noble/hashes/utils';
import { z } from 'zod';

import type { Schemas } from '@/types/records';

import { name, role, uuid } from './fieldSchemas';

const MAX_PASSWORD_BYTES = 72;

const language = z.enum(['de', 'en']);
const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
const code = z
  .string()
  .max(64)
  .transform((typed) => typed.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'));
const password = z
  .string()
  .min(10)
  .check(({ value, issues }) => {
    if (utf8ToBytes(value).length <= MAX_PASSWORD_BYTES) return;
    issues.push({ code: 'too_big', origin: 'string', maximum: MAX_PASSWORD_BYTES, input: value });
  });
const newProfile = z.strictObject({ name, company: name, role, language: language.optional() });

export const registerSchema: z.ZodType<Schemas['RegisterRequest']> = newProfile.extend({ email, password });

export const loginSchema: z.ZodType<Schemas['LoginRequest']> = z.strictObject({
  email,
  password: z.string(),
});

export const signInCodeSchema: z.ZodType<Schemas['SignInCodeRequest']> = z.strictObject({
  email,
  language: language.optional(),
});

export const verifySchema: z.ZodType<Schemas['VerifyRequest']> = z.strictObject({
  code,
  profile: newProfile.optional(),
});

export const emailVerificationSchema: z.ZodType<Schemas['EmailVerification']> = z.strictObject({ code });

export const profileEditSchema: z.ZodType<Schemas['ProfileEdit']> = newProfile
  .extend({
    notify_weekly: z.boolean(),
    notify_before_expiry: z.boolean(),
    notify_lead_days: z.int().min(1).max(7),
    notify_due: z.boolean(),
    notify_overdue: z.boolean(),
    notify_block_mail: z.boolean(),
  })
  .partial()
  .extend({ client_id: uuid });

export const passwordChangeSchema: z.ZodType<Schemas['PasswordChange']> = z.strictObject({
  current_password: z.string().optional(),
  new_password: password,
});

export const invitationSchema: z.ZodType<Schemas['NewInvitation']> = z.strictObject({ email, role });

export const acceptanceSchema: z.ZodType<Schemas['InvitationAcceptance']> = z.strictObject({ code });

export const roleChangeSchema: z.ZodType<Schemas['RoleChange']> = z.strictObject({ role });

export const transferSchema: z.ZodType<Schemas['OwnershipTransfer']> = z.strictObject({ user_id: uuid });
