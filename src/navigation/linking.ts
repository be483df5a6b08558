import type {LinkingOptions} from '@react-navigation/native';

import {ACCOUNT_PATHS} from './account/routes';
import {STAFF_PATHS} from './staff/routes';
import type {RootStackParamList} from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['yamaa://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: 'discover',
          Bookings: 'bookings',
          Packages: 'packages',
          Progress: 'progress',
          Profile: 'profile',
        },
      },
      ActivityDetail: 'activities/:activityId',
      Coaches: 'coaches',
      CoachProfile: 'coaches/:coachId',
      Favourites: 'favourites',
      Inbox: 'inbox',
      Checkout: {
        path: 'checkout/:sessionId',
        // Only the tournament form supplies a registration.
        parse: {qty: Number, registration: () => undefined},
      },
      WaitlistOffer: 'activities/:activityId/offers/:sessionId',
      Payment: 'payments/:paymentId',
      PackageCheckout: 'packages/:packageId/checkout',
      EndedPackages: 'packages/ended',
      CreditHistory: 'credits/:ownershipId',
      PaymentHistory: 'receipts',
      Receipt: 'receipts/:paymentId',
      Ticket: 'tickets/:bookingId',
      ...ACCOUNT_PATHS,
      ...STAFF_PATHS,
    },
  },
};
