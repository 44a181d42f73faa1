import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuHeader } from '@/components/navigation/MenuHeader';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/contexts/AccountContext';
import type { ScaffoldOverview } from '@/domain/overview';
import { useAction } from '@/hooks/useAction';
import { useMarkUnusedToday } from '@/hooks/useMarkUnusedToday';
import { useSitePermissions } from '@/hooks/useSnapshot';
import { dismantleScaffold } from '@/services/scaffoldService';
import type { Site } from '@/types/records';

type ScaffoldHeaderProps = { overview: ScaffoldOverview; site: Site; isReadOnly: boolean };

export function ScaffoldHeader({ overview, site, isReadOnly }: ScaffoldHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { runAction } = useAction();
  const markUnusedToday = useMarkUnusedToday();
  const { canDismantle } = useSitePermissions(site);
  const { scaffold, status, todayCheck } = overview;
  const params = { siteId: site.id, scaffoldId: scaffold.id };

  const actions: SheetAction[] = [
    {
      label: t('scaffolds.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('ScaffoldEditor', params),
    },
    {
      label: t('events.title'),
      icon: 'thunderstorm-outline',
      onPress: () => navigation.navigate('ReportEvent', params),
    },
  ];
  if (todayCheck === 'due') {
    actions.push({
      label: t('terms.eventKind.unused_today'),
      description: t('events.unused.description', { count: 1 }),
      icon: 'pause-outline',
      onPress: () => void markUnusedToday(site.id, [scaffold.id]),
    });
  }
  if (status !== 'loading') {
    actions.push({
      label: t('scaffolds.printTag'),
      description: status === 'released' ? undefined : t('scaffolds.printSignHint'),
      icon: 'print-outline',
      onPress: () => navigation.navigate('PrintTags', params),
    });
  }
  if (canDismantle) {
    actions.push({
      label: t('scaffolds.dismantle.action'),
      icon: 'remove-circle-outline',
      isDestructive: true,
      onPress: () =>
        void runAction({
          confirmation: {
            title: t('scaffolds.dismantle.title'),
            message: t('scaffolds.dismantle.message'),
            confirmLabel: t('scaffolds.dismantle.confirm'),
            icon: 'remove-circle-outline',
            isDestructive: true,
          },
          perform: () => dismantleScaffold(account, scaffold.id),
          successMessage: t('scaffolds.dismantle.saved'),
        }),
    });
  }

  return <MenuHeader title={scaffold.label} subtitle={site.name} actions={isReadOnly ? [] : actions} />;
}
