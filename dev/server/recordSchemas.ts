import { z } from 'zod';

import { DEFECT_COLORS } from '@/domain/defectForm';
import {
  MAX_DAILY_QUESTION_COUNT,
  MAX_NAME_LENGTH,
  MAX_SCAFFOLD_COUNT,
  MIN_DAILY_QUESTION_COUNT,
} from '@/domain/limits';
import { INSPECTION_REASONS } from '@/domain/qualifiedInspection';
import { SCAFFOLD_TYPES, WIDTH_CLASSES } from '@/domain/scaffoldClasses';
import { FEDERAL_STATES } from '@/domain/siteForm';
import type { Schemas } from '@/types/records';

import {
  calendarDate,
  createTextSchema,
  instant,
  name,
  optionalName,
  optionalText,
  text,
  uuid,
} from './fieldSchemas';

function hasUniqueKeys(items: { key: string }[]): boolean {
  return new Set(items.map((item) => item.key)).size === items.length;
}

const questionKey = z.string().min(1).max(64);
const coordinates = {
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
};

const siteFields = z.strictObject({
  name,
  address: optionalName,
  ...coordinates,
  working_weekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .refine((weekdays) => new Set(weekdays).size === weekdays.length)
    .optional(),
  federal_state: z.enum(FEDERAL_STATES).nullish(),
});

export const newSiteSchema: z.ZodType<Schemas['NewSite']> = siteFields.extend({ client_id: uuid });

export const siteEditSchema: z.ZodType<Schemas['SiteEdit']> = siteFields.partial().extend({
  client_id: uuid,
  edited_on: calendarDate.optional(),
  archived: z.boolean().optional(),
  daily_template: z
    .array(z.object({ key: questionKey, text: createTextSchema(MAX_NAME_LENGTH).nullable() }))
    .min(MIN_DAILY_QUESTION_COUNT)
    .max(MAX_DAILY_QUESTION_COUNT)
    .refine(hasUniqueKeys)
    .nullish(),
});

const configuration = z.object({
  scaffold_class: z.int().min(1).max(6),
  load_kn_m2: z.number().positive().max(6).nullable(),
  width_class: z.enum(WIDTH_CLASSES).nullable(),
});

const scaffoldFields = z.strictObject({
  ...configuration.partial({ load_kn_m2: true, width_class: true }).shape,
  label: name,
  scaffold_type: z.enum(SCAFFOLD_TYPES).nullish(),
  location_text: createTextSchema(MAX_NAME_LENGTH).optional(),
  erector: optionalName,
  erector_address: optionalName,
  erector_phone: optionalName,
  usage_restrictions: optionalText,
  erected_on: calendarDate,
});

export const newScaffoldSchema: z.ZodType<Schemas['NewScaffold']> = scaffoldFields.extend({
  client_id: uuid,
  site_id: uuid,
});

export const scaffoldEditSchema: z.ZodType<Schemas['ScaffoldEdit']> = scaffoldFields
  .partial()
  .extend({ client_id: uuid, edited_on: calendarDate.optional() });

export const dismantlingSchema: z.ZodType<Schemas['Dismantling']> = z.strictObject({
  client_id: uuid,
  dismantled_on: calendarDate,
});

const answer = z.object({
  key: questionKey,
  text: name,
  value: z.enum(['yes', 'no', 'na']),
  defect_id: uuid.optional(),
  event_id: uuid.optional(),
});

export const newInspectionSchema: z.ZodType<Schemas['NewInspection']> = z.strictObject({
  client_id: uuid,
  scaffold_id: uuid,
  kind: z.enum(['daily', 'qualified']),
  performed_at: instant,
  performed_on: calendarDate,
  scaffold_label: name,
  configuration,
  answers: z.array(answer).min(1).max(100).refine(hasUniqueKeys),
  result: z.enum(['ok', 'defects', 'released', 'conditional', 'not_released']),
  reason: z.enum(INSPECTION_REASONS).nullish(),
  next_deadline: calendarDate.nullish(),
  remarks: optionalText,
  signature_name: optionalName,
  ...coordinates,
  acknowledged_block_ids: z.array(uuid).optional(),
  previous_inspection_id: uuid.optional(),
});

const photoDeclaration = z.strictObject({
  client_id: uuid,
  kind: z.enum(['evidence', 'original', 'proof']),
  taken_at: instant,
  original_photo_id: uuid.optional(),
});

export const newDefectSchema: z.ZodType<Schemas['NewDefect']> = z.strictObject({
  client_id: uuid,
  scaffold_id: uuid,
  inspection_id: uuid.nullish(),
  description: text,
  color: z.enum(DEFECT_COLORS),
  due_on: calendarDate.nullish(),
  created_at: instant,
  photos: z.array(photoDeclaration).max(12),
});

export const defectClosingSchema: z.ZodType<Schemas['DefectClosing']> = z.strictObject({
  client_id: uuid,
  closed_remark: text,
  closed_at: instant,
  proof_photo: photoDeclaration.optional(),
});

export const eventReportSchema: z.ZodType<Schemas['EventReport']> = z.strictObject({
  client_id: uuid,
  site_id: uuid,
  kind: z.enum(['storm', 'accident', 'modification', 'extended_idle_period', 'manual_block', 'unused_today']),
  note: optionalText,
  occurred_on: calendarDate,
  reported_at: instant,
  targets: z
    .array(z.strictObject({ client_id: uuid, scaffold_id: uuid }))
    .min(1)
    .max(MAX_SCAFFOLD_COUNT),
});

/** React Native's `FormData` holds a file as `{ uri }`, all others as a `Blob`. */
export const photoUploadSchema = z.strictObject({
  client_id: uuid,
  defect_id: uuid,
  file: z.union([z.object({ uri: z.string() }), z.instanceof(Blob)]),
});
