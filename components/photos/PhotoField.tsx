import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { brandColors, radius, spacing } from '@/constants/theme';
import type { DraftPhoto } from '@/domain/defectForm';
import type { PhotoPickerState } from '@/hooks/usePhotoPicker';
import { createThemedStyles } from '@/hooks/useTheme';
import { showConfirmation } from '@/stores/feedbackStore';

import { DraftPhotoTile } from './DraftPhotoTile';
import { PhotoGrid } from './PhotoGrid';

type PhotoFieldProps = {
  label: string;
  photos: DraftPhoto[];
  maxCount: number;
  picker: PhotoPickerState;
  error?: string;
  onRemove: (photoId: string) => void;
  onMarkUp?: (photo: DraftPhoto) => void;
};

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

export function PhotoField({ label, photos, maxCount, picker, error, onRemove, onMarkUp }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const freeCount = maxCount - photos.length;

  // A camera photo exists nowhere else, and a glove easily hits the cross.
  async function confirmRemoval(photo: DraftPhoto): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('defects.photos.removeTitle'),
      confirmLabel: t('common.remove'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed) onRemove(photo.source.client_id);
  }

  return (
    <>
      <Field
        label={label}
        labelDetail={t('common.progress', { value: photos.length, total: maxCount })}
        error={error}
      >
        <PhotoGrid columnCount={3}>
          {photos.map((photo, index) => (
            <DraftPhotoTile
              key={photo.source.client_id}
              photo={photo}
              number={index + 1}
              onRemove={() => void confirmRemoval(photo)}
              onMarkUp={onMarkUp && (() => onMarkUp(photo))}
            />
          ))}
          {freeCount > 0 &&
            SOURCES.map(({ source, icon }) => (
              <Touchable
                key={source}
                aria-label={t(`defects.photos.${source}`)}
                disabled={picker.isBusy}
                onPress={() => void picker.pickPhotos(source, freeCount)}
                style={[styles.addTile, error !== undefined && styles.invalid]}
              >
                {picker.isBusy ? (
                  <ActivityIndicator aria-hidden color={brandColors.orange} />
                ) : (
                  <Icon name={icon} size={28} color="accent" />
                )}
                <Text variant="label" color="accent">
                  {t(`defects.photos.${source}`)}
                </Text>
              </Touchable>
            ))}
        </PhotoGrid>
      </Field>
      {picker.deniedSource && <PermissionNotice permission={picker.deniedSource} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.red.text },
}));
