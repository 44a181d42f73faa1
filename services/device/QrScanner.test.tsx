import { render } from '@testing-library/react-native';
import {
  CameraView,
  useCameraPermissions,
  type BarcodeScanningResult,
  type PermissionResponse,
} from 'expo-camera';

import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null), useCameraPermissions: jest.fn() }));

function renderScanner(permission: { granted: boolean } | null) {
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission as PermissionResponse | null, jest.fn(), jest.fn()]);
  const props = { onScan: jest.fn(), onPermissionDenied: jest.fn() };
  render(<QrScanner {...props} />);
  return props;
}

function showCode(data: string): void {
  jest.mocked(CameraView).mock.lastCall?.[0].onBarcodeScanned?.({ data } as BarcodeScanningResult);
}

beforeEach(() => jest.clearAllMocks());

test('reports a code once while it stays in view', () => {
  const { onScan } = renderScanner({ granted: true });

  ['first', 'first', 'second'].forEach(showCode);

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('reports a denied camera and does not open it', () => {
  const { onPermissionDenied } = renderScanner({ granted: false });

  expect(onPermissionDenied).toHaveBeenCalledTimes(1);
  expect(CameraView).not.toHaveBeenCalled();
});

test('reports no denial while the prompt is open', () => {
  const { onPermissionDenied } = renderScanner(null);

  expect(onPermissionDenied).not.toHaveBeenCalled();
});
