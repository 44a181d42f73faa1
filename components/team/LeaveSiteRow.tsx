import { useNavigation, StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { leaveSite } from '@/services/teamService';
import type { Site } from '@/types/records';

export function LeaveSiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { isRunning, runAction } = useAction();

  function handleLeave(): void {
    void runAction({
      confirmation: {
        icon: 'exit-outline',
        title: t('team.leave.title', { site: site.name }),
        message: t('team.leave.message'),
        confirmLabel: t('team.leave.confirm'),
        isDestructive: true,
      },
      async perform() {
        await leaveSite(account, site.id);
        navigation.dispatch(StackActions.popTo('Tabs'));
      },
      successMessage: t('team.leave.done'),
    });
  }

  return (
    <ListRow
      icon="exit-outline"
      tone="red"
      title={t('team.leave.action')}
      titleColor="red"
      trailing={isRunning && <RowSpinner />}
      disabled={isRunning}
      onPress={handleLeave}
    />
  );
}
