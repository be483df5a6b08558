import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

import type {TokenStorage} from '../types';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
  async loadToken() {
    // The iOS keychain keeps a token after the app is removed. Only a new installation has no keys.
    if ((await AsyncStorage.getAllKeys()).length === 0) {
      await EncryptedStorage.clear();
    }
    // iOS resolves with undefined for a missing key.
    return (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null;
  },
  async saveToken(token) {
    await EncryptedStorage.setItem(TOKEN_KEY, token);
  },
  async deleteToken() {
    // removeItem rejects on iOS for a missing key, and the token is the only item.
    await EncryptedStorage.clear();
  },
};
