import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { logError } from '@/utils/logError';

type FailureScreenProps = { error: unknown; onRetry: () => Promise<void> | void };

/** Replaces the whole app when its data cannot be read or a render throws. */
export function FailureScreen({ error, onRetry }: FailureScreenProps) {
  const getErrorMessage = useErrorMessage();
  useEffect(() => {
    logError(error);
    hideSplashScreen();
  }, [error]);
  return (
    <Screen>
      <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
    </Screen>
  );
}
