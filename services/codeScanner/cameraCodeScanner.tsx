import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CodeScanner, ViewfinderProps } from './types';

function Viewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const cameraCodeScanner: CodeScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
