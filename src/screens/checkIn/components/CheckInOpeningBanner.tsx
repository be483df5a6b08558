import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import {formatRelativeDateTime} from '../../../i18n/formatters';
import type {RosterSession} from '../../../services/generated/models';
import {isCheckInOpen, isScannable} from '../../../utils/checkInWindow';
const CLOCK_INTERVAL_MS = 10_000;

/** Says when check-in for `session` opens. It renders nothing from that time on. */
export function CheckInOpeningBanner({session}: {session: RosterSession}) {
  const {t} = useTranslation();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);

  if (!isScannable(session, currentTime) || isCheckInOpen(session, currentTime)) {
    return null;
  }
  const time = formatRelativeDateTime(session.checkInOpensAt, currentTime);
  return <Banner tone="info" icon="clock" message={t('checkIn.roster.opensAt', {time})} />;
}
