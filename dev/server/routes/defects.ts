import { MAX_DEFECT_PHOTO_COUNT } from '@/domain/limits';
import { applyClosing, buildDefect } from '@/domain/recordBuilders';
import type { Defect, NewDefect, PhotoDeclaration } from '@/types/records';

import { requireValid } from '../httpError';
import { defectClosingSchema, newDefectSchema } from '../recordSchemas';
import {
  applyOnce,
  correctInstant,
  createConflictError,
  parseBody,
  requireSession,
  type Handlers,
  type RequestContext,
} from '../requestContext';
import { requireRow, requireSiteAccess, saveRow, storeScaffoldState } from '../siteStore';

function validateDefect({ color, due_on, photos }: NewDefect): void {
  if (color === 'yellow') requireValid(Boolean(due_on), 'due_on', 'required');
  else requireValid(!due_on, 'due_on', 'invalid');

  const evidence = photos.filter((photo) => photo.kind === 'evidence');
  requireValid(color !== 'red' || evidence.length > 0, 'photos', 'required');
  requireValid(evidence.length <= MAX_DEFECT_PHOTO_COUNT, 'photos', 'too_long');
  requireValid(!photos.some((photo) => photo.kind === 'proof'), 'photos', 'invalid');
  const originalIds = photos.filter((photo) => photo.kind === 'original').map((photo) => photo.client_id);
  const namedIds = evidence.flatMap((photo) => photo.original_photo_id ?? []);
  requireValid(originalIds.sort().join() === namedIds.sort().join(), 'photos', 'invalid');
}

/** Records the caller as the author of `photos`, and returns them with corrected times. */
function declarePhotos(request: RequestContext, photos: PhotoDeclaration[]): PhotoDeclaration[] {
  const { photoAuthorIds } = request.state;
  const declared = photos.find((photo) => photoAuthorIds.has(photo.client_id));
  if (declared) throw createConflictError(declared.client_id);
  for (const photo of photos) photoAuthorIds.set(photo.client_id, requireSession(request).account.profile.id);
  return photos.map((photo) => ({ ...photo, taken_at: correctInstant(request, photo.taken_at) }));
}

function saveDefect(request: RequestContext, defect: Defect): void {
  saveRow(request.state, request.state.defects, defect.site_id, defect);
  storeScaffoldState(request, defect.scaffold_id);
}

export const defectHandlers: Handlers<'createDefect' | 'closeDefect'> = {
  createDefect(request) {
    const { state, now } = request;
    const body = parseBody(request, newDefectSchema);
    validateDefect(body);
    const { site, caller } = requireSiteAccess(
      request,
      requireRow(state.scaffolds, body.scaffold_id).site_id,
    );
    const status = applyOnce(request, body, () => {
      const created_at = correctInstant(request, body.created_at);
      const photos = declarePhotos(request, body.photos);
      saveDefect(request, buildDefect({ ...body, created_at, photos }, site.id, caller, now.toISOString()));
    });
    return { status, body: { ...requireRow(state.defects, body.client_id), client_id: body.client_id } };
  },

  closeDefect(request) {
    const body = parseBody(request, defectClosingSchema);
    requireValid(!body.proof_photo || body.proof_photo.kind === 'proof', 'proof_photo.kind', 'invalid');
    const defect = requireRow(request.state.defects, request.path.defect_id);
    const { caller } = requireSiteAccess(request, defect.site_id);
    applyOnce(request, body, () => {
      const closed_at = correctInstant(request, body.closed_at);
      const [proof_photo] = declarePhotos(request, body.proof_photo ? [body.proof_photo] : []);
      saveDefect(request, applyClosing(defect, { ...body, closed_at, proof_photo }, caller));
    });
    return {
      status: 200,
      body: { ...requireRow(request.state.defects, defect.id), client_id: body.client_id },
    };
  },
};
