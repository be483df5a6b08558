import type {LocaleService} from '../../src/device/types';

const DIRECTION_KEY = 'dev.direction';

export function restartPreview(): void {
  location.replace('/');
}

export const locale: LocaleService = {
  getSystemLocale: () => navigator.language,
  isLayoutRtl() {
    const direction = localStorage.getItem(DIRECTION_KEY);
    // Like a phone, the preview follows the system language until the app sets a direction.
    return direction ? direction === 'rtl' : navigator.language.startsWith('ar');
  },
  async restartWithDirection(isRtl) {
    localStorage.setItem(DIRECTION_KEY, isRtl ? 'rtl' : 'ltr');
    restartPreview();
  },
};
