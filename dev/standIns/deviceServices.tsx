import { Text, TextInput } from 'react-native';

import { TEST_PHOTO_URI } from '@/dev/testing/testPhoto';
import type { DatePickerProps, DeviceServices, HtmlPreviewProps } from '@/services/device/types';

import { createCoreStandIns, type CoreStandIns, type StandInOptions } from './coreServices';
import { createScannerStandIn } from './createScannerStandIn';
import { createDeviceRecords, createDeviceSettings, type DeviceSettings } from './deviceState';
import { createRecordingServices, type DeviceControls } from './recordingServices';

export type DeviceStandIns = CoreStandIns & DeviceServices & { device: DeviceControls };

/** `fireEvent.changeText` with a `YYYY-MM-DD` date picks it and closes the picker. */
function DatePicker({ value, accessibilityLabel, onChange, onClose }: DatePickerProps) {
  function pickDate(date: string): void {
    onChange(date);
    onClose();
  }
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={pickDate}
    />
  );
}

function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
  return <Text accessibilityLabel={accessibilityLabel}>{html}</Text>;
}

/** One phone for screen tests in Jest. `device` sets permissions and connectivity, and reads the records. */
export function createDeviceStandIns(
  options: StandInOptions & { settings?: Partial<DeviceSettings> },
): DeviceStandIns {
  const core = createCoreStandIns(options);
  const settings = createDeviceSettings(options.settings);
  const { services, device } = createRecordingServices({
    server: core.server,
    clock: core.clock,
    settings,
    records: createDeviceRecords(),
    choosePhotos: async () => [TEST_PHOTO_URI],
  });
  return {
    ...core,
    ...services,
    imageEncoder: { encodeJpeg: async (sourceUri) => sourceUri },
    viewCapturer: { captureJpeg: async () => TEST_PHOTO_URI },
    views: { DatePicker, HtmlPreview, QrScanner: createScannerStandIn(settings) },
    device,
  };
}
