import {useState} from 'react';
import {type SharedValue, useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useGalleryHeight} from './useGalleryHeight';

// The header with a typical status bar.
const HEADER_HEIGHT = 110;

export function useIsGalleryHidden(scrollOffset: SharedValue<number>): boolean {
  const threshold = useGalleryHeight() - HEADER_HEIGHT;
  const [isHidden, setIsHidden] = useState(false);

  useAnimatedReaction(
    () => scrollOffset.get() > threshold,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== wasPastThreshold) {
        scheduleOnRN(setIsHidden, isPastThreshold);
      }
    },
  );

  return isHidden;
}
