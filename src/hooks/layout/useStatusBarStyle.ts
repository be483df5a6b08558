import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

/**
 * Sets the colour of the status bar's text while the screen is focused. React Native's StatusBar
 * has no effect on iOS, where the native stack's view controllers decide the style.
 */
export function useStatusBarStyle(statusBarStyle: 'light' | 'dark'): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      // A tab sets the option of the stack screen that contains its navigator.
      (navigation.getParent() ?? navigation).setOptions({statusBarStyle});
    }
  }, [isFocused, navigation, statusBarStyle]);
}
