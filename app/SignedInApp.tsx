import { useMemo } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '@/contexts/AccountContext';
import { useAutomaticSync } from '@/hooks/useAutomaticSync';
import { useSnapshotUpdates } from '@/hooks/useSnapshotUpdates';
import type { Account } from '@/services/account';
import { createSnapshotStore } from '@/stores/snapshotStore';

import { FailureScreen } from './FailureScreen';
import { SignedInNavigator } from './navigation/SignedInNavigator';

export function SignedInApp({ account }: { account: Account }) {
  const context = useMemo(() => ({ account, snapshotStore: createSnapshotStore(account) }), [account]);
  const isLoaded = useStore(context.snapshotStore, (state) => state.snapshot !== null);
  const error = useStore(context.snapshotStore, (state) => state.error);
  useSnapshotUpdates(context);
  useAutomaticSync(account);

  if (error)
    return <FailureScreen error={error} onRetry={() => context.snapshotStore.getState().refresh('all')} />;
  if (!isLoaded) return null;
  return (
    <AccountContext value={context}>
      <SignedInNavigator />
    </AccountContext>
  );
}
