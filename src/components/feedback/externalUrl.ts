import i18next from 'i18next';
import {Linking} from 'react-native';

import {showToast} from './toast';

/** Opens `url` in another app, and shows `failureMessage` in a toast if no app handles it. */
export function openExternalUrl(
  url: string,
  failureMessage: string = i18next.t('profile.help.noApp'),
): void {
  Linking.openURL(url).catch(() => showToast('danger', failureMessage));
}
