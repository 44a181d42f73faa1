import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from './types';

export const viewCapturer: ViewCapturer = {
  // `importPhoto` compresses the result, so this step keeps the full quality.
  captureJpeg: (view) => captureRef(view, { format: 'jpg', quality: 1, result: 'tmpfile' }),
};
