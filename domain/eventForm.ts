import { z } from 'zod';

import type { EventKind } from '@/types/records';

import { optionalTextSchema } from './textInput';

export const BLOCKING_EVENT_KINDS = [
  'storm',
  'accident',
  'modification',
  'extended_idle_period',
  'manual_block',
] as const satisfies EventKind[];

export const eventFormSchema = z
  .object({
    kind: z.enum(BLOCKING_EVENT_KINDS).nullable().pipe(z.enum(BLOCKING_EVENT_KINDS, 'events.kindRequired')),
    note: optionalTextSchema,
    occurredOn: z.iso.date(),
    scaffoldIds: z.array(z.string()).min(1, 'events.scaffoldRequired'),
  })
  .refine(({ kind, note }) => kind !== 'manual_block' || note !== null, {
    path: ['note'],
    error: 'events.noteRequired',
  });

export type EventFormInput = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;
