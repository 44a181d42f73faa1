import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { DocumentPreview } from '@/components/reports/DocumentPreview';
import { LanguageChips } from '@/components/reports/LanguageChips';
import { ShareFooter } from '@/components/reports/ShareFooter';
import { StaleSyncNotice } from '@/components/reports/StaleSyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { STATUS_APPEARANCE } from '@/constants/statusAppearance';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useSite } from '@/hooks/useSnapshot';
import { getCurrentLanguage, i18n } from '@/locales/i18n';
import { buildTags } from '@/services/report/tagService';
import type { ScreenProps } from '@/types/navigation';

export function PrintTagsScreen({ route }: ScreenProps<'PrintTags'>) {
  const { t } = useTranslation();
  const { siteId, scaffoldId } = route.params;
  const { clock } = useServices();
  const siteOverview = useSite(siteId);
  const [language, setLanguage] = useState(getCurrentLanguage);
  // Follows the snapshot, so that a block that arrives during the preview replaces the tag.
  const document = useMemo(() => {
    if (!siteOverview?.isDownloaded) return null;
    const printedAt = clock.now().toISOString();
    return buildTags(siteOverview, { scaffoldId, printedAt, language, t: i18n.getFixedT(language) });
  }, [siteOverview, scaffoldId, language, clock]);
  if (!siteOverview) return <UnavailableScreen />;

  const header = <DetailHeader title={t('tags.print.title')} subtitle={siteOverview.site.name} />;
  if (!document) {
    return (
      <Screen header={header}>
        <LoadingState message={t('report.export.downloading')} />
      </Screen>
    );
  }
  const { tagCount, noEntryCount } = document;
  if (tagCount + noEntryCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState title={t('tags.print.emptyTitle')} message={t('tags.print.emptyMessage')} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<ShareFooter document={document} icon="print-outline" label={t('tags.print.share')} />}
      isScrollable={false}
    >
      <DocumentPreview document={document}>
        <LanguageChips value={language} onChange={setLanguage} />
        <View style={styles.counts}>
          {tagCount > 0 && (
            <Pill {...STATUS_APPEARANCE.released} label={t('tags.print.tagCount', { count: tagCount })} />
          )}
          {noEntryCount > 0 && (
            <Pill
              {...STATUS_APPEARANCE.blocked}
              label={t('tags.print.noEntryCount', { count: noEntryCount })}
            />
          )}
        </View>
        <StaleSyncNotice />
      </DocumentPreview>
    </Screen>
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
