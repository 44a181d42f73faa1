import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuHeader } from '@/components/navigation/MenuHeader';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/contexts/AccountContext';
import type { SiteOverview } from '@/domain/overview';
import { isStanding, listScaffoldIdsDueForCheck } from '@/domain/siteSummary';
import { useAction } from '@/hooks/useAction';
import { useMarkUnusedToday } from '@/hooks/useMarkUnusedToday';
import { useIsSiteMissing, useSitePermissions } from '@/hooks/useSnapshot';
import { editSite } from '@/services/siteService';

export function SiteHeader({ siteOverview }: { siteOverview: SiteOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { runAction } = useAction();
  const markUnusedToday = useMarkUnusedToday();
  const { site, isDownloaded, scaffolds } = siteOverview;
  const { canEditSite, canArchive } = useSitePermissions(site);
  const isMissing = useIsSiteMissing(isDownloaded);
  const dueScaffoldIds = listScaffoldIdsDueForCheck(siteOverview);
  const siteId = site.id;

  const actions: SheetAction[] = [];
  if (canEditSite && !site.archived) {
    actions.push({
      label: t('sites.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('SiteEditor', { siteId }),
    });
  }
  if (isDownloaded && !site.archived && scaffolds.some(isStanding)) {
    actions.push({
      label: t('sites.detail.printTags'),
      icon: 'print-outline',
      onPress: () => navigation.navigate('PrintTags', { siteId }),
    });
  }
  if (dueScaffoldIds.length > 0) {
    actions.push({
      label: t('terms.eventKind.unused_today'),
      description: t('events.unused.description', { count: dueScaffoldIds.length }),
      icon: 'pause-outline',
      onPress: () => void markUnusedToday(siteId, dueScaffoldIds),
    });
  }
  if (canArchive) {
    const change = site.archived ? 'restore' : 'archive';
    const icon = site.archived ? 'arrow-undo-outline' : 'archive-outline';
    actions.push({
      label: t(`sites.${change}.action`),
      icon,
      isDestructive: !site.archived,
      onPress: () =>
        void runAction({
          confirmation: {
            title: t(`sites.${change}.title`),
            message: t(`sites.${change}.message`),
            confirmLabel: t(`sites.${change}.confirm`),
            icon,
            isDestructive: !site.archived,
          },
          perform: () => editSite(account, siteId, { archived: !site.archived }),
          successMessage: t(`sites.${change}.saved`),
        }),
    });
  }

  return (
    <MenuHeader title={site.name} subtitle={site.address ?? undefined} actions={isMissing ? [] : actions} />
  );
}
