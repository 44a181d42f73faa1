import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { PhotoSize } from '@/services/photoPaths';
import { fetchPhotoPath, type PhotoReference } from '@/services/photoService';

import { useIsOffline } from './useSyncStatus';

export type PhotoUriState = { phase: 'loading' | 'unavailable' } | { phase: 'loaded'; uri: string };

/** Downloads another member's photo on demand, and tries again when the connection returns. */
export function usePhotoUri(
  { id, object_key, upload_state }: PhotoReference,
  size: PhotoSize,
): PhotoUriState {
  const account = useAccount();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<{ id: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    fetchPhotoPath(account, { id, object_key, upload_state }, size)
      .then((path) => (path === null ? null : account.services.files.getUri(path)))
      .then(
        (uri) => isCurrent && setResult({ id, uri }),
        () => isCurrent && setResult({ id, uri: null }),
      );
    return () => {
      isCurrent = false;
    };
  }, [account, id, object_key, upload_state, size, isOffline]);

  if (result?.id !== id) return { phase: 'loading' };
  return result.uri === null ? { phase: 'unavailable' } : { phase: 'loaded', uri: result.uri };
}
