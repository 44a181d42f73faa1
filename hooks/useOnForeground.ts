import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(listener: () => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && notifyListener(),
    );
    return () => subscription.remove();
  }, []);
}
