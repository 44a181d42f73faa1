import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import type { Size } from '@/domain/markup';

import { usePhotoUri } from './usePhotoUri';

export type MeasuredPhoto =
  { phase: 'loading' | 'unavailable' } | { phase: 'loaded'; uri: string; size: Size };

/** Loads a photo that was taken on this phone, with its size in pixels. */
export function useMeasuredPhoto(photoId: string): MeasuredPhoto {
  const source = usePhotoUri({ id: photoId }, 'full');
  const uri = source.phase === 'loaded' ? source.uri : null;
  const [photo, setPhoto] = useState<MeasuredPhoto>({ phase: 'loading' });

  useEffect(() => {
    if (uri === null) return;
    Image.getSize(
      uri,
      (width, height) => setPhoto({ phase: 'loaded', uri, size: { width, height } }),
      () => setPhoto({ phase: 'unavailable' }),
    );
  }, [uri]);

  return source.phase === 'loaded' ? photo : source;
}
