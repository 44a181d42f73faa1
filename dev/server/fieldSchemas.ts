import { z } from 'zod';

import { ROLES } from '@/domain/accountForms';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';

/** Trims, refuses U+0000, and counts code points where zod's `max` would count UTF-16 units. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((value) => !value.includes('\0'))
    .check(({ value, issues }) => {
      if (Array.from(value).length <= maxLength) return;
      issues.push({ code: 'too_big', origin: 'string', maximum: maxLength, input: value });
    });
}

export const uuid = z.guid();
export const calendarDate = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const role = z.enum(ROLES);
export const name = createTextSchema(MAX_NAME_LENGTH).min(1);
export const text = createTextSchema(MAX_TEXT_LENGTH).min(1);
export const optionalName = createTextSchema(MAX_NAME_LENGTH).nullish();
export const optionalText = createTextSchema(MAX_TEXT_LENGTH).nullish();
