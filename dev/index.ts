/* eslint-disable @typescript-eslint/no-require-imports -- Each side's imports throw on the other platform. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  const { startPreview } = require('./browser/startPreview') as typeof import('./browser/startPreview');
  void startPreview();
} else {
  const { startOnPhone } = require('./startOnPhone') as typeof import('./startOnPhone');
  startOnPhone();
}
