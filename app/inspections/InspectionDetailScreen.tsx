import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { AnswerList } from '@/components/inspections/AnswerList';
import { InspectionSummary } from '@/components/inspections/InspectionSummary';
import { DetailHeader } from '@/components/navigation/DetailHeader';
import { RecordSyncNotice } from '@/components/sync/RecordSyncNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countAnswers } from '@/domain/checklistDraft';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Account } from '@/services/account';
import { findInspection } from '@/services/inspectionService';
import type { ScreenProps } from '@/types/navigation';

export function InspectionDetailScreen({ route }: ScreenProps<'InspectionDetail'>) {
  const { t } = useTranslation();
  const { inspectionId } = route.params;
  const query = useLocalQuery(
    useCallback((account: Account) => findInspection(account, inspectionId), [inspectionId]),
  );
  const title = t('inspections.detail.title');
  return (
    <QueryScreen title={title} query={query}>
      {(inspection) =>
        inspection ? (
          <Screen
            header={
              <DetailHeader
                title={t(`terms.inspectionKind.${inspection.kind}`)}
                subtitle={inspection.scaffold_label}
              />
            }
          >
            <RecordSyncNotice recordId={inspection.id} />
            <InspectionSummary inspection={inspection} />
            <SectionHeader title={t('inspections.answerCounts', countAnswers(inspection.answers))} />
            <AnswerList answers={inspection.answers} />
          </Screen>
        ) : (
          <MessageScreen
            screenTitle={title}
            title={t('inspections.missing.title')}
            message={t('inspections.missing.message')}
          />
        )
      }
    </QueryScreen>
  );
}
