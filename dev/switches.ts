import {onlineManager} from '@tanstack/react-query';
import {AxiosError} from 'axios';
import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {apiClient} from '../src/services/apiClient';

export interface Switches {
  isOffline: boolean;
  allowsCamera: boolean;
  allowsNotifications: boolean;
  allowsExactAlarms: boolean;
  showsKeyboard: boolean;
}

/** The simulated conditions of the phone. They survive a restart of the preview. */
export const useSwitches = create(
  persist<Switches>(
    () => ({
      isOffline: false,
      allowsCamera: true,
      allowsNotifications: true,
      allowsExactAlarms: true,
      showsKeyboard: false,
    }),
    {name: 'dev.switches'},
  ),
);

/** Makes the app's requests fail as they do without a network while `isOffline` is on. */
export function installOfflineSwitch(): void {
  apiClient.interceptors.request.use(config => {
    if (useSwitches.getState().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  useSwitches.subscribe(({isOffline}) => onlineManager.setOnline(!isOffline));
}
