import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { DraftPhoto } from '@/domain/defectForm';
import { runWithStoredRoutes } from '@/services/interruptedPickService';
import { importPhoto } from '@/services/photoService';
import { logError } from '@/utils/logError';

import { useErrorAlert } from './useErrorMessage';

export type PhotoSource = 'camera' | 'gallery';

interface PhotoPickerOptions {
  kind: 'evidence' | 'proof';
  /** The route parameter that says that a pick was interrupted. */
  isRestored: boolean | undefined;
  onAdd(photo: DraftPhoto): void;
}

export interface PhotoPickerState {
  /** True from the tap until the last photo is in the form, which must not be saved before. */
  isBusy: boolean;
  deniedSource: PhotoSource | null;
  pickPhotos(source: PhotoSource, maxCount: number): Promise<void>;
}

export function usePhotoPicker({ kind, isRestored = false, onAdd }: PhotoPickerOptions): PhotoPickerState {
  const account = useAccount();
  const navigation = useNavigation();
  const { photoPicker, imageEncoder } = useServices();
  const showError = useErrorAlert();
  const [isBusy, setIsBusy] = useState(isRestored);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  // One at a time, since each decoded photo takes tens of megabytes.
  async function addPhotos(uris: string[]): Promise<void> {
    for (const uri of uris) {
      onAdd({ source: await importPhoto(account, imageEncoder, uri, kind), markup: null });
      await photoPicker.removePickedFile(uri).catch(logError);
    }
  }

  function trackPick(pick: Promise<void>): Promise<void> {
    return pick.catch(showError).finally(() => setIsBusy(false));
  }

  function pickPhotos(source: PhotoSource, maxCount: number): Promise<void> {
    setIsBusy(true);
    const routesAboveTabs = navigation.getState()?.routes.slice(1) ?? [];
    return trackPick(
      runWithStoredRoutes(account, routesAboveTabs, async () => {
        const result = await (source === 'camera'
          ? photoPicker.takePhoto()
          : photoPicker.pickFromGallery(maxCount));
        setDeniedSource(result.status === 'denied' ? source : null);
        if (result.status === 'picked') await addPhotos(result.uris);
      }),
    );
  }

  const restorePick = useEffectEvent(() => trackPick(photoPicker.getInterruptedPick().then(addPhotos)));
  useEffect(() => {
    if (isRestored) void restorePick();
  }, [isRestored]);

  return { isBusy, deniedSource, pickPhotos };
}
