import i18next from 'i18next';

import {formatPrice} from '../../i18n/formatters';
import type {
  SessionAvailability,
  SessionOffer,
  TournamentOffer,
} from '../../services/generated/models';
import {findAvailableRole, TOURNAMENT_ROLES, type TournamentRole} from '../../utils/tournament';

const {t} = i18next;

export interface Availability {
  label: string;
  spotsLeft: number;
  capacity: number;
}

export function describeRoleAvailability(
  tournament: TournamentOffer,
  role: TournamentRole,
): Availability {
  const {isOpen, spotsLeft, capacity} = tournament[role];
  const label =
    spotsLeft > 0
      ? t(`tournaments.spotsLeft.${role}`, {count: spotsLeft})
      : t(isOpen ? 'common.full' : 'tournaments.registrationClosed');
  return {label, spotsLeft, capacity};
}

/** For a tournament, describes its first role with room, or else its first open role. */
export function describeAvailability({
  tournament,
  spotsLeft,
  capacity,
}: SessionAvailability): Availability {
  if (tournament) {
    const openRole = TOURNAMENT_ROLES.find(role => tournament[role].isOpen);
    return describeRoleAvailability(
      tournament,
      findAvailableRole(tournament) ?? openRole ?? 'team',
    );
  }
  const label = spotsLeft === 0 ? t('common.full') : t('units.spotsLeft', {count: spotsLeft});
  return {label, spotsLeft, capacity};
}

/** Returns the price, with "From" if an open role of a tournament costs more. */
export function formatOfferPrice({priceFils, tournament}: SessionOffer): string {
  const hasHigherFee =
    tournament &&
    TOURNAMENT_ROLES.some(role => tournament[role].isOpen && tournament[role].feeFils > priceFils);
  if (!hasHigherFee) {
    return formatPrice(priceFils);
  }
  return priceFils === 0
    ? t('tournaments.freeOption')
    : t('tournaments.fromPrice', {price: formatPrice(priceFils)});
}
