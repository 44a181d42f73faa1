import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { ScaffoldFormLoader } from '@/components/forms/ScaffoldFormLoader';
import { QualifiedInspectionForm } from '@/components/inspections/QualifiedInspectionForm';
import { useAccount } from '@/contexts/AccountContext';
import { getChecklistDraftKey } from '@/domain/checklistDraft';
import { getSitePermissions } from '@/domain/permissions';
import type { QualifiedDraft } from '@/domain/qualifiedInspection';
import type { ScreenProps } from '@/types/navigation';

export function QualifiedInspectionScreen({ route }: ScreenProps<'QualifiedInspection'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { scaffoldId } = route.params;
  const title = t('terms.inspectionKind.qualified');
  return (
    <ScaffoldFormLoader<QualifiedDraft>
      title={title}
      scaffoldId={scaffoldId}
      draftKey={getChecklistDraftKey('qualified', scaffoldId)}
    >
      {({ overview, siteOverview }, storedDraft) =>
        getSitePermissions(siteOverview.site, account.id).canInspect ? (
          <QualifiedInspectionForm overview={overview} storedDraft={storedDraft} />
        ) : (
          <MessageScreen
            screenTitle={title}
            title={t('inspections.notQualified.title')}
            message={t('inspections.notQualified.message')}
          />
        )
      }
    </ScaffoldFormLoader>
  );
}
