import { useEffect, useEffectEvent } from 'react';

/** Each opened link gives new route `params`, so the same link can be tried again after a network error. */
export function useLinkedCode(params: { code?: string } | undefined, onCode: (code: string) => void): void {
  const handleCode = useEffectEvent(onCode);
  useEffect(() => {
    if (params?.code) handleCode(params.code);
  }, [params]);
}
