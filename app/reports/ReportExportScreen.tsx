import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { LanguageChips } from '@/components/reports/LanguageChips';
import { ReportContentsRow } from '@/components/reports/ReportContentsRow';
import { ReportRangeFields } from '@/components/reports/ReportRangeFields';
import { StaleSyncNotice } from '@/components/reports/StaleSyncNotice';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { getDefaultRange, isValidRange } from '@/domain/reportRange';
import { compareNames } from '@/domain/textInput';
import { useSite, useSites, useToday } from '@/hooks/useSnapshot';
import { getCurrentLanguage } from '@/locales/i18n';
import type { ScreenProps } from '@/types/navigation';

export function ReportExportScreen({ route, navigation }: ScreenProps<'ReportExport'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const sites = useSites();
  const siteOverview = useSite(siteId);
  const today = useToday();
  const [range, setRange] = useState(getDefaultRange(today));
  const [language, setLanguage] = useState(getCurrentLanguage);
  if (!siteOverview) return <UnavailableScreen />;

  const { site, isDownloaded } = siteOverview;
  const canExport = isDownloaded && isValidRange(range);
  const siteOptions = sites
    .map((overview) => ({ value: overview.site.id, label: overview.site.name }))
    .sort((left, right) => compareNames(left.label, right.label));

  // "All" differs from site to site, so the period starts afresh.
  function selectSite(nextSiteId: string): void {
    if (nextSiteId === siteId) return;
    navigation.setParams({ siteId: nextSiteId });
    setRange(getDefaultRange(today));
  }

  const previewButton = (
    <Button
      icon="eye-outline"
      label={t('report.export.preview')}
      disabled={!canExport}
      onPress={() => navigation.navigate('ReportPreview', { siteId, range, language })}
    />
  );

  return (
    <Screen
      header={<DetailHeader title={t('report.export.title')} />}
      footer={<Footer primary={previewButton} />}
    >
      {isDownloaded ? (
        <StaleSyncNotice />
      ) : (
        <Notice tone="yellow" icon="cloud-download-outline" message={t('report.export.downloading')} />
      )}
      <SelectField
        label={t('terms.site')}
        icon="business-outline"
        options={siteOptions}
        value={siteId}
        onChange={selectSite}
      />
      <ReportRangeFields key={siteId} site={site} value={range} onChange={setRange} />
      <Field label={t('report.export.language')}>
        <LanguageChips value={language} onChange={setLanguage} />
      </Field>
      {canExport && <ReportContentsRow siteId={siteId} range={range} />}
    </Screen>
  );
}
