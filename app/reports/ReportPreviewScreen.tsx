import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { DocumentPreview } from '@/components/reports/DocumentPreview';
import { ReportFailure } from '@/components/reports/ReportFailure';
import { ReportProgress } from '@/components/reports/ReportProgress';
import { ShareFooter } from '@/components/reports/ShareFooter';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useReportDocument } from '@/hooks/useReportDocument';
import { useSite } from '@/hooks/useSnapshot';
import { formatRange } from '@/services/report/formatRecord';
import type { ScreenProps } from '@/types/navigation';

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { t } = useTranslation();
  const { siteId, range, language } = route.params;
  const siteOverview = useSite(siteId);
  const report = useReportDocument(siteId, range, language);
  if (!siteOverview) return <UnavailableScreen />;

  const header = <DetailHeader title={t('report.export.previewTitle')} subtitle={formatRange(range)} />;
  if (report.phase !== 'loaded') {
    return (
      <Screen header={header}>
        {report.phase === 'loading' ? (
          <ReportProgress progress={report.progress} />
        ) : (
          <ReportFailure error={report.error} onRetry={report.retry} />
        )}
      </Screen>
    );
  }

  const { document } = report;
  return (
    <Screen
      header={header}
      footer={<ShareFooter document={document} icon="share-outline" label={t('report.export.share')} />}
      isScrollable={false}
    >
      <DocumentPreview document={document}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('report.export.zoomHint')}
        </Text>
        {document.missingPhotoCount > 0 && (
          <Notice
            tone="yellow"
            icon="image-outline"
            message={t('report.export.missingPhotos', { count: document.missingPhotoCount })}
            action={{ label: t('common.retry'), onPress: report.retry }}
          />
        )}
      </DocumentPreview>
    </Screen>
  );
}
