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
};
