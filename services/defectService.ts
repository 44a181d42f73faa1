import type { Mutation } from '@/domain/mutations';
import type { Defect, NewDefect, PhotoDeclaration, Stored } from '@/types/records';

import { type Account, getCurrentInstant } from './account';
import { findRecord, getRecord } from './database/recordTables';
import { enqueueMutations, type SaveOptions } from './outboxService';

function buildUploads(siteId: string, defectId: string, photos: PhotoDeclaration[]): Mutation[] {
  return photos.map(({ client_id }) => ({
    kind: 'upload_photo',
    siteId,
    recordId: defectId,
    body: { client_id, defect_id: defectId },
  }));
}

export function findDefect(account: Account, defectId: string): Promise<Stored<Defect> | null> {
  return account.database.read((transaction) => findRecord(transaction, 'defects', defectId));
}

/** `defect.photos` come from `importPhoto`. A defect found in a check is one pending item with that check. */
export function saveDefect(
  account: Account,
  siteId: string,
  defect: Omit<NewDefect, 'created_at'>,
  options?: Omit<SaveOptions, 'groupId'>,
): Promise<void> {
  const body = { ...defect, created_at: getCurrentInstant(account) };
  return enqueueMutations(
    account,
    () => [
      { kind: 'create_defect', siteId, recordId: body.client_id, body },
      ...buildUploads(siteId, body.client_id, body.photos),
    ],
    { ...options, groupId: defect.inspection_id ?? undefined },
  );
}

export function closeDefect(
  account: Account,
  defectId: string,
  closing: { remark: string; proofPhoto?: PhotoDeclaration },
  draftKey?: SaveOptions['draftKey'],
): Promise<void> {
  const body = {
    client_id: account.services.createUuid(),
    closed_remark: closing.remark,
    closed_at: getCurrentInstant(account),
    proof_photo: closing.proofPhoto,
  };
  return enqueueMutations(
    account,
    async (transaction) => {
      const { site_id } = await getRecord(transaction, 'defects', defectId);
      return [
        { kind: 'close_defect', siteId: site_id, recordId: defectId, body },
        ...buildUploads(site_id, defectId, closing.proofPhoto ? [closing.proofPhoto] : []),
      ];
    },
    { draftKey },
  );
}
