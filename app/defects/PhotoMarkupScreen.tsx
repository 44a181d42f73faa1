import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type View } from 'react-native';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { MarkupCanvas } from '@/components/markup/MarkupCanvas';
import { type Brush, MarkupToolbar } from '@/components/markup/MarkupToolbar';
import { DarkScreen } from '@/components/photos/DarkScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { brandColors } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { DraftPhoto } from '@/domain/defectForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useMeasuredPhoto } from '@/hooks/useMeasuredPhoto';
import { importPhoto } from '@/services/photoService';
import type { ScreenProps } from '@/types/navigation';

export function PhotoMarkupScreen({ route, navigation }: ScreenProps<'PhotoMarkup'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { viewCapturer, imageEncoder } = useServices();
  const showError = useErrorAlert();
  const { scaffoldId, photo } = route.params;
  const source = useMeasuredPhoto(photo.source.client_id);
  const captureRef = useRef<View>(null);
  const [initialShapes] = useState(photo.markup?.shapes ?? []);
  const [shapes, setShapes] = useState(initialShapes);
  const [brush, setBrush] = useState<Brush>({ tool: 'pen', color: 'red' });
  const hasChanges = shapes.at(-1) !== initialShapes.at(-1);
  const { allowLeave } = useDiscardGuard(hasChanges);

  async function captureMarkup(): Promise<DraftPhoto['markup']> {
    if (shapes.length === 0) return null;
    if (!captureRef.current) throw new Error(`markup view of photo ${photo.source.client_id} is not mounted`);
    const uri = await viewCapturer.captureJpeg(captureRef.current);
    return { photo: await importPhoto(account, imageEncoder, uri, 'evidence'), shapes };
  }

  async function saveMarkup(): Promise<void> {
    try {
      const editedPhoto = hasChanges ? { ...photo, markup: await captureMarkup() } : photo;
      allowLeave();
      navigation.popTo('DefectEditor', { scaffoldId, editedPhoto }, { merge: true });
    } catch (error) {
      showError(error);
    }
  }

  if (source.phase === 'unavailable') {
    return (
      <MessageScreen
        screenTitle={t('markup.title')}
        title={t('sync.photo.unavailable')}
        message={t('markup.unavailable')}
      />
    );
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
          onPress={() => setShapes(shapes.slice(0, -1))}
        />
      }
      footer={
        <>
          <MarkupToolbar brush={brush} onChange={setBrush} />
          <Button icon="checkmark" label={t('markup.save')} onPress={saveMarkup} />
        </>
      }
    >
      {source.phase === 'loaded' ? (
        <MarkupCanvas
          uri={source.uri}
          photoSize={source.size}
          shapes={shapes}
          brush={brush}
          captureRef={captureRef}
          onDraw={(shape) => setShapes((current) => [...current, shape])}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={brandColors.orange}
          style={styles.spinner}
        />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
