import { useMemo } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '@/contexts/AccountContext';
import { useAutomaticSync } from '@/hooks/useAutomaticSync';
import { useNotificationUpdates } from '@/hooks/useNotificationUpdates';
import { useSnapshotUpdates } from '@/hooks/useSnapshotUpdates';
import type { Account } from '@/services/account';
import { useSessionStore } from '@/stores/sessionStore';
import { createSnapshotStore } from '@/stores/snapshotStore';

import { PasswordPromptScreen } from './auth/PasswordPromptScreen';
import { FailureScreen } from './FailureScreen';
import { SignedInNavigator } from './navigation/SignedInNavigator';

export function SignedInApp({ account }: { account: Account }) {
  const context = useMemo(() => ({ account, snapshotStore: createSnapshotStore(account) }), [account]);
  const isLoaded = useStore(context.snapshotStore, (state) => state.snapshot !== null);
  const error = useStore(context.snapshotStore, (state) => state.error);
  const isPasswordPromptOpen = useSessionStore(
    (session) => session.phase === 'signed_in' && session.isPasswordPromptOpen,
  );
  useSnapshotUpdates(context);
  useAutomaticSync(account);
  useNotificationUpdates(context);

  if (error)
    return <FailureScreen error={error} onRetry={() => context.snapshotStore.getState().refresh('all')} />;
  if (!isLoaded) return null;
  return (
    <AccountContext value={context}>
      {isPasswordPromptOpen ? <PasswordPromptScreen /> : <SignedInNavigator />}
    </AccountContext>
  );
}
