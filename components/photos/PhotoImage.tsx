import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { brandColors, spacing } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { Photo } from '@/types/records';

/** Fills a dark parent with the photo: its thumbnail at once, and the full size when that has loaded. */
export function PhotoImage({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const full = usePhotoUri(photo, 'full');
  const shown = full.phase === 'loaded' ? full : thumbnail;
  return (
    <View style={styles.container}>
      {shown.phase === 'loaded' && (
        <Image
          testID={full.phase === 'loaded' ? 'full-photo' : undefined}
          source={shown.uri}
          accessible
          accessibilityLabel={t(`terms.photoKind.${photo.kind}`)}
          cachePolicy="memory"
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {full.phase === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={brandColors.orange} />
      )}
      {full.phase === 'unavailable' && shown.phase !== 'loaded' && (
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
