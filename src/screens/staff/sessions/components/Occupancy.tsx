import i18next from 'i18next';
import type {ReactNode} from 'react';

import {getAvailabilityTone} from '../../../../components/activity/SpotsLeft';
import {ProgressRing} from '../../../../components/primitives/ProgressRing';
import {joinDetails} from '../../../../i18n/formatters';
import type {StaffSession} from '../../../../services/generated/models';
import {countHolds, usesCapacity} from '../sessionCounts';

const {t} = i18next;

/** Returns the `capacity` and `spotsLeft` of a session, where a team counts as one place. */
function getAvailability(session: StaffSession) {
  const {capacity, spotsLeft, takenCount, tournament} = session;
  if (!tournament) {
    return {capacity, spotsLeft};
  }
  const totalCapacity = (usesCapacity(session) ? capacity : 0) + tournament.maxTeams;
  return {
    capacity: totalCapacity,
    spotsLeft: totalCapacity - takenCount - tournament.registeredTeams,
  };
}

/** "6 of 8 booked", "Full · 3 waiting", "3 of 4 teams · 6 of 8 places" or "Cancelled" */
export function formatOccupancy(session: StaffSession): string {
  const {status, booked, capacity, tournament, waitlistCount} = session;
  const {spotsLeft} = getAvailability(session);
  const heldCount = countHolds(session);
  const isFullWithWaitlist = spotsLeft === 0 && waitlistCount > 0;
  if (status === 'cancelled') {
    return t('staff.session.status.cancelled');
  }
  return joinDetails([
    status === 'completed' && t('staff.session.status.completed'),
    status === 'scheduled' && spotsLeft === 0 && t('common.full'),
    tournament &&
      t('staff.tournament.teamsOfLimit', {
        confirmedTeams: tournament.confirmedTeams,
        maxTeams: tournament.maxTeams,
      }),
    usesCapacity(session) &&
      !isFullWithWaitlist &&
      t(`staff.${tournament ? 'tournament' : 'session'}.bookedOfCapacity`, {booked, capacity}),
    heldCount > 0 && t('staff.session.heldCount', {heldCount}),
    waitlistCount > 0 && t('waitlist.waitingCount', {waitlistCount}),
  ]);
}

interface OccupancyRingProps {
  session: StaffSession;
  size: number;
  children?: ReactNode;
}

export function OccupancyRing({session, size, children}: OccupancyRingProps) {
  const {spotsLeft, capacity} = getAvailability(session);

  return (
    <ProgressRing
      size={size}
      strokeWidth={Math.max(4, size / 10)}
      fraction={1 - spotsLeft / capacity}
      tone={session.status === 'scheduled' ? getAvailabilityTone(spotsLeft, capacity) : 'accent'}>
      {children}
    </ProgressRing>
  );
}
