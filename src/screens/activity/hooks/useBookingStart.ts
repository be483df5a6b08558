import {useNavigation} from '@react-navigation/native';

import {useSignInRequirement} from '../../../hooks/auth/useSignInRequirement';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {ActivityDetail, SessionOption} from '../../../services/generated/models';
import type {TournamentRole} from '../../../utils/tournament';

interface BookingStart {
  /** Whether something other than availability prevents booking. */
  isBlocked: boolean;
  /** Opens the first step of booking. `role` preselects a tournament's role. */
  startBooking: (role?: TournamentRole) => void;
}

export function useBookingStart(activity: ActivityDetail, session: SessionOption): BookingStart {
  const navigation = useNavigation();
  const runSignedIn = useSignInRequirement();
  const isOffline = useIsOffline();

  function openFirstStep(role?: TournamentRole) {
    if (session.tournament) {
      navigation.navigate('Registration', {activityId: activity.id, sessionId: session.id, role});
    } else {
      const qty = session.waitlistEntry?.offerExpiresAt ? session.waitlistEntry.qty : undefined;
      navigation.navigate('Checkout', {sessionId: session.id, qty});
    }
  }

  return {
    isBlocked: session.restriction !== null || isOffline || !activity.published,
    startBooking: role => runSignedIn(() => openFirstStep(role)),
  };
}
