import {useEffect, useEffectEvent} from 'react';

import type {CameraService, QrScannerProps} from '../../src/device/types';
import {useSwitches} from '../switches';

const SCAN_EVENT = 'dev:scan';

/** Holds a QR code with `text` in front of the fake camera. */
export function showCodeToCamera(text: string) {
  dispatchEvent(new CustomEvent(SCAN_EVENT, {detail: text}));
}

function FakeQrScanner({isActive, isTorchOn, onScan}: QrScannerProps) {
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    const listener = (event: Event) => reportScan((event as CustomEvent<string>).detail);
    if (isActive) {
      addEventListener(SCAN_EVENT, listener);
      return () => removeEventListener(SCAN_EVENT, listener);
    }
  }, [isActive]);

  return <div className="fake-camera" data-active={isActive} data-torch={isTorchOn} />;
}

export const camera: CameraService = {
  usePermission() {
    const hasPermission = useSwitches(switches => switches.allowsCamera);
    return {
      hasPermission,
      canRequestPermission: false,
      requestPermission: async () => hasPermission,
    };
  },
  async openSettings() {
    useSwitches.setState({allowsCamera: true});
  },
  QrScanner: FakeQrScanner,
};
