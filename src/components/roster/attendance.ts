import type {Attendee} from '../../services/generated/models';
import {isVoidEntry} from '../../utils/scanRules';

export type Attendance = 'expected' | 'checkedIn' | 'cancelled';

export function getAttendance(attendee: Attendee): Attendance {
  if (isVoidEntry(attendee)) {
    return 'cancelled';
  }
  return attendee.status === 'checked_in' ? 'checkedIn' : 'expected';
}

/** Returns the name of the team, or else of the person who booked. */
export function getAttendeeName(attendee: Pick<Attendee, 'attendeeName' | 'teamName'>): string {
  return attendee.teamName ?? attendee.attendeeName;
}
