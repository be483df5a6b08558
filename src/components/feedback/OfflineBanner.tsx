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

/** Renders nothing while the server is reachable, or without data: ErrorState reports that. */
export function OfflineBanner({message, savedAt}: OfflineBannerProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline || savedAt === 0) {
    return null;
  }

  function describeSaveTime(time: number) {
    return getKuwaitDay(time) === getKuwaitDay(Date.now())
      ? t('offline.savedAt', {time: formatTime(time)})
      : t('offline.savedOn', {date: formatDayAndMonth(time)});
  }
  const sentences = [savedAt !== undefined && describeSaveTime(savedAt), message].filter(Boolean);

  return (
    <Banner
      tone="warning"
      icon="offline"
      title={t('offline.title')}
      message={sentences.join(' ')}
    />
  );
}
