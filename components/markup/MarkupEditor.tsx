import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { DarkScreen } from '@/components/photos/DarkScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { type DraftPhoto, getMarkupDraftKey } from '@/domain/defectForm';
import type { Shape, Size } from '@/domain/markup';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraftWriter } from '@/hooks/useDraftWriter';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { importPhoto } from '@/services/photoService';
import type { ScreenProps } from '@/types/navigation';
import { hasEqualJson } from '@/utils/structuralEquality';

import { MarkupCanvas } from './MarkupCanvas';
import { type Brush, MarkupToolbar } from './MarkupToolbar';

type MarkupEditorProps = { uri: string; photoSize: Size; storedDraft: Shape[] | null };

export function MarkupEditor({ uri, photoSize, storedDraft }: MarkupEditorProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { viewCapturer, imageEncoder } = useServices();
  const showError = useErrorAlert();
  const navigation = useNavigation<ScreenProps<'PhotoMarkup'>['navigation']>();
  const { scaffoldId, photo } = useRoute<ScreenProps<'PhotoMarkup'>['route']>().params;
  const writer = useDraftWriter(getMarkupDraftKey(photo.source.client_id));
  const captureRef = useRef<View>(null);
  const [confirmedShapes] = useState(photo.markup?.shapes ?? []);
  const [shapes, setShapes] = useState(storedDraft ?? confirmedShapes);
  const [brush, setBrush] = useState<Brush>({ tool: 'pen', color: 'red' });
  const hasChanges = !hasEqualJson(shapes, confirmedShapes);
  const { allowLeave } = useDiscardGuard(hasChanges, { onDiscard: writer.discard });

  function updateShapes(nextShapes: Shape[]): void {
    setShapes(nextShapes);
    void writer.write(nextShapes);
  }

  async function captureMarkup(): Promise<DraftPhoto['markup']> {
    if (shapes.length === 0) return null;
    if (!captureRef.current) throw new Error(`markup view of photo ${photo.source.client_id} is not mounted`);
    const capturedUri = await viewCapturer.captureJpeg(captureRef.current);
    return { photo: await importPhoto(account, imageEncoder, capturedUri, 'evidence'), shapes };
  }

  async function saveMarkup(): Promise<void> {
    try {
      const editedPhoto = hasChanges ? { ...photo, markup: await captureMarkup() } : photo;
      writer.discard();
      allowLeave();
      navigation.popTo('DefectEditor', { scaffoldId, editedPhoto }, { merge: true });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <DarkScreen
      title={t('markup.title')}
      subtitle={t('markup.subtitle')}
      trailing={
        <IconButton
          icon="arrow-undo"
          color="white"
          label={t('markup.undo')}
          disabled={shapes.length === 0}
          onPress={() => updateShapes(shapes.slice(0, -1))}
        />
      }
      footer={
        <>
          <MarkupToolbar brush={brush} onChange={setBrush} />
          <Button icon="checkmark" label={t('markup.save')} onPress={saveMarkup} />
        </>
      }
    >
      <MarkupCanvas
        uri={uri}
        photoSize={photoSize}
        shapes={shapes}
        brush={brush}
        captureRef={captureRef}
        onDraw={(shape) => updateShapes([...shapes, shape])}
      />
    </DarkScreen>
  );
}
