import {useIsSignedIn} from '../../store/authStore';
import {usePreferencesStore} from '../../store/preferencesStore';

/** Returns the tabs on which the app starts: the staff console, if the user left it open. */
export function useHomeRouteName(): 'Tabs' | 'StaffTabs' {
  const isSignedIn = useIsSignedIn();
  const isStaffMode = usePreferencesStore(state => state.isStaffMode);
  return isSignedIn && isStaffMode ? 'StaffTabs' : 'Tabs';
}
