import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns the width of the view that receives `onLayout`. It is 0 before the first layout. */
export function useMeasuredWidth(): {width: number; onLayout: (event: LayoutChangeEvent) => void} {
  const [width, setWidth] = useState(0);

  function onLayout({nativeEvent}: LayoutChangeEvent) {
    // A screen that another one covers can report a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return {width, onLayout};
}
