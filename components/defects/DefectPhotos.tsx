import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { Pill } from '@/components/ui/Pill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Appearance, UNSENT_APPEARANCE } from '@/constants/statusAppearance';
import { radius, spacing } from '@/constants/theme';
import { getUploadState, listPhotos, type UploadState } from '@/domain/defectPhotos';
import { useSnapshot } from '@/hooks/useSnapshot';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Defect, Photo } from '@/types/records';

const UPLOAD_APPEARANCE: Record<UploadState, Appearance> = {
  ...UNSENT_APPEARANCE,
  uploaded: { tone: 'grey', icon: 'cloud-done-outline' },
  deleted: { tone: 'grey', icon: 'trash-outline' },
};

type PhotoTileProps = { defect: Defect; photo: Photo; label: string; isLarge: boolean };

function PhotoTile({ defect, photo, label, isLarge }: PhotoTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSnapshot(({ outbox }) => getUploadState(photo, defect.photos, outbox));
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('PhotoViewer', { defectId: defect.id, photoId: photo.id })}
      >
        {isLarge ? (
          <View style={styles.largePhoto}>
            <PhotoImage photo={photo} />
          </View>
        ) : (
          <PhotoThumbnail photo={photo} />
        )}
      </Touchable>
      <Pill {...UPLOAD_APPEARANCE[state]} label={t(`terms.uploadState.${state}`)} />
    </View>
  );
}

/** The defect's photos with their upload states. With a proof photo they stand as before and after. */
export function DefectPhotos({ defect }: { defect: Defect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasOnePhoto =
    listPhotos(defect.photos, 'evidence').length === 1 && listPhotos(defect.photos, 'proof').length === 0;

  function renderTiles(kind: 'evidence' | 'proof') {
    return listPhotos(defect.photos, kind).map((photo, index) => (
      <PhotoTile
        key={photo.id}
        isLarge={hasOnePhoto}
        defect={defect}
        photo={photo}
        label={`${t(`terms.photoKind.${kind}`)} ${index + 1}`}
      />
    ));
  }

  const evidenceTiles = renderTiles('evidence');
  const proofTiles = renderTiles('proof');
  if (proofTiles.length === 0) {
    if (evidenceTiles.length === 0) return null;
    return (
      <>
        <SectionHeader title={t('defects.photos.label')} count={evidenceTiles.length} />
        <PhotoGrid columnCount={hasOnePhoto ? 1 : 2}>{evidenceTiles}</PhotoGrid>
      </>
    );
  }
  return (
    <PhotoGrid columnCount={2}>
      <View style={styles.column}>
        <SectionHeader title={t('defects.photos.before')} />
        {evidenceTiles.length > 0 ? (
          evidenceTiles
        ) : (
          <Text variant="small" color="textSecondary">
            {t('defects.photos.none')}
          </Text>
        )}
      </View>
      <View style={styles.column}>
        <SectionHeader title={t('defects.photos.after')} />
        {proofTiles}
      </View>
    </PhotoGrid>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { gap: 6 },
  largePhoto: {
    // A press that began on the loading indicator would be lost when the photo replaces it.
    pointerEvents: 'box-only',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.viewerBackground,
  },
  column: { gap: spacing.md },
}));
