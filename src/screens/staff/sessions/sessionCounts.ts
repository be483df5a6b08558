import type {StaffSession} from '../../../services/generated/models';

/** Returns whether `session` has a held or confirmed booking. Teams are not in `takenCount`. */
export function hasBookings({takenCount, tournament}: StaffSession): boolean {
  return takenCount + (tournament?.registeredTeams ?? 0) > 0;
}

/** Returns the number of places and teams that await payment. */
export function countHolds({heldCount, tournament}: StaffSession): number {
  return heldCount + (tournament ? tournament.registeredTeams - tournament.confirmedTeams : 0);
}

export function isForTeamsOnly({
  player,
  supporter,
}: Record<'player' | 'supporter', {isOpen: boolean}>): boolean {
  return !player.isOpen && !supporter.isOpen;
}

/** Returns whether anyone has taken, or can take, a place of the capacity. Teams take none. */
export function usesCapacity({takenCount, tournament}: StaffSession): boolean {
  return takenCount > 0 || !tournament || !isForTeamsOnly(tournament);
}
