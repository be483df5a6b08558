import {CommonActions, useNavigation} from '@react-navigation/native';

import type {RootStackParamList} from '../../../navigation/types';
import {usePreferencesStore} from '../../../store/preferencesStore';

const SIGN_IN_ROUTE_NAMES: string[] = [
  'Welcome',
  'SignIn',
  'VerifyCode',
  'SignUp',
] satisfies (keyof RootStackParamList)[];

/** Returns a function that goes back to the screen that asked for sign-in, or else to Home. */
export function useLeaveSignIn(): () => void {
  const navigation = useNavigation();

  return () => {
    usePreferencesStore.setState({hasPassedWelcome: true});
    navigation.dispatch(state => {
      const routes = state.routes.filter(route => !SIGN_IN_ROUTE_NAMES.includes(route.name));
      if (routes.length === 0) {
        return CommonActions.reset({routes: [{name: 'Tabs'}]});
      }
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  };
}
