import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesProvider, useServices } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useDeletedAccountCheck } from '@/hooks/useDeletedAccountCheck';
import { i18n } from '@/locales/i18n';
import type { DeviceServices } from '@/services/device/types';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { loadStoredSession, resetSession, useSessionStore } from '@/stores/sessionStore';

import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { useIncomingLinks } from './navigation/useIncomingLinks';
import { SignedInApp } from './SignedInApp';

function SessionSwitch() {
  const services = useServices();
  const session = useSessionStore();

  useEffect(() => {
    void loadStoredSession(services);
    return resetSession;
  }, [services]);

  useEffect(
    () => services.connectivity.subscribe((isOnline) => useConnectivityStore.setState({ isOnline })),
    [services],
  );

  useDeletedAccountCheck();

  switch (session.phase) {
    case 'restoring':
      return null;
    case 'failed':
      return <FailureScreen error={session.error} onRetry={() => loadStoredSession(services)} />;
    case 'signed_out':
      return <SignedOutNavigator />;
    case 'signed_in':
      return <SignedInApp key={session.account.token} account={session.account} />;
  }
}

export function App({ services }: { services: DeviceServices }) {
  // Outside the error boundary, so that "Retry" does not open the start-up link's screen again.
  useIncomingLinks(services.links);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesProvider services={services}>
              <StatusBar style="auto" />
              <ThemeProvider>
                <ErrorBoundary>
                  <SessionSwitch />
                </ErrorBoundary>
              </ThemeProvider>
            </ServicesProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
