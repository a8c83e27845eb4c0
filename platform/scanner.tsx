import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Scanner, ScannerViewProps } from '@/lib/dependencies';

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scanner: Scanner = {
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied',
  View: ScannerView,
};
