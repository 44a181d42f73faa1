import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionTile, ActionTileRow } from '@/components/ui/ActionTile';
import type { Site } from '@/types/records';

export function SiteShortcuts({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { siteId: site.id };
  return (
    <ActionTileRow>
      <ActionTile
        icon="document-text-outline"
        label={t('sites.detail.exportPdf')}
        onPress={() => navigation.navigate('ReportExport', params)}
      />
      <ActionTile
        icon="people-outline"
        label={t('sites.detail.team')}
        onPress={() => navigation.navigate('Team', params)}
      />
      {!site.archived && (
        <ActionTile
          icon="thunderstorm-outline"
          label={t('events.title')}
          onPress={() => navigation.navigate('ReportEvent', params)}
        />
      )}
    </ActionTileRow>
  );
}
