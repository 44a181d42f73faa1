import * as Linking from 'expo-linking';

import type { SystemApps } from './types';

/** "+49 (0)30 12-34" dials as +49301234: the bracketed trunk prefix is not dialled after a country code. */
function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/(\d\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export const systemApps: SystemApps = {
  openSettings: () => Linking.openSettings(),
  async callPhoneNumber(phoneNumber) {
    await Linking.openURL(`tel:${toDialString(phoneNumber)}`);
  },
};
