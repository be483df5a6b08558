import type {DeviceServices, PickedImage} from '../device/types';
import type {Language} from '../services/generated/models';

export function createFakeDeviceServices(language: Language, initialToken: string | null) {
  let token = initialToken;

  return {
    tokenStorage: {
      loadToken: async () => token,
      async saveToken(newToken: string) {
        token = newToken;
      },
      async deleteToken() {
        token = null;
      },
    },
    locale: {
      getSystemLocale: () => `${language}-KW`,
      isLayoutRtl: () => language === 'ar',
      restartWithDirection: jest.fn(async () => undefined),
    },
    /** Its last call holds the `onReturn` and `onError` props. */
    PaymentPage: jest.fn(() => null),
    pickImages: jest.fn(async (_maxCount: number): Promise<PickedImage[]> => []),
  } satisfies DeviceServices;
}
