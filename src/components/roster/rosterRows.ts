import {type Attendee, BookingKind} from '../../services/generated/models';
import type {TournamentRole} from '../../utils/tournament';

/** An entry, or the role whose heading starts a group of entries. */
type RosterRow<Entry> = Entry | TournamentRole;

/** Groups `entries` by role, in their own order. Plain session bookings get no heading. */
export function buildRosterRows<Entry extends Attendee>(entries: Entry[]): RosterRow<Entry>[] {
  return Object.values(BookingKind).flatMap<RosterRow<Entry>>(kind => {
    const group = entries.filter(entry => entry.kind === kind);
    return kind === 'session' || group.length === 0 ? group : [kind, ...group];
  });
}
