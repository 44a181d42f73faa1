import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineOnlyNotice } from '@/components/sync/OnlineOnlyNotice';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { requestDeletion } from '@/services/deletionService';

import { ExplanationItem } from './ExplanationItem';

const CONSEQUENCES = [
  { key: 'delay', icon: 'time-outline', tone: 'accent' },
  { key: 'removed', icon: 'trash-outline', tone: 'red' },
  { key: 'kept', icon: 'document-text-outline', tone: 'grey' },
  { key: 'sites', icon: 'business-outline', tone: 'grey' },
] as const;

export function DeletionRow() {
  const { t } = useTranslation();
  const account = useAccount();
  const { isRunning, runAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleConfirm(): void {
    setIsSheetOpen(false);
    void runAction({ perform: () => requestDeletion(account), successMessage: t('settings.deletion.done') });
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="red"
        title={t('settings.deletion.action')}
        titleColor="red"
        trailing={isRunning ? <RowSpinner /> : undefined}
        disabled={isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('settings.deletion.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <OnlineOnlyNotice message={t('settings.deletion.offline')} />
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ExplanationItem
            key={key}
            icon={icon}
            tone={tone}
            title={t(`settings.deletion.${key}.title`)}
            text={t(`settings.deletion.${key}.text`)}
          />
        ))}
        <Button variant="danger" label={t('settings.deletion.confirm')} onPress={handleConfirm} />
        <Button variant="neutral" label={t('common.cancel')} onPress={() => setIsSheetOpen(false)} />
      </BottomSheet>
    </>
  );
}
