import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import type { DraftPhoto } from '@/domain/defectForm';

import { PhotoThumbnail } from './PhotoThumbnail';

type DraftPhotoTileProps = { photo: DraftPhoto; number: number; onRemove: () => void; onMarkUp?: () => void };

export function DraftPhotoTile({ photo, number, onRemove, onMarkUp }: DraftPhotoTileProps) {
  const { t } = useTranslation();
  const thumbnail = <PhotoThumbnail photo={{ id: (photo.markup?.photo ?? photo.source).client_id }} />;
  return (
    <View>
      {onMarkUp ? (
        <Touchable aria-label={t('defects.photos.markUp', { number })} onPress={onMarkUp}>
          {thumbnail}
          <View style={styles.markUp}>
            <IconDisc icon="pencil" variant="solid" size={34} />
          </View>
        </Touchable>
      ) : (
        thumbnail
      )}
      <Touchable aria-label={t('defects.photos.remove', { number })} onPress={onRemove} style={styles.remove}>
        <IconDisc icon="close" tone="grey" size={28} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  markUp: { position: 'absolute', left: 6, bottom: 6 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
});
