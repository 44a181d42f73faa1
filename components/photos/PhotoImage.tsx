import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { brandColors, spacing } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { Photo } from '@/types/records';

const IMAGE_PROPS = {
  cachePolicy: 'memory',
  contentFit: 'contain',
  allowDownscaling: false,
  style: StyleSheet.absoluteFill,
} as const;

/** Fills a dark parent with the photo: its thumbnail at once, and the full size when that has loaded. */
export function PhotoImage({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const full = usePhotoUri(photo, 'full');
  return (
    <View style={styles.container}>
      {/* Stays beneath the full size, so that nothing flashes while that is decoded. */}
      {thumbnail.phase === 'loaded' && (
        <Image {...IMAGE_PROPS} source={thumbnail.uri} accessibilityLabel="" />
      )}
      {full.phase === 'loaded' && (
        <Image
          {...IMAGE_PROPS}
          testID="full-photo"
          source={full.uri}
          accessible
          accessibilityLabel={t(`terms.photoKind.${photo.kind}`)}
        />
      )}
      {full.phase === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={brandColors.orange} />
      )}
      {full.phase === 'unavailable' && thumbnail.phase !== 'loaded' && (
        <>
          <Icon name="image-outline" size={48} color="white" />
          <Text variant="bodyBold" color="white">
            {t('sync.photo.unavailable')}
          </Text>
          <Text variant="small" color="white" align="center">
            {t(photo.upload_state === 'pending' ? 'defects.viewer.notUploaded' : 'defects.viewer.offline')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
