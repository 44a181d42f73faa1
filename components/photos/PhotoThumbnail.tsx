import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { brandColors, radius } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PhotoReference } from '@/services/photoService';

type PhotoThumbnailProps = {
  photo: PhotoReference;
  /** The edge length in points. Without it the thumbnail is a square as wide as its parent. */
  size?: number;
};

export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = usePhotoUri(photo, 'thumbnail');
  const label = t(source.phase === 'unavailable' ? 'sync.photo.unavailable' : 'sync.photo.label');
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { width: size ?? '100%' }]}>
      {source.phase === 'loaded' && (
        <Image
          source={source.uri}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {source.phase === 'loading' && <ActivityIndicator aria-hidden color={brandColors.orange} />}
      {source.phase === 'unavailable' && <Icon name="image-outline" color="textSecondary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    // A press that began on the loading indicator would be lost when the photo replaces it.
    pointerEvents: 'box-only',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}));
