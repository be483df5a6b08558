import {useTranslation} from 'react-i18next';

import {formatCountdown} from '../../utils/countdown';
import {Badge} from '../primitives/Badge';

export function HoldBadge({secondsLeft}: {secondsLeft: number}) {
  const {t} = useTranslation();

  if (secondsLeft === 0) {
    return <Badge icon="timer" label={t('bookings.states.hold_expired')} />;
  }
  return (
    <Badge
      tone="warning"
      icon="timer"
      label={t('bookings.heldFor', {time: formatCountdown(secondsLeft)})}
    />
  );
}
