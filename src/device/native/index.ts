import type {DeviceServices} from '../types';
import {locale} from './locale';
import {PaymentWebView} from './PaymentWebView';
import {pickImages} from './pickImages';
import {tokenStorage} from './tokenStorage';

export const nativeDeviceServices: DeviceServices = {
  tokenStorage,
  locale,
  PaymentPage: PaymentWebView,
  pickImages,
};
