import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapturer } from './viewCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// With `width` and `height`, iOS counts points and Android enlarges a smaller bitmap.
test('captures a JPEG file at the view’s own size', async () => {
  const view = {} as View;
  jest.mocked(captureRef).mockResolvedValue('file:///cache/capture.jpg');

  expect(await viewCapturer.captureJpeg(view)).toBe('file:///cache/capture.jpg');
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'jpg', quality: 1, result: 'tmpfile' });
});
