import {createContext, use} from 'react';

import type {DeviceServices} from './types';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) {
    throw new Error('useDeviceServices must be called below DeviceServicesContext');
  }
  return deviceServices;
}
