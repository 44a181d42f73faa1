import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { MarkupEditor } from '@/components/markup/MarkupEditor';
import { DarkScreen } from '@/components/photos/DarkScreen';
import { brandColors } from '@/constants/theme';
import { getMarkupDraftKey } from '@/domain/defectForm';
import type { Shape } from '@/domain/markup';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useMeasuredPhoto } from '@/hooks/useMeasuredPhoto';
import type { Account } from '@/services/account';
import { readDraft } from '@/services/draftService';
import type { ScreenProps } from '@/types/navigation';

export function PhotoMarkupScreen({ route }: ScreenProps<'PhotoMarkup'>) {
  const { t } = useTranslation();
  const photoId = route.params.photo.source.client_id;
  const source = useMeasuredPhoto(photoId);
  const loadDraft = useCallback(
    (account: Account) => readDraft<Shape[]>(account, getMarkupDraftKey(photoId)),
    [photoId],
  );
  const draftQuery = useLocalQuery(loadDraft);

  if (source.phase === 'unavailable') {
    return (
      <MessageScreen
        screenTitle={t('markup.title')}
        title={t('sync.photo.unavailable')}
        message={t('markup.unavailable')}
      />
    );
  }
  if (source.phase !== 'loaded' || draftQuery.phase === 'loading') {
    return (
      <DarkScreen title={t('markup.title')} subtitle={t('markup.subtitle')} footer={null}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={brandColors.orange}
          style={styles.spinner}
        />
      </DarkScreen>
    );
  }
  return (
    <QueryScreen title={t('markup.title')} query={draftQuery}>
      {(storedDraft) => <MarkupEditor uri={source.uri} photoSize={source.size} storedDraft={storedDraft} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
