import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import type { SiteOverview } from '@/domain/overview';
import { listScaffoldIdsDueForCheck } from '@/domain/siteSummary';

/** Starts the round of daily checks. Renders nothing when none is due. */
export function RoundFooter({ siteOverview }: { siteOverview: SiteOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roundScaffoldIds = listScaffoldIdsDueForCheck(siteOverview);
  const [scaffoldId] = roundScaffoldIds;
  if (scaffoldId === undefined) return null;
  return (
    <Footer
      primary={
        <Button
          icon="walk"
          label={t('sites.detail.startChecks', { dueCount: roundScaffoldIds.length })}
          onPress={() => navigation.navigate('DailyCheck', { scaffoldId, roundScaffoldIds })}
        />
      }
    />
  );
}
