import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { consumeInterruptedRoutes } from '@/services/interruptedPickService';
import { logError } from '@/utils/logError';

/** Reopens the screens that Android closed with the app while the camera was open. The last one takes the photo. */
export function InterruptedPickRestorer() {
  const account = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    consumeInterruptedRoutes(account)
      .then((routes) => {
        for (const route of routes) {
          const params = route === routes.at(-1) ? { ...route.params, isRestored: true } : route.params;
          navigation.dispatch(StackActions.push(route.name, params));
        }
      })
      .catch(logError);
  }, [account, navigation]);

  return null;
}
