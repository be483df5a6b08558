import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the padding that keeps a header clear of the status bar. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top + 8, 16);
}
