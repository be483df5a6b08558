import i18next from 'i18next';
import {Linking} from 'react-native';

import {showToast} from './toast';

/** Opens `url` in another app, and shows a toast if no app handles it. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('danger', i18next.t('profile.help.noApp')));
}
