import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Account } from '@/services/account';
import { findDefect } from '@/services/defectService';
import type { Defect, Stored } from '@/types/records';

type DefectLoaderProps = { defectId: string; children: (defect: Stored<Defect>) => ReactNode };

export function DefectLoader({ defectId, children }: DefectLoaderProps) {
  const { t } = useTranslation();
  const query = useLocalQuery(useCallback((account: Account) => findDefect(account, defectId), [defectId]));
  const title = t('terms.defect');
  return (
    <QueryScreen title={title} query={query}>
      {(defect) =>
        defect ? (
          children(defect)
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
