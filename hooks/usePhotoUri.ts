import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { PhotoSize } from '@/services/photoPaths';
import { fetchPhotoPath, type PhotoReference } from '@/services/photoService';

import { useIsOffline } from './useSyncStatus';

export type PhotoUriState = { phase: 'loading' | 'unavailable' } | { phase: 'loaded'; uri: string };

type PhotoResult = Pick<PhotoReference, 'id' | 'upload_state'> & { uri: string | null };

/** Downloads another member's photo on demand, and tries again when the connection returns. */
export function usePhotoUri(
  { id, object_key, upload_state }: PhotoReference,
  size: PhotoSize,
): PhotoUriState {
  const account = useAccount();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<PhotoResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    fetchPhotoPath(account, { id, object_key, upload_state }, size)
      .then((path) => (path === null ? null : account.services.files.getUri(path)))
      .then(
        (uri) => isCurrent && setResult({ id, upload_state, uri }),
        () => isCurrent && setResult({ id, upload_state, uri: null }),
      );
    return () => {
      isCurrent = false;
    };
  }, [account, id, object_key, upload_state, size, isOffline]);

  if (result?.id !== id) return { phase: 'loading' };
  if (result.uri !== null) return { phase: 'loaded', uri: result.uri };
  // A photo that was missing before its upload is being fetched again.
  return { phase: result.upload_state === upload_state ? 'unavailable' : 'loading' };
}
