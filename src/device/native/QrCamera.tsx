import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef, useCameraDevice} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {QrScannerProps} from '../types';

// A new array would create a new camera output on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Composes Camera and the scanner output, because the library's CodeScanner has no torch. */
export function QrCamera({isActive, isTorchOn, onScan, onError}: QrScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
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
  // Android rejects any torch mode until the camera has started.
  const canSetTorch = isRunning && device?.hasTorch === true;

  // The `torchMode` prop would report a rejected or superseded change as a camera failure.
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
    }
  }, [canSetTorch, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
