/** Supplies the parts of React Native that react-native-web leaves out. */
import type {ReactNode} from 'react';
import {BackHandler, I18nManager, TextInput, View} from 'react-native';

import {locale} from './device/locale';

const isRTL = locale.isLayoutRtl();
const directionAttributes = {dir: isRTL ? 'rtl' : 'ltr', lang: isRTL ? 'ar' : 'en'};

const backListeners: (() => boolean)[] = [];

/** Escape acts as Android's back button: the newest listener that returns true consumes it. */
function emulateBackButton() {
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => boolean) {
      backListeners.unshift(listener);
      return {remove: () => backListeners.splice(backListeners.indexOf(listener), 1)};
    },
  });
  document.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      backListeners.some(listener => listener());
    }
  });
}

export function patchReactNativeWeb() {
  Object.assign(document.documentElement, directionAttributes);
  Object.assign(I18nManager, {isRTL, getConstants: () => ({isRTL})});
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('#phone :is(input, textarea):focus'),
  });
  emulateBackButton();
}

export function DirectionRoot({children}: {children: ReactNode}) {
  return (
    <View {...directionAttributes} className="flex-1">
      {children}
    </View>
  );
}
