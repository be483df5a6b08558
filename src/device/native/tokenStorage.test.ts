import AsyncStorage from '@react-native-async-storage/async-storage';

import {tokenStorage} from './tokenStorage';

// Behaves as the library does on iOS, where a missing key gives undefined.
jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
    clear: async () => items.clear(),
  };
});

beforeEach(() => AsyncStorage.setItem('preferences', '{}'));

it('loads the saved token', async () => {
  await tokenStorage.saveToken('token');

  expect(await tokenStorage.loadToken()).toBe('token');
});

it('discards the token of an earlier installation', async () => {
  await tokenStorage.saveToken('token');

  await AsyncStorage.clear();

  expect(await tokenStorage.loadToken()).toBeNull();
});

it('loads null after the token is deleted', async () => {
  await tokenStorage.saveToken('token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.loadToken()).toBeNull();
});
