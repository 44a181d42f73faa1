import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { DEFAULT_DAILY_TEMPLATE } from '@/domain/checklists';
import { compareNames } from '@/domain/textInput';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useSitePermissions, useSites } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';
import type { Site } from '@/types/records';
import { joinDetails } from '@/utils/formatText';

function TemplateSiteRow({ site, onPress }: { site: Site; onPress: () => void }) {
  const { t } = useTranslation();
  const { canEditSite } = useSitePermissions(site);
  const count = (site.daily_template ?? DEFAULT_DAILY_TEMPLATE).length;
  return (
    <ListRow
      icon="business-outline"
      title={site.name}
      subtitle={joinDetails(
        t(site.daily_template ? 'settings.template.customCount' : 'settings.template.defaultCount', {
          count,
        }),
        !canEditSite && t('settings.template.viewOnly'),
      )}
      trailing={canEditSite ? undefined : <Icon name="lock-closed-outline" size={18} color="textSecondary" />}
      onPress={onPress}
    />
  );
}

export function TemplateSitesScreen({ navigation }: ScreenProps<'TemplateSites'>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const overviews = useSites();
  const sites = useMemo(
    () =>
      overviews
        .map(({ site }) => site)
        .filter((site) => !site.archived)
        .sort((left, right) => compareNames(left.name, right.name)),
    [overviews],
  );
  const header = <DetailHeader title={t('settings.template.title')} />;

  if (sites.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState title={t('settings.template.noSites')} message={t('settings.template.noSitesMessage')}>
          <Button
            icon="add"
            label={t('settings.template.createSite')}
            onPress={() => navigation.navigate('SiteEditor', {})}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={sites}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <PageTitle
            variant="title"
            title={t('settings.template.chooseSite')}
            subtitle={t('settings.template.chooseSiteMessage')}
          />
        }
        ListHeaderComponentStyle={styles.listHeader}
        renderItem={({ item: site, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === sites.length - 1}>
            <TemplateSiteRow
              site={site}
              onPress={() => navigation.navigate('TemplateEditor', { siteId: site.id })}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: spacing.md },
});
