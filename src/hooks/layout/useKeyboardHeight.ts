import {useLayoutEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the height of the screen that the keyboard covers, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  const bottomInset = useSafeAreaInsets().bottom;
  const [reportedHeight, setReportedHeight] = useState<number>();

  useLayoutEffect(() => {
    // A keyboard that stays open during navigation sends the new screen no event.
    if (Keyboard.isVisible()) {
      setReportedHeight(Keyboard.metrics()?.height);
    }
    // Android has no `Will` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, event => {
        Keyboard.scheduleLayoutAnimation(event);
        setReportedHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener(`keyboard${phase}Hide`, event => {
        Keyboard.scheduleLayoutAnimation(event);
        setReportedHeight(undefined);
      }),
      // A screen that mounts while the iOS keyboard closes has missed `keyboardWillHide`.
      Keyboard.addListener('keyboardDidHide', () => setReportedHeight(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  if (reportedHeight === undefined) {
    return 0;
  }
  // Android reports the height above the navigation bar.
  return Platform.OS === 'android' ? reportedHeight + bottomInset : reportedHeight;
}
