import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RetryNotice } from '@/components/ui/RetryNotice';
import type { DateRange } from '@/domain/reportRange';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Account } from '@/services/account';
import { countInspections } from '@/services/report/reportData';
import { joinDetails } from '@/utils/formatText';

type ReportContentsRowProps = { siteId: string; range: DateRange };

/** Says what the chosen period holds, before the report is built. */
export function ReportContentsRow({ siteId, range: { from, to } }: ReportContentsRowProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const loadCounts = useCallback(
    (account: Account) => countInspections(account, siteId, { from, to }),
    [siteId, from, to],
  );
  const query = useLocalQuery(loadCounts, siteId);

  if (query.phase === 'loading') return null;
  if (query.phase === 'failed') {
    return <RetryNotice message={getErrorMessage(query.error)} onRetry={query.retry} />;
  }
  const { qualified, daily } = query.data;
  const isEmpty = qualified + daily === 0;
  const counts = joinDetails(
    t('report.export.qualifiedCount', { count: qualified }),
    t('report.export.dailyCount', { count: daily }),
  );
  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        tone={isEmpty ? 'grey' : 'accent'}
        title={t(isEmpty ? 'report.noInspections' : 'terms.inspectionRecord')}
        subtitle={isEmpty ? t('report.export.emptyHint') : counts}
      />
    </ListGroup>
  );
}
