import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Calls `refetch` when the user comes back to the screen, which stays mounted in between. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const navigation = useNavigation();

  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}
