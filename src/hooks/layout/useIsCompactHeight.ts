import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MAX_COMPACT_HEIGHT = 740;

/** Returns whether the screen is short for the user's text size, so that pictures must give way. */
export function useIsCompactHeight(): boolean {
  const {height} = useSafeAreaFrame();
  const {fontScale} = useWindowDimensions();
  return height / Math.max(fontScale, 1) <= MAX_COMPACT_HEIGHT;
}
