import {CameraView} from 'expo-camera';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {QrCameraProps} from './types';

export function QrCamera({onScan, onFailure}: QrCameraProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{barcodeTypes: ['qr']}}
      onBarcodeScanned={({data}) => onScan(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
