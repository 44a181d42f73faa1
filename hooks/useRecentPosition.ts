import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/types/records';
import { logError } from '@/utils/logError';

/** Reads the position while the form is filled in, so that saving never waits for it. */
export function useRecentPosition(): Coordinates | null {
  const { location } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(() => {
    location.getRecentPosition().then(setPosition, logError);
  }, [location]);
  return position;
}
