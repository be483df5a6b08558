import accountAr from '../../translations/account/ar.json';
import accountEn from '../../translations/account/en.json';
import activityAr from '../../translations/activity/ar.json';
import activityEn from '../../translations/activity/en.json';
import sharedAr from '../../translations/ar.json';
import authAr from '../../translations/auth/ar.json';
import authEn from '../../translations/auth/en.json';
import bookingsAr from '../../translations/bookings/ar.json';
import bookingsEn from '../../translations/bookings/en.json';
import catalogEditorAr from '../../translations/catalogEditor/ar.json';
import catalogEditorEn from '../../translations/catalogEditor/en.json';
import checkInAr from '../../translations/checkIn/ar.json';
import checkInEn from '../../translations/checkIn/en.json';
import checkoutAr from '../../translations/checkout/ar.json';
import checkoutEn from '../../translations/checkout/en.json';
import coachesAr from '../../translations/coaches/ar.json';
import coachesEn from '../../translations/coaches/en.json';
import sharedEn from '../../translations/en.json';
import favouritesAr from '../../translations/favourites/ar.json';
import favouritesEn from '../../translations/favourites/en.json';
import homeAr from '../../translations/home/ar.json';
import homeEn from '../../translations/home/en.json';
import notificationsAr from '../../translations/notifications/ar.json';
import notificationsEn from '../../translations/notifications/en.json';
import packagesAr from '../../translations/packages/ar.json';
import packagesEn from '../../translations/packages/en.json';
import paymentsAr from '../../translations/payments/ar.json';
import paymentsEn from '../../translations/payments/en.json';
import profileAr from '../../translations/profile/ar.json';
import profileEn from '../../translations/profile/en.json';
import progressAr from '../../translations/progress/ar.json';
import progressEn from '../../translations/progress/en.json';
import refusalsAr from '../../translations/refusals/ar.json';
import refusalsEn from '../../translations/refusals/en.json';
import reportsAr from '../../translations/reports/ar.json';
import reportsEn from '../../translations/reports/en.json';
import staffAr from '../../translations/staff/ar.json';
import staffEn from '../../translations/staff/en.json';
import staffSalesAr from '../../translations/staffSales/ar.json';
import staffSalesEn from '../../translations/staffSales/en.json';
import tournamentsAr from '../../translations/tournaments/ar.json';
import tournamentsEn from '../../translations/tournaments/en.json';
import waitlistAr from '../../translations/waitlist/ar.json';
import waitlistEn from '../../translations/waitlist/en.json';

/** The words that every screen shares, and one section for each area of the app. */
export const resources = {
  en: {
    translation: {
      ...sharedEn,
      account: accountEn,
      activity: activityEn,
      auth: authEn,
      bookings: bookingsEn,
      catalogEditor: catalogEditorEn,
      checkout: checkoutEn,
      coaches: coachesEn,
      checkIn: checkInEn,
      favourites: favouritesEn,
      home: homeEn,
      notifications: notificationsEn,
      packages: packagesEn,
      payments: paymentsEn,
      profile: profileEn,
      progress: progressEn,
      refusals: refusalsEn,
      reports: reportsEn,
      staff: staffEn,
      staffSales: staffSalesEn,
      tournaments: tournamentsEn,
      waitlist: waitlistEn,
    },
  },
  ar: {
    translation: {
      ...sharedAr,
      account: accountAr,
      activity: activityAr,
      auth: authAr,
      bookings: bookingsAr,
      catalogEditor: catalogEditorAr,
      checkout: checkoutAr,
      coaches: coachesAr,
      checkIn: checkInAr,
      favourites: favouritesAr,
      home: homeAr,
      notifications: notificationsAr,
      packages: packagesAr,
      payments: paymentsAr,
      profile: profileAr,
      progress: progressAr,
      refusals: refusalsAr,
      reports: reportsAr,
      staff: staffAr,
      staffSales: staffSalesAr,
      tournaments: tournamentsAr,
      waitlist: waitlistAr,
    },
  },
};
