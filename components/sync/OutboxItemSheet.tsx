import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { sizes, spacing } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { forbidsUse, listEntryIds, type OutboxItem } from '@/domain/outboxItems';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { discardOutboxItem } from '@/services/outboxService';
import { getOwnPhotoPath } from '@/services/photoPaths';
import { showConfirmation, showToast } from '@/stores/feedbackStore';

import { ItemSectionList } from './ItemSectionList';
import { formatSectionsAsText, listItemSections } from './outboxItemContent';
import { formatItemTitle } from './outboxTexts';

type OutboxItemSheetProps = { item: OutboxItem; onClose: () => void };

/** Shows what an unsent item holds, and lets the user pass it on by other means. */
export function OutboxItemSheet({ item, onClose }: OutboxItemSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { files, shareSheet } = useServices();
  const showError = useErrorAlert();
  const sections = listItemSections(t, item);

  async function sharePhoto(photoId: string): Promise<void> {
    const uri = await files.getUri(getOwnPhotoPath(account, photoId, 'full'));
    if (uri === null) showToast(t('sync.photo.unavailable'), 'error');
    else await shareSheet.shareFile(uri, 'image/jpeg');
  }

  async function discardItem(): Promise<void> {
    const isBlock = item.entries.some((entry) => entry.state === 'failed' && forbidsUse(entry.mutation));
    const isConfirmed = await showConfirmation({
      title: t('sync.discardDialog.title'),
      message: t(isBlock ? 'sync.discardDialog.blockMessage' : 'sync.discardDialog.message'),
      icon: 'trash-outline',
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardOutboxItem(account, item.groupId);
    onClose();
    showToast(t('sync.discarded'), 'info');
  }

  return (
    <BottomSheet isVisible title={formatItemTitle(t, item)} onClose={onClose}>
      <View style={styles.buttons}>
        <Button
          variant="outline"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareSheet.shareText(formatSectionsAsText(sections)).catch(showError)}
          style={styles.button}
        />
        {item.failedEntry && (
          <Button
            variant="neutral"
            icon="trash-outline"
            label={t('common.discard')}
            onPress={() => discardItem().catch(showError)}
            style={styles.button}
          />
        )}
      </View>
      <ListGroup>
        {listEntryIds(item, 'upload_photo').map((photoId, index) => (
          <ListRow
            key={photoId}
            leading={<PhotoThumbnail photo={{ id: photoId }} size={sizes.touchTarget} />}
            title={t('sync.sharePhoto', { number: index + 1 })}
            onPress={() => void sharePhoto(photoId).catch(showError)}
          />
        ))}
      </ListGroup>
      {sections.map((section, index) => (
        <ItemSectionList key={index} section={section} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
