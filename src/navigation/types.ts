import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {SentCode} from '../hooks/auth/useCodeRequest';
import type {ContactChannel, Refusal} from '../services/generated/models';
import type {Registration, TournamentRole} from '../utils/tournament';
import type {AccountStackParamList} from './account/routes';
import type {StaffStackParamList} from './staff/routes';

export type ParticipantTabParamList = {
  Discover: undefined;
  Bookings: undefined;
  Packages: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type RootStackParamList = ParticipantStackParamList &
  AccountStackParamList &
  StaffStackParamList;

type ParticipantStackParamList = {
  Welcome: undefined;
  SignIn: {channel: ContactChannel};
  VerifyCode: SentCode;
  SignUp: {signUpToken: string};
  Tabs: NavigatorScreenParams<ParticipantTabParamList> | undefined;
  ActivityDetail: {activityId: string; sessionId?: string};
  Coaches: undefined;
  CoachProfile: {coachId: string};
  Favourites: undefined;
  Inbox: undefined;
  Registration: {
    activityId: string;
    sessionId: string;
    role?: TournamentRole;
    membersRefusal?: Refusal;
  };
  Checkout: {sessionId: string; qty?: number; registration?: Registration};
  WaitlistOffer: {activityId: string; sessionId: string};
  Payment: {paymentId: string};
  PackageCheckout: {packageId: string};
  EndedPackages: undefined;
  CreditHistory: {ownershipId: string};
  PaymentHistory: undefined;
  Receipt: {paymentId: string};
  Ticket: {bookingId: string};
  Team: {bookingId: string};
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
