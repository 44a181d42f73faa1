import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { hasOpenRedDefect, type ScaffoldOverview } from '@/domain/overview';
import { useSitePermissions } from '@/hooks/useSnapshot';
import type { Site } from '@/types/records';

export function ScaffoldFooter({ overview, site }: { overview: ScaffoldOverview; site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { scaffoldId: overview.scaffold.id };
  // An inspection must list every block, and an incomplete download may lack some.
  const canInspect = useSitePermissions(site).canInspect && overview.status !== 'loading';
  const isInspectionNext = canInspect && overview.status !== 'released' && !hasOpenRedDefect(overview);

  return (
    <Footer
      isSplitByLabel
      secondary={
        canInspect && (
          <Button
            variant={isInspectionNext ? 'primary' : 'outline'}
            label={t('terms.inspectionKind.qualified')}
            onPress={() => navigation.navigate('QualifiedInspection', params)}
          />
        )
      }
      primary={
        <Button
          variant={isInspectionNext ? 'outline' : 'primary'}
          icon={canInspect ? undefined : 'checkbox-outline'}
          label={t('terms.inspectionKind.daily')}
          onPress={() => navigation.navigate('DailyCheck', params)}
        />
      }
    />
  );
}
