import {useTranslation} from 'react-i18next';

import {formatTime} from '../../i18n/formatters';
import type {WaitlistOffer} from '../../services/generated/models';
import {Banner} from '../feedback/Banner';

export function OfferBanner({qty, offerExpiresAt}: Omit<WaitlistOffer, 'id'>) {
  const {t} = useTranslation();

  return (
    <Banner
      tone="info"
      icon="timer"
      message={t('waitlist.offer.reserved', {count: qty, time: formatTime(offerExpiresAt)})}
    />
  );
}
