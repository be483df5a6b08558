import type {ComponentType} from 'react';

export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LocaleService {
  /** Returns the phone's locale identifier, such as `ar-KW`. */
  getSystemLocale(): string;
  isLayoutRtl(): boolean;
  /** Restarts the app, because the layout direction is read only at start-up. */
  restartWithDirection(isRtl: boolean): Promise<void>;
}

export interface PaymentPageProps {
  pageUrl: string;
  returnUrl: string;
  /** Called when the page navigates to `returnUrl`. It says nothing about the payment's result. */
  onReturn: () => void;
  /** Called when the page fails to load or its process is terminated. */
  onError: () => void;
}

export interface PickedImage {
  /** A local address that an Image can display. */
  uri: string;
  /** The value that FormData uploads as the image's file. */
  file: Blob;
}

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that shows a code, so many times for one code. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface CameraService {
  /** A hook. Its result is updated when the user returns from the phone's settings. */
  usePermission(): {
    hasPermission: boolean;
    canRequestPermission: boolean;
    requestPermission(): Promise<boolean>;
  };
  openSettings(): Promise<void>;
  /** Fills its parent with the camera's picture. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The path, in the link table, of the screen that a press opens. */
  path: string;
}

export interface NotificationPermissions {
  isAllowed: boolean;
  /** Without exact alarms, Android can show a scheduled notification up to an hour late. */
  allowsExactAlarms: boolean;
}

export interface NotificationService {
  getPermissions(): Promise<NotificationPermissions>;
  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Displays `notification` after `delayMs`, even if the app is closed by then. */
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Returns the ids of the scheduled notifications that have not been displayed yet. */
  getScheduledIds(): Promise<string[]>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Removes the displayed notifications too. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each press, including one that launched the app. Returns the function that stops. */
  subscribeToPresses(listener: (path: string) => void): () => void;
}

/** Everything that needs a native module. An entry point passes an implementation to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  locale: LocaleService;
  camera: CameraService;
  notifications: NotificationService;
  PaymentPage: ComponentType<PaymentPageProps>;
  /** Opens the photo library. Resolves to an empty array if the user cancels. */
  pickImages: (maxCount: number) => Promise<PickedImage[]>;
  /** Opens the system's share sheet. It also resolves if the user cancels. */
  shareText: (message: string) => Promise<unknown>;
}
