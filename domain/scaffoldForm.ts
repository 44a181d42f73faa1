import { z } from 'zod';

import type { CalendarDate } from '@/types/records';

import type { ScaffoldFields } from './overview';
import { getMaxLoad, SCAFFOLD_TYPES, WIDTH_CLASSES } from './scaffoldClasses';
import { optionalNameSchema, optionalTextSchema, requiredNameSchema } from './textInput';

const LOAD_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
const PHONE_PATTERN = /^\+?[\d\s()/.–-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

/** Reads "1,5" and "1.5" alike. Returns null for an empty `text`, and NaN for one that is not a load. */
export function parseLoad(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  return LOAD_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

function isPhoneNumber(text: string): boolean {
  return PHONE_PATTERN.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

const loadSchema = z
  .string()
  .transform(parseLoad)
  .refine((load) => load === null || load > 0, { error: 'scaffolds.editor.loadInvalid', abort: true });

export const scaffoldFormSchema = z
  .object({
    label: requiredNameSchema,
    scaffold_class: z.number().nullable().pipe(z.number('scaffolds.editor.classRequired')),
    load_kn_m2: loadSchema,
    width_class: z.enum(WIDTH_CLASSES).nullable(),
    scaffold_type: z.enum(SCAFFOLD_TYPES).nullable(),
    location_text: optionalNameSchema.transform((text) => text ?? ''),
    erected_on: z.iso.date(),
    erector: optionalNameSchema,
    erector_address: optionalNameSchema,
    erector_phone: optionalNameSchema.refine(
      (phone) => phone === null || isPhoneNumber(phone),
      'scaffolds.editor.phoneInvalid',
    ),
    usage_restrictions: optionalTextSchema,
  })
  .refine(
    ({ scaffold_class, load_kn_m2 }) => load_kn_m2 === null || load_kn_m2 <= getMaxLoad(scaffold_class),
    {
      path: ['load_kn_m2'],
      error: 'scaffolds.editor.loadTooHigh',
    },
  );

export type ScaffoldFormInput = z.input<typeof scaffoldFormSchema>;
export type ScaffoldFormOutput = z.output<typeof scaffoldFormSchema>;

export function getScaffoldFormDefaults(
  scaffold: ScaffoldFields | null,
  today: CalendarDate,
  formatLoad: (load: number) => string,
): ScaffoldFormInput {
  return {
    label: scaffold?.label ?? '',
    scaffold_class: scaffold?.scaffold_class ?? null,
    load_kn_m2: scaffold?.load_kn_m2 ? formatLoad(scaffold.load_kn_m2) : '',
    width_class: scaffold?.width_class ?? null,
    scaffold_type: scaffold?.scaffold_type ?? null,
    location_text: scaffold?.location_text ?? '',
    erected_on: scaffold?.erected_on ?? today,
    erector: scaffold?.erector ?? '',
    erector_address: scaffold?.erector_address ?? '',
    erector_phone: scaffold?.erector_phone ?? '',
    usage_restrictions: scaffold?.usage_restrictions ?? '',
  };
}
