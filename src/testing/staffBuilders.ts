import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import type {
  DaySchedule,
  RosterEntry,
  RosterSession,
  StaffActivity,
  StaffBooking,
  StaffPayment,
  StaffRoster,
  StaffSession,
  StaffTournament,
} from '../services/generated/models';
import {buildActivity, buildSession, buildUser, CURRENT_TIME} from './builders';
import {buildPayment} from './paymentBuilders';

export const STAFF_USER = buildUser({id: 'staff-1', name: 'Mishari', role: 'staff'});

export function buildStaffActivity(overrides: Partial<StaffActivity> = {}): StaffActivity {
  return {...buildActivity(), featured: false, published: true, version: 1, ...overrides};
}

export function buildStaffSession(overrides: Partial<StaffSession> = {}): StaffSession {
  return {
    ...buildSession({spotsLeft: 8}),
    activity: buildStaffActivity(),
    status: 'scheduled',
    tournament: null,
    booked: 0,
    checkedInCount: 0,
    checkInOpensAt: '2027-01-15T15:30:00Z',
    heldCount: 0,
    takenCount: 0,
    version: 1,
    waitlistCount: 0,
    ...overrides,
  };
}

export function buildStaffTournament(overrides: Partial<StaffTournament> = {}): StaffTournament {
  return {
    teamMin: 3,
    teamMax: 5,
    maxTeams: 4,
    maxSupporters: null,
    team: {feeFils: 40_000, isOpen: true, capacity: 4, spotsLeft: 4},
    player: {feeFils: 8000, isOpen: true, capacity: 8, spotsLeft: 8},
    supporter: {feeFils: 1500, isOpen: true, capacity: 8, spotsLeft: 8},
    teamFeeFils: 40_000,
    playerFeeFils: 8000,
    supporterFeeFils: 1500,
    isTeamOpen: true,
    isPlayerOpen: true,
    isSupporterOpen: true,
    registeredTeams: 0,
    confirmedTeams: 0,
    checkedInTeams: 0,
    supporterCount: 0,
    ...overrides,
  };
}

export function buildDaySchedule(sessions: StaffSession[]): DaySchedule {
  return {
    sessions,
    nextCursor: null,
    sessionCount: sessions.length,
    placesSold: 0,
    salesFils: 0,
    attentionCount: 0,
  };
}

export function buildStaffPayment(overrides: Partial<StaffPayment> = {}): StaffPayment {
  return {
    ...buildPayment({status: 'captured'}),
    user: buildUser(),
    verification: 'verified',
    attentionReason: null,
    actions: [],
    ...overrides,
  };
}

export function buildStaffBooking(overrides: Partial<StaffBooking> = {}): StaffBooking {
  return {
    id: 'booking-1',
    kind: 'session',
    teamName: null,
    qty: 1,
    session: buildStaffSession(),
    user: buildUser(),
    status: 'confirmed',
    cancellationReason: null,
    amountFils: 5000,
    ticketCode: 'K7M4QX92',
    createdAt: CURRENT_TIME,
    discountFils: 0,
    creditsUsed: 0,
    packageOwnership: null,
    payments: [buildStaffPayment()],
    cancellationReturn: null,
    ...overrides,
  };
}

export const QR_PAYLOAD = '1.0123456789abcdef0123456789abcdef.c2lnbmF0dXJl';

/** A session that starts 30 minutes after CURRENT_TIME, so its check-in is open. */
export function buildRosterSession(overrides: Partial<RosterSession> = {}): RosterSession {
  return {
    ...buildStaffSession({booked: 2}),
    checkInOpensAt: '2027-01-11T08:30:00Z',
    startsAt: '2027-01-11T09:30:00Z',
    endsAt: '2027-01-11T11:00:00Z',
    ...overrides,
  };
}

/** The entry of the ticket whose QR code holds QR_PAYLOAD. */
export function buildRosterEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return {
    bookingId: 'booking-1',
    attendeeName: 'Noura',
    kind: 'session',
    teamName: null,
    members: [],
    positionNote: '',
    missingMemberCount: 0,
    memberRestrictions: {},
    personCount: 2,
    qty: 2,
    status: 'confirmed',
    checkedInAt: null,
    ticketCode: 'K7M4QX92',
    payloadDigest: bytesToHex(sha256(utf8ToBytes(QR_PAYLOAD))),
    ...overrides,
  };
}

export function buildTeamEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return buildRosterEntry({
    kind: 'team',
    teamName: 'Falcons',
    members: [
      {id: 'member-1', name: 'Noura', isCaptain: true},
      {id: 'member-2', name: 'Fahad', isCaptain: false},
    ],
    personCount: 2,
    qty: 1,
    ...overrides,
  });
}

export function buildStaffRoster(overrides: Partial<StaffRoster> = {}): StaffRoster {
  return {
    session: buildRosterSession(),
    entries: [buildRosterEntry()],
    conflicts: [],
    syncedAt: CURRENT_TIME,
    waitlist: [],
    ...overrides,
  };
}
