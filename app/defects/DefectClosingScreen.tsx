import { useTranslation } from 'react-i18next';

import { ClosingForm } from '@/components/defects/ClosingForm';
import { DefectLoader } from '@/components/defects/DefectLoader';
import { ScaffoldFormLoader } from '@/components/forms/ScaffoldFormLoader';
import { type ClosingValues, getClosingDraftKey } from '@/domain/defectForm';
import type { ScreenProps } from '@/types/navigation';

export function DefectClosingScreen({ route }: ScreenProps<'DefectClosing'>) {
  const { t } = useTranslation();
  const { defectId, isRestored } = route.params;
  return (
    <DefectLoader defectId={defectId}>
      {(defect) => (
        <ScaffoldFormLoader<ClosingValues>
          title={t('defects.closing.title')}
          scaffoldId={defect.scaffold_id}
          draftKey={getClosingDraftKey(defectId)}
        >
          {({ overview }, storedDraft) => (
            <ClosingForm
              defect={defect}
              scaffoldLabel={overview.scaffold.label}
              storedDraft={storedDraft}
              isRestored={isRestored}
            />
          )}
        </ScaffoldFormLoader>
      )}
    </DefectLoader>
  );
}
