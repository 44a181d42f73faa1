import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './types';

/** Android reads the MIME type and iOS the uniform type identifier. */
const TYPE_IDENTIFIERS = { 'application/pdf': 'com.adobe.pdf', 'image/jpeg': 'public.jpeg' };

export const shareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
