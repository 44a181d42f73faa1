import { useTranslation } from 'react-i18next';

import { ExplanationItem } from '@/components/settings/ExplanationItem';
import { formatSectionsAsText, listItemSections } from '@/components/sync/outboxItemContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import type { DeletedAccount } from '@/services/deletedAccountService';
import { discardDeletedAccount } from '@/stores/deletedAccountStore';

export function DeletedAccountNotice({ account }: { account: DeletedAccount }) {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useErrorAlert();
  const { runAction } = useAction();
  const { email, unsentItems, isRemoved } = account;
  const count = unsentItems.length;

  function getExplanation(): string {
    if (isRemoved) return t('auth.deletedAccount.removed', { email });
    return count > 0
      ? t('auth.deletedAccount.unsent', { email, count })
      : t('auth.deletedAccount.draft', { email });
  }

  function shareUnsentItems(): Promise<void> {
    const sections = unsentItems.flatMap((item) => listItemSections(t, item));
    return services.shareSheet.shareText(formatSectionsAsText(sections)).catch(showError);
  }

  function discardAccount(): Promise<boolean> {
    return runAction({
      confirmation: {
        icon: 'trash-outline',
        title: t('auth.deletedAccount.discardTitle'),
        message: t('auth.deletedAccount.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      },
      perform: () => discardDeletedAccount(services, account),
      successMessage: t('auth.deletedAccount.discarded'),
    });
  }

  return (
    <Card>
      <ExplanationItem
        icon={isRemoved ? 'trash-outline' : 'cloud-offline-outline'}
        tone={isRemoved ? 'grey' : 'yellow'}
        title={t('auth.deletedAccount.title')}
        text={getExplanation()}
      />
      {count > 0 && (
        <Button
          variant="outline"
          icon="share-outline"
          label={t('auth.deletedAccount.share')}
          onPress={shareUnsentItems}
        />
      )}
      {!isRemoved && (
        <Button
          variant="neutral"
          icon="trash-outline"
          label={t('auth.deletedAccount.discard')}
          onPress={discardAccount}
        />
      )}
    </Card>
  );
}
