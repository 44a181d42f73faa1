import { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScannerProps } from './types';

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const lastText = useRef<string | null>(null);
  const reportDenial = useEffectEvent(onPermissionDenied);
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) reportDenial();
  }, [isDenied]);

  // The camera reports a code for as long as it stays in view.
  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (data === lastText.current) return;
    lastText.current = data;
    onScan(data);
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={styles.camera}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcode}
    />
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
