/** API responses with valid defaults. */
import type {
  ActivityDetail,
  AreaResponse,
  BookingResponse,
  ErrorCode,
  OwnershipResponse,
  PackageResponse,
  Refusal,
  SessionOption,
  TeamResponse,
  TournamentOffer,
  UserResponse,
} from '../services/generated/models';

/** The server's time at the start of each test: Monday 11 January, 12:00 in Kuwait. */
export const CURRENT_TIME = '2027-01-11T09:00:00Z';

export function buildRefusal(code: ErrorCode, params: Refusal['params'] = {}): Refusal {
  return {code, params, message: code, fields: []};
}

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    name: 'Noura',
    phone: '+96555123456',
    email: null,
    gender: 'female',
    dob: '1996-03-14',
    language: 'en',
    role: 'participant',
    reminderLeadMin: 180,
    ...overrides,
  };
}

export function buildArea(overrides: Partial<AreaResponse> = {}): AreaResponse {
  return {
    id: 'salmiya',
    nameEn: 'Salmiya',
    nameAr: 'السالمية',
    governorateEn: 'Hawalli',
    governorateAr: 'حولي',
    aliases: [],
    lat: 29.334,
    lng: 48.076,
    ...overrides,
  };
}

/** By default, Friday 15 January from 7:30 to 9:00 PM. */
export function buildSession(overrides: Partial<SessionOption> = {}): SessionOption {
  return {
    id: 'session-1',
    startsAt: '2027-01-15T16:30:00Z',
    endsAt: '2027-01-15T18:00:00Z',
    durationMin: 90,
    priceFils: 5000,
    capacity: 8,
    spotsLeft: 6,
    restriction: null,
    tournament: null,
    teams: [],
    waitlistCount: 0,
    waitlistEntry: null,
    ...overrides,
  };
}

export function buildActivity(overrides: Partial<ActivityDetail> = {}): ActivityDetail {
  return {
    id: 'activity-1',
    titleEn: 'Padel social night',
    titleAr: 'أمسية بادل',
    descEn: 'Friendly doubles with a new partner each set.',
    descAr: 'مباريات زوجية ودّية مع شريك جديد في كل مجموعة.',
    category: 'sports',
    sport: 'padel',
    audience: 'all',
    ageMin: null,
    area: buildArea(),
    images: [],
    venueNameEn: 'Seaside Courts',
    venueNameAr: 'ملاعب الساحل',
    venueAddressEn: 'Block 4',
    venueAddressAr: 'قطعة 4',
    lat: 29.34,
    lng: 48.08,
    coach: null,
    published: true,
    sessions: [buildSession()],
    shareUrl: 'https://yamaa.example/share/activities/activity-1',
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<BookingResponse> = {}): BookingResponse {
  return {
    id: 'booking-1',
    kind: 'session',
    team: null,
    positionNote: '',
    personCount: overrides.qty ?? 1,
    restriction: null,
    status: 'confirmed',
    cancellationReason: null,
    qty: 1,
    amountFils: 5000,
    discountFils: 0,
    creditsUsed: 0,
    packageOwnership: null,
    paymentId: 'payment-1',
    refund: null,
    attendeeName: 'Noura',
    activity: buildActivity(),
    session: buildSession(),
    hasSessionChanged: false,
    holdExpiresAt: '2027-01-11T09:10:00Z',
    checkInOpensAt: '2027-01-15T15:30:00Z',
    checkedInAt: null,
    reminderAt: '2027-01-15T13:30:00Z',
    cancellableUntil: '2027-01-14T16:30:00Z',
    cancellationReturn: {
      refundFils: 5000,
      refundMethod: 'knet',
      credits: 0,
      packageExtendedUntil: null,
    },
    ticket: {code: 'K7M4QX92', qrPayload: '1.booking-1.signature'},
    ...overrides,
  };
}

export function buildPackage(overrides: Partial<PackageResponse> = {}): PackageResponse {
  return {
    id: 'package-1',
    nameEn: 'Sports 5-pack',
    nameAr: 'باقة الرياضة 5 حصص',
    type: 'credits',
    credits: 5,
    discountPct: null,
    validDays: 30,
    priceFils: 20000,
    pricePerCreditFils: 4000,
    categories: ['sports'],
    onSale: true,
    version: 1,
    ...overrides,
  };
}

/** By default, four of five credits that last until 28 February. */
export function buildOwnership(overrides: Partial<OwnershipResponse> = {}): OwnershipResponse {
  return {
    ...buildPackage(),
    id: 'ownership-1',
    packageId: 'package-1',
    status: 'active',
    creditsLeft: 4,
    expiresAt: '2027-02-28T20:59:59.999999Z',
    ...overrides,
  };
}

export function buildTournament(overrides: Partial<TournamentOffer> = {}): TournamentOffer {
  return {
    teamMin: 3,
    teamMax: 5,
    team: {feeFils: 40000, isOpen: true, capacity: 16, spotsLeft: 3},
    player: {feeFils: 8000, isOpen: true, capacity: 8, spotsLeft: 6},
    supporter: {feeFils: 1500, isOpen: true, capacity: 8, spotsLeft: 6},
    ...overrides,
  };
}

/** By default, a complete team as its captain sees it. */
export function buildTeam(overrides: Partial<TeamResponse> = {}): TeamResponse {
  return {
    name: 'Salmiya Falcons',
    members: [
      {id: 'member-1', name: 'Noura', phone: '+96555123456', isCaptain: true, isCaller: true},
      {id: 'member-2', name: 'Fahad', phone: '+96566012288', isCaptain: false, isCaller: false},
      {id: 'member-3', name: 'Bader', phone: '+96599047710', isCaptain: false, isCaller: false},
    ],
    teamMin: 3,
    teamMax: 5,
    missingMemberCount: 0,
    isCaptain: true,
    canEdit: true,
    canLeave: false,
    ...overrides,
  };
}
