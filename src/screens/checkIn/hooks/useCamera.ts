import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {useDeviceServices} from '../../../device/DeviceServicesContext';
import {useIsInForeground} from '../../../hooks/connectivity/useIsInForeground';

interface CameraProblem {
  kind: 'unrequested' | 'denied' | 'failed';
  resolve: () => void;
}

interface CameraState {
  /** Why the camera cannot run, if it cannot. */
  problem: CameraProblem | undefined;
  /** False while another screen or another app is in front. */
  isActive: boolean;
  reportError: () => void;
}

/** Asks for the camera permission on mount, and returns whether the camera can run. */
export function useCamera(): CameraState {
  const {camera} = useDeviceServices();
  const permission = camera.usePermission();
  const [hasFailed, setHasFailed] = useState(false);
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  const requestMissingPermission = useEffectEvent(() => {
    if (!permission.hasPermission && permission.canRequestPermission) {
      void permission.requestPermission();
    }
  });
  useEffect(() => requestMissingPermission(), []);

  function getProblem(): CameraProblem | undefined {
    if (permission.hasPermission) {
      return hasFailed ? {kind: 'failed', resolve: () => setHasFailed(false)} : undefined;
    }
    return permission.canRequestPermission
      ? {kind: 'unrequested', resolve: () => permission.requestPermission()}
      : {kind: 'denied', resolve: () => camera.openSettings()};
  }

  return {
    problem: getProblem(),
    isActive: isScreenFocused && isInForeground,
    reportError: () => setHasFailed(true),
  };
}
