import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/primitives/Badge';
import type {IconName} from '../../../components/primitives/icons';
import type {Tone} from '../../../theme/colors';
import type {BookingState} from '../../../utils/bookingState';

const APPEARANCE_BY_STATE: Record<BookingState, {icon: IconName; tone?: Tone}> = {
  pending_payment: {icon: 'timer', tone: 'warning'},
  confirmed: {icon: 'checkCircle', tone: 'success'},
  checked_in: {icon: 'checkCircle', tone: 'accent'},
  no_show: {icon: 'clock'},
  cancelled: {icon: 'closeCircle', tone: 'danger'},
  refunded: {icon: 'refund', tone: 'info'},
  hold_expired: {icon: 'timer'},
  hold_released: {icon: 'closeCircle'},
  hold_replaced: {icon: 'repeat'},
  user_cancelled: {icon: 'closeCircle', tone: 'danger'},
  staff_cancelled: {icon: 'closeCircle', tone: 'danger'},
  session_cancelled: {icon: 'closeCircle', tone: 'danger'},
  forfeited: {icon: 'closeCircle', tone: 'danger'},
  payment_voided: {icon: 'closeCircle', tone: 'danger'},
};

interface BookingStateBadgeProps {
  state: BookingState;
  /** Whether the session is over, which makes a check-in read "Attended". */
  hasEnded?: boolean;
}

export function BookingStateBadge({state, hasEnded = false}: BookingStateBadgeProps) {
  const {t} = useTranslation();
  const labelKey = state === 'checked_in' && hasEnded ? 'attended' : state;
  return <Badge label={t(`bookings.states.${labelKey}`)} {...APPEARANCE_BY_STATE[state]} />;
}
