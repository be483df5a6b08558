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

/** Everything that needs a native module. An entry point passes an implementation to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  locale: LocaleService;
  PaymentPage: ComponentType<PaymentPageProps>;
  /** Opens the photo library. Resolves to an empty array if the user cancels. */
  pickImages: (maxCount: number) => Promise<PickedImage[]>;
}
