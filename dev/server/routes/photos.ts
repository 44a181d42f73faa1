import { sha256 as computeSha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import { HttpError, requireAllowed, requireFound } from '../httpError';
import { photoUploadSchema } from '../recordSchemas';
import { createConflictError, parseBody, type Handlers } from '../requestContext';
import { requireRow, requireSiteAccess, saveRow } from '../siteStore';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

async function readJpeg(file: { uri: string } | Blob): Promise<Uint8Array> {
  const source = 'uri' in file ? await fetch(file.uri) : file;
  const bytes = new Uint8Array(await source.arrayBuffer());
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new HttpError(413, 'payload_too_large', `file exceeds ${MAX_PHOTO_BYTES} bytes`);
  }
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new HttpError(422, 'invalid_image', 'file is not a JPEG image');
  }
  return bytes;
}

export const photoHandlers: Handlers<'uploadPhoto' | 'getPhoto'> = {
  async uploadPhoto(request) {
    const { state } = request;
    const { client_id, defect_id, file } = parseBody(request, photoUploadSchema);
    const bytes = await readJpeg(file);
    const defect = requireRow(state.defects, defect_id);
    const { site, caller } = requireSiteAccess(request, defect.site_id);
    const declared = requireFound(
      defect.photos.find((photo) => photo.id === client_id),
      `photo ${client_id}`,
    );
    requireAllowed(state.photoAuthorIds.get(client_id) === caller.id, 'upload the photo of another member');

    const sha256 = bytesToHex(computeSha256(bytes));
    if (declared.sha256 === sha256) return { status: 200, body: { ...declared, client_id } };
    if (declared.sha256 !== null) throw createConflictError(client_id);
    const uploaded = {
      ...declared,
      upload_state: 'uploaded' as const,
      object_key: `${client_id}.jpg`,
      sha256,
    };
    state.photoFilesByKey.set(uploaded.object_key, { siteId: site.id, bytes });
    const photos = defect.photos.map((photo) => (photo === declared ? uploaded : photo));
    saveRow(state, state.defects, site.id, { ...defect, photos });
    return { status: 201, body: { ...uploaded, client_id } };
  },

  // Without an image codec, the photo itself serves as its thumbnail.
  getPhoto(request) {
    const file = requireFound(request.state.photoFilesByKey.get(request.path.object_key), 'photo');
    requireSiteAccess(request, file.siteId);
    return { status: 200, body: file.bytes.slice().buffer };
  },
};
