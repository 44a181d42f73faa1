import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { PhotoProgress } from '@/hooks/useReportDocument';

export function ReportProgress({ progress }: { progress: PhotoProgress | null }) {
  const { t } = useTranslation();
  if (!progress) return <LoadingState message={t('report.export.loadingRecords')} />;
  return (
    <EmptyState title={t('report.export.loadingPhotos')}>
      <ProgressBar {...progress} label={t('report.export.loadingPhotos')} />
    </EmptyState>
  );
}
