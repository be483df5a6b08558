import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler} from 'react-native';

import {clearSearchAndFilters} from '../../../store/filtersStore';

/** While `isEnabled`, Android's Back clears the search and the filters instead of closing the app. */
export function useFilterClearingOnBack({isEnabled}: {isEnabled: boolean}): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSearchAndFilters();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled]),
  );
}
