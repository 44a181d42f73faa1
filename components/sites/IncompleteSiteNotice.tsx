import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import type { SiteOverview } from '@/domain/overview';
import { useAction } from '@/hooks/useAction';
import { useIsSiteMissing } from '@/hooks/useSnapshot';
import { removeMissingSite } from '@/services/siteService';

import { DownloadProgressCard } from './DownloadProgressCard';

/** Says why a site that is not downloaded shows no status. */
export function IncompleteSiteNotice({ siteOverview }: { siteOverview: SiteOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { runAction } = useAction();
  const isMissing = useIsSiteMissing(siteOverview.isDownloaded);
  const { site } = siteOverview;

  function handleRemove(): void {
    void runAction({
      confirmation: {
        icon: 'trash-outline',
        title: t('sites.missing.removeTitle', { site: site.name }),
        message: t('sites.missing.removeMessage'),
        confirmLabel: t('sites.missing.removeConfirm'),
        isDestructive: true,
      },
      async perform() {
        await removeMissingSite(account, site.id);
        navigation.dispatch(StackActions.popTo('Tabs'));
      },
      successMessage: t('sites.missing.removed'),
    });
  }

  if (isMissing) {
    return (
      <Notice
        tone="yellow"
        icon="warning-outline"
        title={t('sites.missing.title')}
        message={t('sites.missing.message')}
        action={{ label: t('sites.missing.remove'), onPress: handleRemove }}
      />
    );
  }
  return (
    <>
      <Notice icon="cloud-download-outline" message={t('sites.detail.loading')} />
      <DownloadProgressCard />
    </>
  );
}
