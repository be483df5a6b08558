import activityAr from '../../translations/activity/ar.json';
import activityEn from '../../translations/activity/en.json';
import sharedAr from '../../translations/ar.json';
import authAr from '../../translations/auth/ar.json';
import authEn from '../../translations/auth/en.json';
import bookingsAr from '../../translations/bookings/ar.json';
import bookingsEn from '../../translations/bookings/en.json';
import checkoutAr from '../../translations/checkout/ar.json';
import checkoutEn from '../../translations/checkout/en.json';
import sharedEn from '../../translations/en.json';
import homeAr from '../../translations/home/ar.json';
import homeEn from '../../translations/home/en.json';
import profileAr from '../../translations/profile/ar.json';
import profileEn from '../../translations/profile/en.json';
import refusalsAr from '../../translations/refusals/ar.json';
import refusalsEn from '../../translations/refusals/en.json';

/** The words that every screen shares, and one section for each area of the app. */
export const resources = {
  en: {
    translation: {
      ...sharedEn,
      activity: activityEn,
      auth: authEn,
      bookings: bookingsEn,
      checkout: checkoutEn,
      home: homeEn,
      profile: profileEn,
      refusals: refusalsEn,
    },
  },
  ar: {
    translation: {
      ...sharedAr,
      activity: activityAr,
      auth: authAr,
      bookings: bookingsAr,
      checkout: checkoutAr,
      home: homeAr,
      profile: profileAr,
      refusals: refusalsAr,
    },
  },
};
