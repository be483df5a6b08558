import i18next from 'i18next';

import type {BookingKind} from '../../services/generated/models';

const {t} = i18next;

interface LabelledBooking {
  kind: BookingKind;
  qty: number;
  teamName: string | null | undefined;
}

/** Returns what a booking is for: "2 places", "Team Falcons", "Player" or "2 supporters". */
export function formatBookingLabel({kind, qty, teamName}: LabelledBooking): string {
  switch (kind) {
    case 'session':
      return t('units.places', {count: qty});
    case 'team':
      return t('tournaments.teamLabel', {name: teamName});
    case 'player':
      return t('tournaments.roles.player');
    case 'supporter':
      return t('tournaments.supporters', {count: qty});
  }
}
