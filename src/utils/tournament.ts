import type {
  BookingKind,
  MemberInput,
  Refusal,
  TeamInput,
  TournamentOffer,
} from '../services/generated/models';

export type TournamentRole = Exclude<BookingKind, 'session'>;

export const TOURNAMENT_ROLES: TournamentRole[] = ['team', 'player', 'supporter'];

/** The fields of a tournament's form. `members` leaves out the captain. */
export interface RegistrationValues {
  teamName: string;
  members: MemberInput[];
  positionNote: string;
}

/** What a tournament's form adds to a booking request. */
export interface Registration {
  kind: TournamentRole;
  team?: TeamInput;
  positionNote?: string;
}

const MEMBER_FIELD_PATTERN = /^team\.members\.(\d+)/;

export function findAvailableRole(tournament: TournamentOffer): TournamentRole | undefined {
  return TOURNAMENT_ROLES.find(role => tournament[role].spotsLeft > 0);
}

/** Returns whether `refusal` concerns a team's size or one of its members. */
export function isMembersRefusal(refusal: Refusal | undefined): boolean {
  return refusal?.fields.some(field => field.startsWith('team.members')) ?? false;
}

/** Returns the index in `team.members` of the member who caused `refusal`, if one did. */
export function findRefusedMemberIndex(refusal: Refusal | undefined): number | undefined {
  const match = refusal?.fields.map(field => MEMBER_FIELD_PATTERN.exec(field)).find(Boolean);
  return match ? Number(match[1]) : undefined;
}
