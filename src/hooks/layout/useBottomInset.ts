import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useKeyboardHeight} from './useKeyboardHeight';

const MIN_BOTTOM_INSET = 16;

/** Returns the padding that keeps content clear of the home indicator. */
export function useSafeBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** Returns the padding that lifts a screen above the keyboard, which covers the home indicator. */
export function useKeyboardInset(): number {
  return Math.max(0, useKeyboardHeight() - useSafeBottomInset() + MIN_BOTTOM_INSET);
}

/** Returns the padding that ends scrolling content clear of the tab bar or the home indicator. */
export function useScrollBottomInset(): number {
  const safeInset = useSafeBottomInset();
  return (use(BottomTabBarHeightContext) ?? safeInset) + MIN_BOTTOM_INSET;
}
