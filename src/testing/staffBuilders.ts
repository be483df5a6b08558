import type {
  DaySchedule,
  StaffActivity,
  StaffBooking,
  StaffPayment,
  StaffSession,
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
    booked: 0,
    heldCount: 0,
    takenCount: 0,
    version: 1,
    ...overrides,
  };
}

export function buildDaySchedule(sessions: StaffSession[]): DaySchedule {
  return {sessions, sessionCount: sessions.length, placesSold: 0, salesFils: 0, attentionCount: 0};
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
