import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { QrScannerProps } from '@/services/device/types';

import type { DeviceSettings } from './deviceState';

/** Takes a code's text from the field "QR code content" when it is submitted. */
export function createScannerStandIn(settings: DeviceSettings): ComponentType<QrScannerProps> {
  return function ScannerStandIn({ onScan, onPermissionDenied }: QrScannerProps) {
    const reportDenial = useEffectEvent(onPermissionDenied);
    const isDenied = settings.cameraPermission === 'denied';

    useEffect(() => {
      if (isDenied) reportDenial();
    }, [isDenied]);

    if (isDenied) return null;
    return (
      <View style={styles.camera}>
        <TextInput
          accessibilityLabel="QR code content"
          placeholder="QR code content"
          placeholderTextColor="dimgray"
          style={styles.input}
          onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  camera: { flex: 1, padding: 16, backgroundColor: 'black' },
  input: { minHeight: 48, paddingHorizontal: 12, borderRadius: 12, color: 'black', backgroundColor: 'white' },
});
