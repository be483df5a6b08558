import type {DeviceServices, LocalNotification, PickedImage} from '../device/types';
import type {Language} from '../services/generated/models';

/** The permissions of the fake phone. A test sets them before it renders the app. */
export const fakePermissions = {
  allowsCamera: true,
  allowsNotifications: true,
  allowsExactAlarms: true,
};

function buildEmptyNotifications() {
  return {
    scheduled: [] as LocalNotification[],
    displayed: [] as LocalNotification[],
    /** The path of the notification whose press launches the app. */
    launchPath: null as string | null,
  };
}

/** The notifications of the fake phone. */
export const fakeNotifications = buildEmptyNotifications();

beforeEach(() => {
  Object.assign(fakeNotifications, buildEmptyNotifications());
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
      async displayNotification(notification) {
        fakeNotifications.displayed.push(notification);
      },
      async scheduleNotification(notification) {
        fakeNotifications.scheduled.push(notification);
      },
      getScheduledIds: async () => fakeNotifications.scheduled.map(({id}) => id),
      async cancelScheduledNotification(id) {
        fakeNotifications.scheduled = fakeNotifications.scheduled.filter(item => item.id !== id);
      },
      async cancelAllNotifications() {
        Object.assign(fakeNotifications, {scheduled: [], displayed: []});
      },
      subscribeToPresses(listener) {
        if (fakeNotifications.launchPath) {
          listener(fakeNotifications.launchPath);
        }
        return () => undefined;
      },
    },
    /** Its last call holds the `onReturn` and `onError` props. */
    PaymentPage: jest.fn(() => null),
    pickImages: jest.fn(async (_maxCount: number): Promise<PickedImage[]> => []),
    shareText: createAsyncMock(),
  } satisfies DeviceServices;
}
