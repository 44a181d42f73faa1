import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { DarkScreen } from '@/components/photos/DarkScreen';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { ZoomView } from '@/components/photos/ZoomView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { listPhotos } from '@/domain/defectPhotos';
import type { Defect } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

export function DefectPhotoViewer({ defect, initialPhotoId }: { defect: Defect; initialPhotoId: string }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState({ photoId: initialPhotoId, isOriginalShown: false });
  const photos = [...listPhotos(defect.photos, 'evidence'), ...listPhotos(defect.photos, 'proof')];
  const index = photos.findIndex(({ id }) => id === selection.photoId);
  const photo = photos[index];
  if (!photo) {
    return (
      <MessageScreen
        screenTitle={t('sync.photo.label')}
        title={t('sync.photo.unavailable')}
        message={t('defects.viewer.deleted')}
      />
    );
  }

  const original = listPhotos(defect.photos, 'original').find(({ id }) => id === photo.original_photo_id);
  const shownPhoto = selection.isOriginalShown && original ? original : photo;

  function renderStepButton(step: -1 | 1) {
    const neighbor = photos[index + step];
    return (
      <IconButton
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        color="white"
        label={t(step < 0 ? 'defects.viewer.previous' : 'defects.viewer.next')}
        disabled={!neighbor}
        onPress={() => neighbor && setSelection({ photoId: neighbor.id, isOriginalShown: false })}
      />
    );
  }

  return (
    <DarkScreen
      title={t(`terms.photoKind.${shownPhoto.kind}`)}
      subtitle={formatDateTime(shownPhoto.taken_at)}
      footer={
        <>
          {original && (
            <Button
              variant="neutral"
              icon={selection.isOriginalShown ? 'pencil' : 'image-outline'}
              label={t(
                selection.isOriginalShown ? 'defects.viewer.showMarked' : 'defects.viewer.showOriginal',
              )}
              onPress={() => setSelection({ ...selection, isOriginalShown: !selection.isOriginalShown })}
            />
          )}
          {photos.length > 1 && (
            <View style={styles.pager}>
              {renderStepButton(-1)}
              <Text variant="bodyMedium" color="white" aria-live="polite">
                {t('common.progress', { value: index + 1, total: photos.length })}
              </Text>
              {renderStepButton(1)}
            </View>
          )}
        </>
      }
    >
      <ZoomView key={photo.id}>
        <PhotoImage photo={shownPhoto} />
      </ZoomView>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
});
