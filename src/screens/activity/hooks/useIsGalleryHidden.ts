import {useState} from 'react';
import {type SharedValue, useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

// The scroll offset at which the content reaches the header.
const THRESHOLD = 170;

export function useIsGalleryHidden(scrollOffset: SharedValue<number>): boolean {
  const [isHidden, setIsHidden] = useState(false);

  useAnimatedReaction(
    () => scrollOffset.get() > THRESHOLD,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== wasPastThreshold) {
        scheduleOnRN(setIsHidden, isPastThreshold);
      }
    },
  );

  return isHidden;
}
