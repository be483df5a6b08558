import type {DaySchedule, StaffActivity, StaffSession} from '../services/generated/models';
import {buildActivity, buildSession, buildUser} from './builders';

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
