import {I18nManager} from 'react-native';
import RNRestart from 'react-native-restart';

import type {LocaleService} from '../types';

// Android saves the direction asynchronously and does not report completion.
const SAVE_DELAY_MS = 200;

export const locale: LocaleService = {
  getSystemLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  isLayoutRtl: () => I18nManager.isRTL,
  async restartWithDirection(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    await new Promise<void>(resolve => setTimeout(resolve, SAVE_DELAY_MS));
    RNRestart.restart();
  },
};
