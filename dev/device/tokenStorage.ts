import type {TokenStorage} from '../../src/device/types';

const TOKEN_KEY = 'dev.token';

export const tokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
