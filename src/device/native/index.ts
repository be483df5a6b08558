import {Linking, Share} from 'react-native';
import {useCameraPermission} from 'react-native-vision-camera';

import type {DeviceServices} from '../types';
import {locale} from './locale';
import {notifications} from './notifications';
import {PaymentWebView} from './PaymentWebView';
import {pickImages} from './pickImages';
import {QrCamera} from './QrCamera';
import {tokenStorage} from './tokenStorage';

export const nativeDeviceServices: DeviceServices = {
  tokenStorage,
  locale,
  camera: {
    usePermission: useCameraPermission,
    openSettings: () => Linking.openSettings(),
    QrScanner: QrCamera,
  },
  notifications,
  PaymentPage: PaymentWebView,
  pickImages,
  shareText: message => Share.share({message}),
};
