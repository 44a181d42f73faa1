import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { checkForDeletedAccounts, resetDeletedAccounts } from '@/stores/deletedAccountStore';
import { useSessionStore } from '@/stores/sessionStore';
import { logError } from '@/utils/logError';

import { useOnForeground } from './useOnForeground';

/** Checks at start-up, when a session starts or ends, on reconnect and on foreground. */
export function useDeletedAccountCheck(): void {
  const services = useServices();
  const phase = useSessionStore((session) => session.phase);
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const isSessionKnown = phase === 'signed_in' || phase === 'signed_out';

  useEffect(() => {
    if (isSessionKnown) checkForDeletedAccounts(services).catch(logError);
  }, [services, isSessionKnown, phase, isOnline]);

  useOnForeground(() => {
    if (isSessionKnown) checkForDeletedAccounts(services).catch(logError);
  });

  // A report ends with the Sign-in screen that showed it.
  useEffect(() => (phase === 'signed_out' ? resetDeletedAccounts : undefined), [phase]);
}
