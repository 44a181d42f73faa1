import { useTranslation } from 'react-i18next';

import { ScaffoldFormLoader } from '@/components/forms/ScaffoldFormLoader';
import { DailyCheckForm } from '@/components/inspections/DailyCheckForm';
import { type ChecklistDraft, getChecklistDraftKey } from '@/domain/checklistDraft';
import { useToday } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';

export function DailyCheckScreen({ route }: ScreenProps<'DailyCheck'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { scaffoldId, roundScaffoldIds } = route.params;
  // The key starts the check again at midnight: yesterday's answers say nothing about today.
  return (
    <ScaffoldFormLoader<ChecklistDraft>
      key={today}
      title={t('terms.inspectionKind.daily')}
      scaffoldId={scaffoldId}
      draftKey={getChecklistDraftKey('daily', scaffoldId)}
    >
      {(target, storedDraft) => (
        <DailyCheckForm
          target={target}
          storedDraft={storedDraft}
          today={today}
          roundScaffoldIds={roundScaffoldIds}
        />
      )}
    </ScaffoldFormLoader>
  );
}
