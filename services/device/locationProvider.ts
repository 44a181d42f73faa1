import * as Location from 'expo-location';

import type { Coordinates } from '@/types/records';

import type { LocationProvider } from './types';

export const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION_MAX_AGE_MS = 5 * 60_000;

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** expo-location has no timeout, and rejects when location is switched off. Both resolve to null here. */
function waitForPosition(mayShowUserSettingsDialog: boolean): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const locationProvider: LocationProvider = {
  async requestPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const position = await waitForPosition(true);
    return position ? { status: 'found', coordinates: toCoordinates(position) } : { status: 'unavailable' };
  },
  async getRecentPosition() {
    const permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return null;
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_POSITION_MAX_AGE_MS })) ??
      (await waitForPosition(false));
    return position && toCoordinates(position);
  },
};
