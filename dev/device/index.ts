import type {DeviceServices} from '../../src/device/types';
import {locale} from './locale';
import {PaymentFrame} from './PaymentFrame';
import {pickImages} from './pickImages';
import {tokenStorage} from './tokenStorage';

export const browserDeviceServices: DeviceServices = {
  tokenStorage,
  locale,
  PaymentPage: PaymentFrame,
  pickImages,
};
