import {useNavigation} from '@react-navigation/native';

import {useAuthStore} from '../../store/authStore';

function isSignedIn() {
  return useAuthStore.getState().token !== null;
}

/**
 * Returns a function that runs `action` for a signed-in user. A guest signs in first, and `action`
 * runs on the return to this screen; leaving sign-in discards it.
 */
export function useSignInRequirement(): (action: () => void) => void {
  const navigation = useNavigation();

  return action => {
    if (isSignedIn()) {
      action();
      return;
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (isSignedIn()) {
        action();
      }
    });
    navigation.navigate('SignIn', {channel: 'phone'});
  };
}
