import { z } from 'zod';

import type { CalendarDate, DefectColor, PhotoDeclaration } from '@/types/records';

import { MAX_DEFECT_PHOTO_COUNT } from './limits';
import type { Shape } from './markup';
import { requiredTextSchema } from './textInput';

export const DEFECT_COLORS = ['green', 'yellow', 'red'] as const satisfies DefectColor[];

/** A photo in a form. The shapes are kept, so that a later edit starts from the unmarked photo again. */
export interface DraftPhoto {
  source: PhotoDeclaration;
  markup: { photo: PhotoDeclaration; shapes: Shape[] } | null;
}

const photosSchema = z.array(z.custom<DraftPhoto>());

const defectFieldsSchema = z.object({
  description: requiredTextSchema,
  color: z
    .enum(DEFECT_COLORS)
    .nullable()
    .refine((color) => color !== null, 'defects.errors.colorRequired'),
  dueOn: z.string().nullable(),
  photos: photosSchema.max(MAX_DEFECT_PHOTO_COUNT, 'defects.errors.tooManyPhotos'),
});

export type DefectValues = z.input<typeof defectFieldsSchema>;
export type ValidDefect = z.output<typeof defectFieldsSchema>;

export const EMPTY_DEFECT: DefectValues = { description: '', color: null, dueOn: null, photos: [] };

export function createDefectSchema(today: CalendarDate) {
  return defectFieldsSchema
    .refine(({ color, photos }) => color !== 'red' || photos.length > 0, {
      path: ['photos'],
      error: 'defects.errors.photoRequired',
    })
    .refine(({ color, dueOn }) => color !== 'yellow' || (dueOn !== null && dueOn >= today), {
      path: ['dueOn'],
      error: 'defects.errors.dueDateRequired',
    });
}

export const closingSchema = z.object({ remark: requiredTextSchema, photos: photosSchema });
export type ClosingValues = z.input<typeof closingSchema>;

export const EMPTY_CLOSING: ClosingValues = { remark: '', photos: [] };

export function getDefectDraftKey(scaffoldId: string, questionKey = ''): string {
  return `defect:${scaffoldId}:${questionKey}`;
}

export function getClosingDraftKey(defectId: string): string {
  return `closing:${defectId}`;
}

export function getMarkupDraftKey(photoId: string): string {
  return `markup:${photoId}`;
}

/** A marked copy becomes the evidence, and its source is kept as the original. */
export function declarePhotos(photos: DraftPhoto[]): PhotoDeclaration[] {
  return photos.flatMap<PhotoDeclaration>(({ source, markup }) =>
    markup
      ? [
          { ...markup.photo, taken_at: source.taken_at, original_photo_id: source.client_id },
          { ...source, kind: 'original' },
        ]
      : source,
  );
}

export function appendSuggestion(description: string, suggestion: string): string {
  const text = description.trim();
  if (text.includes(suggestion)) return description;
  return text === '' ? suggestion : `${text.replace(/[.,;]$/, '')}. ${suggestion}`;
}
