import type {NavigatorScreenParams, PathConfigMap} from '@react-navigation/native';

export type StaffTabParamList = {
  Today: undefined;
  Catalog: undefined;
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
  Users: undefined;
};

export const STAFF_PATHS: PathConfigMap<StaffStackParamList> = {
  StaffTabs: {
    path: 'staff',
    screens: {Today: 'today', Catalog: 'catalog', StaffProfile: 'profile'},
  },
  StaffActivity: 'staff/activities/:activityId',
  ActivityEditor: 'staff/activity-editor',
  CoachEditor: 'staff/coach-editor',
  NewSession: 'staff/activities/:activityId/new-session',
  StaffSession: 'staff/sessions/:sessionId',
  EditSession: 'staff/sessions/:sessionId/edit',
  Users: 'staff/users',
};
