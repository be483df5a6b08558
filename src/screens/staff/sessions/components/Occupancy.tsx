import i18next from 'i18next';
import type {ReactNode} from 'react';

import {getAvailabilityTone} from '../../../../components/activity/SpotsLeft';
import {ProgressRing} from '../../../../components/primitives/ProgressRing';
import {joinDetails} from '../../../../i18n/formatters';
import type {StaffSession} from '../../../../services/generated/models';

const {t} = i18next;

/** "6 of 8 booked", "Full · 8 of 8 booked" or "Cancelled" */
export function formatOccupancy({
  status,
  booked,
  heldCount,
  capacity,
  spotsLeft,
}: StaffSession): string {
  if (status === 'cancelled') {
    return t('staff.session.status.cancelled');
  }
  return joinDetails([
    status === 'completed' && t('staff.session.status.completed'),
    status === 'scheduled' && spotsLeft === 0 && t('common.full'),
    t('staff.session.bookedOfCapacity', {booked, capacity}),
    heldCount > 0 && t('staff.session.heldCount', {heldCount}),
  ]);
}

interface OccupancyRingProps {
  session: StaffSession;
  size: number;
  children?: ReactNode;
}

export function OccupancyRing({session, size, children}: OccupancyRingProps) {
  const {status, spotsLeft, capacity} = session;

  return (
    <ProgressRing
      size={size}
      strokeWidth={Math.max(4, size / 10)}
      fraction={1 - spotsLeft / capacity}
      tone={status === 'scheduled' ? getAvailabilityTone(spotsLeft, capacity) : 'accent'}>
      {children}
    </ProgressRing>
  );
}
