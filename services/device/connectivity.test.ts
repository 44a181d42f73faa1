import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
const library = jest.mocked(NetInfo);

test("turns off the library's probe of a Google address", () => {
  createConnectivity();

  expect(library.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s, whatever the probe says', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  library.addEventListener.mock.lastCall?.[0]({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
