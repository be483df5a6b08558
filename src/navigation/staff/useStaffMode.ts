import {CommonActions, useNavigation} from '@react-navigation/native';

import {usePreferencesStore} from '../../store/preferencesStore';

interface StaffModeActions {
  openConsole: () => void;
  leaveConsole: () => void;
}

/** Switches between the participant's tabs and the console, and saves the choice. */
export function useStaffMode(): StaffModeActions {
  const navigation = useNavigation();

  function setStaffMode(isStaffMode: boolean) {
    usePreferencesStore.setState({isStaffMode});
    navigation.dispatch(
      CommonActions.reset({routes: [{name: isStaffMode ? 'StaffTabs' : 'Tabs'}]}),
    );
  }

  return {openConsole: () => setStaffMode(true), leaveConsole: () => setStaffMode(false)};
}
