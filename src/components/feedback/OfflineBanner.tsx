import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {formatDayAndMonth, formatTime} from '../../i18n/formatters';
import {getKuwaitDay} from '../../utils/kuwaitTime';
import {Banner} from './Banner';

interface OfflineBannerProps {
  /** Says what is unavailable, or what still works. */
  message?: string;
  /** The `dataUpdatedAt` of the query on screen; 0 if it has no data. */
  savedAt?: number;
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({message, savedAt = 0}: OfflineBannerProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline) {
    return null;
  }
  const savedText =
    getKuwaitDay(savedAt) === getKuwaitDay(Date.now())
      ? t('offline.savedAt', {time: formatTime(savedAt)})
      : t('offline.savedOn', {date: formatDayAndMonth(savedAt)});
  const sentences = [savedAt > 0 && savedText, message].filter(Boolean);

  return (
    <Banner
      tone="warning"
      icon="offline"
      title={t('offline.title')}
      message={sentences.join(' ')}
    />
  );
}
