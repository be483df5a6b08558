/** Simulates the space that the phone's keyboard takes. Sheets do not react to it in a browser. */
import {Keyboard, type KeyboardEvent, type KeyboardMetrics} from 'react-native';

import {useSwitches} from './switches';

const KEYBOARD_HEIGHT = 300;

type KeyboardListener = (event: Partial<KeyboardEvent>) => void;

const subscriptions = new Set<{eventName: string; listener: KeyboardListener}>();
let metrics: KeyboardMetrics | undefined;

function opensKeyboard(target: EventTarget | null) {
  return (
    target instanceof Element &&
    target.matches('#phone :is(input, textarea):not([role="dialog"] *)')
  );
}

function setKeyboardVisible(isVisible: boolean) {
  if (isVisible === Keyboard.isVisible()) {
    return;
  }
  const phone = document.getElementById('phone')!;
  const height = isVisible ? KEYBOARD_HEIGHT : 0;
  const screenY = phone.clientHeight - height;
  const endCoordinates = {screenX: 0, screenY, width: phone.clientWidth, height};
  metrics = isVisible ? endCoordinates : undefined;
  phone.style.setProperty('--keyboard-height', `${height}px`);
  for (const {eventName, listener} of subscriptions) {
    if (eventName === (isVisible ? 'keyboardDidShow' : 'keyboardDidHide')) {
      listener({endCoordinates});
    }
  }
}

export function installKeyboard(): void {
  Object.assign(Keyboard, {
    isVisible: () => metrics !== undefined,
    metrics: () => metrics,
    scheduleLayoutAnimation: () => undefined,
    addListener(eventName: string, listener: KeyboardListener) {
      const subscription = {eventName, listener};
      subscriptions.add(subscription);
      return {remove: () => subscriptions.delete(subscription)};
    },
  });
  document.addEventListener('focusin', ({target}) => {
    if (opensKeyboard(target)) {
      setKeyboardVisible(useSwitches.getState().showsKeyboard);
    }
  });
  // Closing on blur would move a button away between its press and its release.
  document.addEventListener(
    'click',
    () => {
      if (!opensKeyboard(document.activeElement)) {
        setKeyboardVisible(false);
      }
    },
    {capture: true},
  );
}
