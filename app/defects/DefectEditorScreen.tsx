import { useTranslation } from 'react-i18next';

import { DefectForm } from '@/components/defects/DefectForm';
import { ScaffoldFormLoader } from '@/components/forms/ScaffoldFormLoader';
import { type DefectValues, getDefectDraftKey } from '@/domain/defectForm';
import type { ScreenProps } from '@/types/navigation';

export function DefectEditorScreen({ route }: ScreenProps<'DefectEditor'>) {
  const { t } = useTranslation();
  const { scaffoldId, finding } = route.params;
  return (
    <ScaffoldFormLoader<DefectValues>
      title={t('defects.editor.title')}
      scaffoldId={scaffoldId}
      draftKey={getDefectDraftKey(scaffoldId, finding?.questionKey)}
    >
      {({ overview }, storedDraft) => (
        <DefectForm overview={overview} finding={finding} storedDraft={storedDraft} />
      )}
    </ScaffoldFormLoader>
  );
}
