import type {NavigatorScreenParams, PathConfigMap} from '@react-navigation/native';

export type StaffTabParamList = {
  Today: undefined;
  Catalog: undefined;
  Scan: undefined;
  Reports: undefined;
  StaffProfile: undefined;
};

export type StaffStackParamList = {
  StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
  StaffActivity: {activityId: string};
  ActivityEditor: {activityId: string} | undefined;
  CoachEditor: {coachId: string} | undefined;
  ChooseActivity: {day: string};
  NewSession: {activityId: string; day?: string};
  StaffSession: {sessionId: string};
  EditSession: {sessionId: string};
  PackageEditor: {packageId: string} | undefined;
  SessionBookings: {sessionId: string};
  Sales: undefined;
  Attention: undefined;
  StaffBooking: {bookingId: string};
  StaffPayment: {paymentId: string};
  Users: undefined;
  AuditLog: undefined;
  Scanner: {sessionId?: string} | undefined;
  StaffRoster: {sessionId: string};
  CoachRoster: {sessionId: string};
};

export const STAFF_PATHS: PathConfigMap<StaffStackParamList> = {
  StaffTabs: {
    path: 'staff',
    screens: {Today: 'today', Catalog: 'catalog', Reports: 'reports', StaffProfile: 'profile'},
  },
  StaffActivity: 'staff/activities/:activityId',
  ActivityEditor: 'staff/activity-editor',
  CoachEditor: 'staff/coach-editor',
  NewSession: 'staff/activities/:activityId/new-session',
  StaffSession: 'staff/sessions/:sessionId',
  EditSession: 'staff/sessions/:sessionId/edit',
  PackageEditor: 'staff/package-editor',
  SessionBookings: 'staff/sessions/:sessionId/bookings',
  Sales: 'staff/sales',
  Attention: 'staff/attention',
  StaffBooking: 'staff/bookings/:bookingId',
  StaffPayment: 'staff/payments/:paymentId',
  Users: 'staff/users',
  AuditLog: 'staff/audit-log',
  Scanner: 'staff/scan',
  StaffRoster: 'staff/sessions/:sessionId/roster',
  CoachRoster: 'coach/sessions/:sessionId/roster',
};
