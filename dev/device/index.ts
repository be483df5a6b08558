import type {DeviceServices} from '../../src/device/types';
import {camera} from './camera';
import {locale} from './locale';
import {notifications} from './notifications';
import {PaymentFrame} from './PaymentFrame';
import {pickImages} from './pickImages';
import {tokenStorage} from './tokenStorage';

export const browserDeviceServices: DeviceServices = {
  tokenStorage,
  locale,
  camera,
  notifications,
  PaymentPage: PaymentFrame,
  pickImages,
  // eslint-disable-next-line no-alert -- The dialog stands in for the system's share sheet.
  shareText: async message => window.prompt('Share sheet', message),
};
