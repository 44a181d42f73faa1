import { randomUUID } from 'node:crypto';

import pictures from '@/dev/sampleData/pictures/pictures.json';
import { answerYes } from '@/dev/testing/answers';
import { toCalendarDate } from '@/domain/calendarDate';
import { getDailyQuestions, getQualifiedSections } from '@/domain/checklists';
import { getDefaultDeadline } from '@/domain/inspectionRules';
import { getConfiguration } from '@/domain/scaffoldStatus';
import type {
  Answer,
  DefectClosing,
  EventReport,
  NewDefect,
  NewInspection,
  NewScaffold,
  NewSite,
  PhotoDeclaration,
  Scaffold,
  Schemas,
} from '@/types/records';

// Valid request bodies. A test overrides the fields that it is about.

export const PASSWORD = 'correct horse battery';
export const JPEG_BYTES = Buffer.from(pictures.guardrailMissing, 'base64');

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function buildRegistration(fields?: Partial<Schemas['RegisterRequest']>): Schemas['RegisterRequest'] {
  return {
    name: 'Jana Krüger',
    company: 'Weber Bau GmbH',
    role: 'foreman',
    email: createEmail(),
    password: PASSWORD,
    ...fields,
  };
}

export function buildNewSite(fields?: Partial<NewSite>): NewSite {
  return { client_id: randomUUID(), name: 'Schulstraße Neubau', ...fields };
}

export function buildNewScaffold(
  siteId: string,
  fields?: Partial<NewScaffold>,
  now = new Date(),
): NewScaffold {
  const defaults = {
    label: 'North façade',
    scaffold_class: 3,
    load_kn_m2: 2,
    erected_on: toCalendarDate(now),
  };
  return { client_id: randomUUID(), site_id: siteId, ...defaults, ...fields };
}

export const DAILY_ANSWERS = answerYes(getDailyQuestions(null, 'en'));
export const QUALIFIED_ANSWERS = answerYes(
  getQualifiedSections('en').flatMap((section) => section.questions),
);

export function setFirstAnswerToNo(answers: Answer[]): Answer[] {
  return answers.map((answer, index) => (index === 0 ? { ...answer, value: 'no' } : answer));
}

export function buildDailyCheck(
  scaffold: Scaffold,
  fields?: Partial<NewInspection>,
  now = new Date(),
): NewInspection {
  return {
    client_id: randomUUID(),
    scaffold_id: scaffold.id,
    kind: 'daily',
    performed_at: now.toISOString(),
    performed_on: toCalendarDate(now),
    scaffold_label: scaffold.label,
    configuration: getConfiguration(scaffold),
    answers: DAILY_ANSWERS,
    result: 'ok',
    ...fields,
  };
}

export function buildRelease(
  scaffold: Scaffold,
  fields?: Partial<NewInspection>,
  now = new Date(),
): NewInspection {
  return {
    ...buildDailyCheck(scaffold, {}, now),
    kind: 'qualified',
    answers: QUALIFIED_ANSWERS,
    result: 'released',
    reason: 'initial',
    next_deadline: getDefaultDeadline(toCalendarDate(now)),
    signature_name: 'Jana Krüger',
    ...fields,
  };
}

export function buildPhotoDeclaration(
  fields?: Partial<PhotoDeclaration>,
  now = new Date(),
): PhotoDeclaration {
  return { client_id: randomUUID(), kind: 'evidence', taken_at: now.toISOString(), ...fields };
}

/** Red, with one declared photo. */
export function buildNewDefect(scaffoldId: string, fields?: Partial<NewDefect>, now = new Date()): NewDefect {
  return {
    client_id: randomUUID(),
    scaffold_id: scaffoldId,
    description: 'Guardrail missing on lift 3',
    color: 'red',
    created_at: now.toISOString(),
    photos: [buildPhotoDeclaration({}, now)],
    ...fields,
  };
}

export function buildClosing(fields?: Partial<DefectClosing>, now = new Date()): DefectClosing {
  return {
    client_id: randomUUID(),
    closed_remark: 'Guardrail refitted',
    closed_at: now.toISOString(),
    ...fields,
  };
}

/** A storm. */
export function buildEventReport(
  siteId: string,
  scaffoldIds: string[],
  fields?: Partial<EventReport>,
  now = new Date(),
): EventReport {
  return {
    client_id: randomUUID(),
    site_id: siteId,
    kind: 'storm',
    occurred_on: toCalendarDate(now),
    reported_at: now.toISOString(),
    targets: scaffoldIds.map((scaffoldId) => ({ client_id: randomUUID(), scaffold_id: scaffoldId })),
    ...fields,
  };
}

export function buildPhotoForm(
  defectId: string,
  photoId: string,
  bytes: Uint8Array<ArrayBuffer> = JPEG_BYTES,
): FormData {
  const form = new FormData();
  form.append('client_id', photoId);
  form.append('defect_id', defectId);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
