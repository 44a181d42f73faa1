import { z } from 'zod';

import type { FederalState, Site } from '@/types/records';

import { DEFAULT_WORKING_WEEKDAYS } from './recordBuilders';
import { optionalNameSchema, requiredNameSchema } from './textInput';

export const FEDERAL_STATES = [
  'BW',
  'BY',
  'BE',
  'BB',
  'HB',
  'HH',
  'HE',
  'MV',
  'NI',
  'NW',
  'RP',
  'SL',
  'SN',
  'ST',
  'SH',
  'TH',
] as const satisfies FederalState[];

export const siteFormSchema = z
  .object({
    name: requiredNameSchema,
    address: optionalNameSchema,
    coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    working_weekdays: z.array(z.number()).min(1, 'sites.editor.weekdayRequired'),
    federal_state: z.enum(FEDERAL_STATES).nullable(),
  })
  .transform(({ coordinates, ...fields }) => ({
    ...fields,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
  }));

export type SiteFormInput = z.input<typeof siteFormSchema>;
export type SiteFormOutput = z.output<typeof siteFormSchema>;

export function getSiteFormDefaults(site: Site | null): SiteFormInput {
  const { lat = null, lng = null } = site ?? {};
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    coordinates: lat === null || lng === null ? null : { lat, lng },
    working_weekdays: site?.working_weekdays ?? DEFAULT_WORKING_WEEKDAYS,
    federal_state: site?.federal_state ?? null,
  };
}
