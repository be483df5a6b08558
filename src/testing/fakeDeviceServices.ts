import type {DeviceServices, PickedImage} from '../device/types';
import type {Language} from '../services/generated/models';

/** The permissions of the fake phone. A test sets them before it renders the app. */
export const fakePermissions = {
  allowsCamera: true,
  allowsNotifications: true,
  allowsExactAlarms: true,
};

beforeEach(() => {
  Object.assign(fakePermissions, {
    allowsCamera: true,
    allowsNotifications: true,
    allowsExactAlarms: true,
  });
});

function createAsyncMock() {
  return jest.fn(async () => undefined);
}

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
      restartWithDirection: createAsyncMock(),
    },
    camera: {
      usePermission: () => ({
        hasPermission: fakePermissions.allowsCamera,
        canRequestPermission: false,
        requestPermission: async () => fakePermissions.allowsCamera,
      }),
      openSettings: createAsyncMock(),
      /** Its last call holds the `onScan` prop. */
      QrScanner: jest.fn(() => null),
    },
    notifications: {
      getPermissions: async () => ({
        isAllowed: fakePermissions.allowsNotifications,
        allowsExactAlarms: fakePermissions.allowsExactAlarms,
      }),
      requestPermission: createAsyncMock(),
      openSettings: createAsyncMock(),
      openAlarmSettings: createAsyncMock(),
      displayNotification: createAsyncMock(),
      scheduleNotification: createAsyncMock(),
      cancelScheduledNotifications: createAsyncMock(),
      cancelAllNotifications: createAsyncMock(),
      subscribeToPresses: jest.fn(() => () => undefined),
    },
    /** Its last call holds the `onReturn` and `onError` props. */
    PaymentPage: jest.fn(() => null),
    pickImages: jest.fn(async (_maxCount: number): Promise<PickedImage[]> => []),
  } satisfies DeviceServices;
}
