import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { isReadOnlyStatus } from '@/domain/overview';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useScaffold } from '@/hooks/useSnapshot';
import type { Account } from '@/services/account';
import { readDraft } from '@/services/draftService';
import type { ScaffoldWithSite } from '@/stores/snapshotStore';

import { MessageScreen } from './MessageScreen';
import { QueryScreen } from './QueryScreen';

type ScaffoldFormLoaderProps<Draft> = {
  title: string;
  scaffoldId: string;
  draftKey: string;
  children: (target: ScaffoldWithSite, storedDraft: Draft | null) => ReactNode;
};

function DraftLoader<Draft>({ title, scaffoldId, draftKey, children }: ScaffoldFormLoaderProps<Draft>) {
  const { t } = useTranslation();
  const target = useScaffold(scaffoldId);
  const loadDraft = useCallback((account: Account) => readDraft<Draft>(account, draftKey), [draftKey]);
  const query = useLocalQuery(loadDraft, target?.siteOverview.site.id);

  if (!target) return <UnavailableScreen />;
  const { status } = target.overview;
  if (isReadOnlyStatus(status)) {
    return (
      <MessageScreen
        screenTitle={title}
        title={t(`inspections.readOnly.${status}`)}
        message={t('inspections.readOnly.message')}
      />
    );
  }
  return (
    <QueryScreen title={title} query={query}>
      {(draft) => children(target, draft)}
    </QueryScreen>
  );
}

/** Shows a form once its draft is read, and only while its scaffold takes new records. */
export function ScaffoldFormLoader<Draft>(props: ScaffoldFormLoaderProps<Draft>) {
  // The key keeps one scaffold's answers from carrying over when the route's parameters change.
  return <DraftLoader key={props.draftKey} {...props} />;
}
