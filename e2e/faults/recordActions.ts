import { createHash } from 'node:crypto';

import { toJpegDataUri } from '@/dev/standIns/dataUri';
import { addDays } from '@/domain/calendarDate';
import { hasOpenRedDefect, type ScaffoldOverview } from '@/domain/overview';
import { closeDefect, saveDefect } from '@/services/defectService';
import { reportEvent } from '@/services/eventService';
import { saveDailyCheck, saveQualifiedInspection } from '@/services/inspectionService';
import { importPhoto } from '@/services/photoService';
import type { DefectColor, PhotoDeclaration, PhotoKind } from '@/types/records';

import { DAILY_ANSWERS, QUALIFIED_ANSWERS, setFirstAnswerToNo } from '../support/requestBodies';
import type { Phone } from './phone';
import { describeChange, describeMarkedRecord, type SavedRecord } from './savedRecords';
import type { World } from './world';

const GREY_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDACgcHiMeGSgjISMtKygwPGRBPDc3PHtYXUlkkYCZlo+AjIqgtObDoKrarYqMyP/L2u71////m8H////6/+b9//j/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

export interface ScaffoldContext {
  world: World;
  phone: Phone;
  overview: ScaffoldOverview;
}

/** Decoders ignore bytes after the image, so a marker there gives each photo its own SHA-256. */
async function takePhoto(
  { world, phone }: ScaffoldContext,
  kind: PhotoKind,
): Promise<{ declaration: PhotoDeclaration; record: SavedRecord }> {
  const bytes = Buffer.concat([GREY_JPEG, Buffer.from(world.createMarker())]);
  const encoder = { encodeJpeg: (uri: string) => Promise.resolve(uri) };
  const declaration = await importPhoto(phone.account, encoder, toJpegDataUri(bytes), kind);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { declaration, record: describeChange('photo', sha256, 'upload_photo', declaration.client_id) };
}

export async function reportDefect(
  context: ScaffoldContext,
  color: DefectColor,
  inspectionId?: string,
): Promise<void> {
  const { world, phone, overview } = context;
  const { id: scaffoldId, site_id } = overview.scaffold;
  const [id, marker] = [world.random.drawUuid(), world.createMarker()];
  const photos = [];
  for (let count = world.random.drawInteger(color === 'red' ? 1 : 0, 2); count > 0; count--) {
    photos.push(await takePhoto(context, 'evidence'));
  }
  await saveDefect(phone.account, site_id, {
    client_id: id,
    scaffold_id: scaffoldId,
    inspection_id: inspectionId,
    description: marker,
    color,
    due_on: color === 'yellow' ? phone.snapshot.today : null,
    photos: photos.map((photo) => photo.declaration),
  });
  phone.savedRecords.push(describeMarkedRecord('defect', marker), ...photos.map((photo) => photo.record));
  if (color === 'red') phone.oracle.holdBlock({ id, scaffoldId, kind: 'defect' });
}

export async function checkScaffold(context: ScaffoldContext): Promise<void> {
  const { world, phone, overview } = context;
  const [id, marker] = [world.random.drawUuid(), world.createMarker()];
  const hasFinding = world.random.drawBoolean(0.4);
  if (hasFinding) await reportDefect(context, world.random.pickItem(['green', 'yellow', 'red']), id);
  const answers = hasFinding ? setFirstAnswerToNo(DAILY_ANSWERS) : DAILY_ANSWERS;
  await saveDailyCheck(phone.account, {
    id,
    scaffold: overview.scaffold,
    answers,
    coordinates: null,
    remarks: marker,
  });
  phone.savedRecords.push(describeMarkedRecord('inspection', marker));
}

export async function closeOpenDefect(context: ScaffoldContext): Promise<void> {
  const { world, phone, overview } = context;
  const [defect] = overview.openDefects;
  if (!defect) return;
  const proof = world.random.drawBoolean(0.3) ? await takePhoto(context, 'proof') : undefined;
  await closeDefect(phone.account, defect.id, {
    remark: world.createMarker(),
    proofPhoto: proof?.declaration,
  });
  phone.savedRecords.push(
    describeChange('closing', defect.id, 'close_defect', defect.id),
    ...(proof ? [proof.record] : []),
  );
}

/** As on the result screen: no release with an open red defect, and a release needs every listed block ticked. */
export async function inspectScaffold({ world, phone, overview }: ScaffoldContext): Promise<void> {
  const marker = world.createMarker();
  const result = hasOpenRedDefect(overview)
    ? 'not_released'
    : world.random.pickWeighted({ released: 6, conditional: 1, not_released: 1 });
  const listedBlocks = [
    ...overview.blockingDefects.filter((defect) => defect.status === 'closed'),
    ...overview.blockingEvents,
  ];
  const tickedBlockIds = result === 'not_released' ? [] : listedBlocks.map((block) => block.id);
  for (const blockId of tickedBlockIds) world.tickedBlockIds.add(blockId);
  await saveQualifiedInspection(phone.account, {
    id: world.random.drawUuid(),
    scaffold: overview.scaffold,
    answers: QUALIFIED_ANSWERS,
    coordinates: null,
    remarks: marker,
    result,
    reason: 'recurring',
    nextDeadline:
      result === 'not_released' ? null : addDays(phone.snapshot.today, world.random.pickItem([1, 7, 30])),
    signatureName: phone.profile.name,
    tickedBlockIds,
  });
  phone.savedRecords.push(describeMarkedRecord('inspection', marker));
}

export async function reportScaffoldEvent({ world, phone, overview }: ScaffoldContext): Promise<void> {
  const { id, site_id: siteId } = overview.scaffold;
  const marker = world.createMarker();
  const kind = world.random.pickItem(['storm', 'manual_block', 'unused_today'] as const);
  const siteScaffolds = phone.snapshot.sites.find(({ site }) => site.id === siteId)?.scaffolds ?? [];
  const scaffoldIds = kind === 'storm' ? siteScaffolds.map(({ scaffold }) => scaffold.id) : [id];
  const eventIds = await reportEvent(phone.account, { siteId, scaffoldIds, kind, note: marker });
  scaffoldIds.forEach((scaffoldId, index) => {
    phone.savedRecords.push(describeMarkedRecord('event', marker, marker + scaffoldId));
    if (kind !== 'unused_today')
      phone.oracle.holdBlock({ id: String(eventIds[index]), scaffoldId, kind: 'event' });
  });
}
