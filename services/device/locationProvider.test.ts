import * as Location from 'expo-location';

import { locationProvider, POSITION_TIMEOUT_MS } from './locationProvider';

jest.mock('expo-location');
const library = jest.mocked(Location);

const POSITION = { coords: { latitude: 48.78, longitude: 9.18 } } as Location.LocationObject;

function setPermission(granted: boolean): void {
  const response = { granted } as Location.LocationPermissionResponse;
  library.requestForegroundPermissionsAsync.mockResolvedValue(response);
  library.getForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  setPermission(true);
});

describe('requestPosition', () => {
  test('returns the coordinates', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(POSITION);

    expect(await locationProvider.requestPosition()).toEqual({
      status: 'found',
      coordinates: { lat: 48.78, lng: 9.18 },
    });
  });

  test('reports a denied permission', async () => {
    setPermission(false);

    expect(await locationProvider.requestPosition()).toEqual({ status: 'denied' });
  });

  test('reports switched-off location as unavailable', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await locationProvider.requestPosition()).toEqual({ status: 'unavailable' });
  });

  test('gives up when no fix arrives', async () => {
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const result = locationProvider.requestPosition();
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('getRecentPosition', () => {
  test('returns the last known position', async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(true);
    library.getLastKnownPositionAsync.mockResolvedValue(POSITION);

    expect(await locationProvider.getRecentPosition()).toEqual({ lat: 48.78, lng: 9.18 });
  });

  test('waits for a fix when no recent position is known', async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(true);
    library.getLastKnownPositionAsync.mockResolvedValue(null);
    library.getCurrentPositionAsync.mockResolvedValue(POSITION);

    expect(await locationProvider.getRecentPosition()).toEqual({ lat: 48.78, lng: 9.18 });
  });

  test('never prompts', async () => {
    setPermission(false);

    expect(await locationProvider.getRecentPosition()).toBeNull();
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});
