import { getDailyQuestions, getQualifiedSections } from '@/domain/checklists';
import { getDefaultDeadline } from '@/domain/inspectionRules';
import type { DisplayStatus, ScaffoldOverview } from '@/domain/overview';
import type { Account } from '@/services/account';
import { saveDefect } from '@/services/defectService';
import {
  type InspectionInput,
  type QualifiedInspectionInput,
  saveDailyCheck,
  saveQualifiedInspection,
} from '@/services/inspectionService';
import { loadSnapshot } from '@/services/overviewService';
import { importPhoto } from '@/services/photoService';
import { createScaffold } from '@/services/scaffoldService';
import { createSite } from '@/services/siteService';
import type { NewDefect, NewScaffold, PhotoDeclaration } from '@/types/records';

import { answerYes } from './answers';
import { TEST_PHOTO_URI } from './testPhoto';

// Each action goes through the app's own services, as the form would.

export async function getScaffoldOverview(account: Account, scaffoldId: string): Promise<ScaffoldOverview> {
  const { sites } = await loadSnapshot(account);
  const overview = sites.flatMap((site) => site.scaffolds).find(({ scaffold }) => scaffold.id === scaffoldId);
  if (!overview) throw new Error(`account ${account.id} has no scaffold ${scaffoldId}`);
  return overview;
}

export async function getScaffoldStatus(account: Account, scaffoldId: string): Promise<DisplayStatus> {
  return (await getScaffoldOverview(account, scaffoldId)).status;
}

/** Creates "North façade", on a new site "Schulstraße Neubau" unless `fields` has a `site_id`. */
export async function addScaffold(
  account: Account,
  fields: Partial<NewScaffold> = {},
): Promise<{ siteId: string; scaffoldId: string }> {
  const siteId = fields.site_id ?? (await createSite(account, { name: 'Schulstraße Neubau' }));
  const { today } = await loadSnapshot(account);
  const scaffoldId = await createScaffold(account, {
    site_id: siteId,
    label: 'North façade',
    scaffold_class: 3,
    load_kn_m2: 2,
    erected_on: today,
    ...fields,
  });
  return { siteId, scaffoldId };
}

/** Releases for seven days and ticks every block that the phone knows. Resolves to the inspection's id. */
export async function releaseScaffold(
  account: Account,
  scaffoldId: string,
  fields: Partial<QualifiedInspectionInput> = {},
): Promise<string> {
  const { scaffold, blockingDefects, blockingEvents } = await getScaffoldOverview(account, scaffoldId);
  const { today, profile } = await loadSnapshot(account);
  const input: QualifiedInspectionInput = {
    id: account.services.createUuid(),
    scaffold,
    answers: answerYes(getQualifiedSections('en').flatMap((section) => section.questions)),
    coordinates: null,
    remarks: null,
    result: 'released',
    reason: 'initial',
    nextDeadline: getDefaultDeadline(today),
    signatureName: profile.name,
    tickedBlockIds: [...blockingDefects, ...blockingEvents].map((block) => block.id),
    ...fields,
  };
  await saveQualifiedInspection(account, input);
  return input.id;
}

export function refuseRelease(account: Account, scaffoldId: string): Promise<string> {
  return releaseScaffold(account, scaffoldId, {
    result: 'not_released',
    nextDeadline: null,
    remarks: 'Ties missing',
  });
}

export async function checkScaffold(
  account: Account,
  scaffoldId: string,
  fields: Partial<InspectionInput> = {},
): Promise<string> {
  const { scaffold } = await getScaffoldOverview(account, scaffoldId);
  const input: InspectionInput = {
    id: account.services.createUuid(),
    scaffold,
    answers: answerYes(getDailyQuestions(null, 'en')),
    coordinates: null,
    remarks: null,
    ...fields,
  };
  await saveDailyCheck(account, input);
  return input.id;
}

export function takePhoto(
  account: Account,
  kind: PhotoDeclaration['kind'] = 'evidence',
): Promise<PhotoDeclaration> {
  return importPhoto(account, { encodeJpeg: async (uri) => uri }, TEST_PHOTO_URI, kind);
}

/** Reports a red defect with one photo unless `fields` says otherwise. Resolves to the defect's id. */
export async function reportDefect(
  account: Account,
  scaffoldId: string,
  fields: Partial<NewDefect> = {},
): Promise<string> {
  const { scaffold } = await getScaffoldOverview(account, scaffoldId);
  const id = account.services.createUuid();
  const photos = fields.photos ?? [await takePhoto(account)];
  await saveDefect(account, scaffold.site_id, {
    client_id: id,
    scaffold_id: scaffoldId,
    description: 'Guardrail missing',
    color: 'red',
    ...fields,
    photos,
  });
  return id;
}
