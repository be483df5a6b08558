import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {QrScannerProps} from '../types';

// A new array would create a new camera output on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Composes Camera and the scanner output, because the library's CodeScanner has no torch. */
export function QrCamera({isActive, isTorchOn, onScan, onError}: QrScannerProps) {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
  const torchMode = isTorchOn ? 'on' : 'off';

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // Setting any mode fails on a camera that is stopped or has no torch.
      torchMode={isActive && device.hasTorch ? torchMode : undefined}
      onError={onError}
    />
  );
}
