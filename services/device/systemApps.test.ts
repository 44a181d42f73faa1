import * as Linking from 'expo-linking';

import { systemApps } from './systemApps';

jest.mock('expo-linking');

test.each([
  ['0711 / 12 34-56', 'tel:0711123456'],
  ['(0711) 123456', 'tel:0711123456'],
  ['+49 (0)711 123456', 'tel:+49711123456'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await systemApps.callPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
