import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';

// PostgreSQL stores neither U+0000 nor half a surrogate pair, and pasted text can hold both.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/gu;

export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

function cleanName(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Counts code points, as the server does. */
function countCharacters(text: string): number {
  return [...text].length;
}

const nameSchema = z
  .string()
  .overwrite(cleanName)
  .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, 'validation.nameTooLong');
const textSchema = z
  .string()
  .overwrite(cleanText)
  .refine((text) => countCharacters(text) <= MAX_TEXT_LENGTH, 'validation.textTooLong');

export const requiredNameSchema = nameSchema.min(1, 'validation.required');
export const optionalNameSchema = nameSchema.transform((name) => name || null);
export const requiredTextSchema = textSchema.min(1, 'validation.required');
export const optionalTextSchema = textSchema.transform((text) => text || null);

/** Natural sort order: "House 2" before "House 10", and "Ä" with "A". */
export const compareNames = new Intl.Collator('de', { numeric: true }).compare;
