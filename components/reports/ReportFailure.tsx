import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ReportTooLargeError } from '@/services/report/reportService';

type ReportFailureProps = { error: unknown; onRetry: () => void };

export function ReportFailure({ error, onRetry }: ReportFailureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const title = t('report.export.failed');

  if (!(error instanceof ReportTooLargeError)) {
    return <ErrorState title={title} message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState illustration="error" title={title} message={t('report.export.tooLarge')}>
      <Button variant="outline" label={t('report.export.changePeriod')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
