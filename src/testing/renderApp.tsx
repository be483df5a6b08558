import './queryTimers';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {onlineManager} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';

import {AppProviders} from '../AppProviders';
import {AppNavigation} from '../navigation/AppNavigation';
import type {RootStackParamList} from '../navigation/types';
import type {Language, UserResponse} from '../services/generated/models';
import {recordServerTime} from '../services/serverClock';
import {useFiltersStore} from '../store/filtersStore';
import {clearPendingPayment} from '../store/pendingPaymentStore';
import {usePreferencesStore} from '../store/preferencesStore';
import {useRegistrationDraftStore} from '../store/registrationDraftStore';
import {useScanQueueStore} from '../store/scanQueueStore';
import {buildUser, CURRENT_TIME} from './builders';
import {createFakeDeviceServices} from './fakeDeviceServices';
import {fakeApi} from './fakeNetwork';

beforeEach(async () => {
  useFiltersStore.setState(useFiltersStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useRegistrationDraftStore.setState(useRegistrationDraftStore.getInitialState());
  useScanQueueStore.setState(useScanQueueStore.getInitialState());
  clearPendingPayment();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  recordServerTime(CURRENT_TIME);
});

interface RenderOptions {
  /** The signed-in user, or null for a guest. */
  user?: UserResponse | null;
  language?: Language;
}

/** Renders the whole app on one screen, with a fake network and fake device services. */
export async function renderApp<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
  {language = 'en', user = buildUser({language})}: RenderOptions = {},
) {
  const deviceServices = createFakeDeviceServices(language, user && 'test-token');
  if (user) {
    fakeApi.onGet('/me').reply(200, user);
  }

  await render(
    <AppProviders apiUrl="http://127.0.0.1" deviceServices={deviceServices}>
      <AppNavigation initialState={{routes: [{name, params}]}} />
    </AppProviders>,
  );
  return deviceServices;
}
