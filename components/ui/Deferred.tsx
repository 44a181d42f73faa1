import { type ReactNode, useDeferredValue } from 'react';

/** For content below the first screenful: mounts `children` just after the screen is shown. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
