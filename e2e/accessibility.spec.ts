import {test} from './support/accessibility';
import {createAttendee, createCoachAccount, showCodeToCamera} from './support/checkIn';
import {completeGatewayPage} from './support/checkout';
import {fillField, pressButton} from './support/controls';
import {createOwnership, createPackage} from './support/packages';
import {disconnectNetwork, openApp} from './support/phone';
import {createTeam, createTournament} from './support/registration';
import {
  createBooking,
  createCoach,
  createSession,
  createStaffUser,
  createUser,
  DEMO_PHONES,
  findListing,
  getLatestCode,
  getToken,
} from './support/server';
import {createPayment} from './support/staffSales';
import {createFullSession} from './support/waitlist';

// The theme decides the contrast and the language decides the labels, so two runs cover all four.
const APPEARANCES = [
  {language: 'en', locale: 'en-US', colorScheme: 'light'},
  {language: 'ar', locale: 'ar-KW', colorScheme: 'dark'},
] as const;

// axe would measure the contrast of a view that is still fading in.
test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const appearance of APPEARANCES) {
  test.describe(`no serious violation in ${appearance.language}-${appearance.colorScheme}`, () => {
    test.use(appearance);

    test('sign-in', async ({api, audit, page, t}) => {
      await openApp(page);

      await audit.checkScreen('auth.welcome.tagline');
      await audit.checkNextScreen('auth.phone.continue', 'auth.phone.title');
      await fillField(page, t('auth.phone.label'), '5512 3456');
      await audit.checkNextScreen('auth.signIn.submit', 'auth.code.title');
      await page.getByLabel(t('auth.code.label')).fill(await getLatestCode(api));
      await audit.checkNextScreen('auth.signUp.submit', 'auth.signUp.dobIncomplete');
    });

    test('account', async ({api, audit, page, t}) => {
      await openApp(page, '/profile', (await createUser(api)).token);

      await audit.checkScreen('account.details.title');
      await audit.checkSheet('profile.theme.title');
      await audit.checkNextScreen('account.email.label', 'account.email.addTitle');
      await fillField(page, t('auth.email.label'), 'noura@example.com');
      await audit.checkNextScreen('auth.signIn.submit', 'auth.code.title');
      await audit.checkLinkedScreen('/account', 'account.details.dobHint');
      await audit.checkLinkedScreen('/account/delete', 'account.deletion.heading');
      await audit.checkLinkedScreen('/about', 'account.about.notices');
    });

    test('checkout and ticket', async ({api, apiUrl, audit, page}) => {
      const session = await createSession(api, {activity: {audience: 'women'}});
      await openApp(page, `/checkout/${session.id}`, (await createUser(api)).token);

      await audit.checkScreen('checkout.payWith');
      await pressButton(page, /5\.000/);
      await audit.checkScreen('checkout.page.title');
      await completeGatewayPage(page, 'declined');
      await audit.checkScreen('checkout.failure.reasons.declined');
      await audit.checkNextScreen('common.retry', 'checkout.page.title');
      await completeGatewayPage(page);
      await audit.checkScreen('checkout.success.title_booking');
      await audit.checkLinkedScreen('/bookings', 'bookings.tabs.upcoming');
      await audit.checkNextScreen('bookings.showTicket', 'bookings.explanations.confirmed');
      await audit.checkSheet('bookings.cancel.action');
      await disconnectNetwork(page, apiUrl);
      await audit.checkScreen('bookings.cancel.offline');
    });

    test('packages and receipts', async ({api, audit, page}) => {
      const {id: userId, token} = await createUser(api);
      const payment = await createPayment(api, token, (await createSession(api)).id);
      const membership = await createPackage(api, {discountPct: 20});
      const ownership = await createOwnership(api, userId);
      await createOwnership(api, userId, {}, 60);
      await openApp(page, '/packages', token);

      await audit.checkScreen('packages.ended');
      await audit.checkLinkedScreen(`/packages/${membership.id}/checkout`, 'checkout.payWith');
      await audit.checkLinkedScreen('/packages/ended', 'packages.ended');
      await audit.checkLinkedScreen(
        `/credits/${ownership.id}`,
        'packages.history.reasons.purchased',
      );
      await audit.checkLinkedScreen('/receipts', 'payments.title');
      await audit.checkLinkedScreen(`/receipts/${payment.id}`, 'payments.gatewayIds.gatewayRef');
    });

    test('tournaments and the waitlist', async ({api, audit, page, t}) => {
      const {id: userId, token} = await createUser(api);
      const teamBooking = await createTeam(api, userId, (await createTournament(api)).id);
      const tournament = await createTournament(api);
      const {session} = await createFullSession(api);
      await openApp(page, `/activities/${session.activityId}`, token);

      await audit.checkSheet('waitlist.join.action');
      await audit.checkLinkedScreen(`/tickets/${teamBooking.id}`, 'tournaments.team.title');
      await audit.checkNextScreen('tournaments.team.title', 'tournaments.members.add');
      await audit.checkSheet('tournaments.members.add');
      await audit.checkLinkedScreen(`/activities/${tournament.activityId}`, 'tournaments.takePart');
      await audit.checkNextScreen('tournaments.registerAs.team', 'tournaments.teamName');
      await page.getByRole('radio', {name: t('tournaments.roles.supporter')}).click();
      await audit.checkScreen('tournaments.supporterCount.label');
    });

    test('staff records and editors', async ({api, audit, page}) => {
      const {id: sessionId, activityId} = await createSession(api);
      const payment = await createPayment(api, (await createUser(api)).token, sessionId);
      await openApp(page, `/staff/activities/${activityId}`, (await createStaffUser(api)).token);

      await audit.checkScreen('staff.activity.edit');
      for (const [path, contentKey] of [
        [`sessions/${sessionId}`, 'staff.session.cancel.action'],
        [`sessions/${sessionId}/edit`, 'staff.session.salesSection'],
        [`sessions/${sessionId}/bookings`, 'bookings.states.confirmed'],
        [`bookings/${payment.bookingId}`, 'staffSales.booking.attempts'],
        [`payments/${payment.id}`, 'staffSales.payment.openBooking'],
        [`activity-editor?activityId=${activityId}`, 'catalogEditor.activity.whoCanJoin'],
        ['coach-editor', 'catalogEditor.coach.specialties'],
        ['package-editor', 'catalogEditor.package.benefit'],
        [`activities/${activityId}/new-session`, 'staff.repeat.toggle'],
      ]) {
        await audit.checkLinkedScreen(`/staff/${path}`, contentKey);
      }
      await audit.checkSheet('staff.session.startTime');
    });

    test('check-in', async ({api, audit, page}) => {
      const {coachId, token: coachToken} = await createCoachAccount(api);
      const session = await createSession(api, {activity: {coachId}, startsInMinutes: 30});
      const {booking} = await createAttendee(api, session.id);
      await createBooking(api, (await createUser(api, {name: 'Dana'})).token, session.id);
      await openApp(page, '/staff/scan', (await createStaffUser(api)).token);

      await audit.checkScreen('checkIn.scanner.hint');
      await audit.checkSheet('checkIn.code.open');
      await showCodeToCamera(page, booking.ticket.qrPayload);
      await audit.checkScreen('checkIn.scanner.next');
      await audit.checkLinkedScreen(`/staff/sessions/${session.id}/roster`, 'checkIn.undo.action');
      await openApp(page, `/coach/sessions/${session.id}/roster`, coachToken);
      await audit.checkScreen('checkIn.roster.filters.checkedIn');
    });

    test.describe('with demo data', () => {
      test.use({demoData: true});
      test.slow();

      test('discovery and progress', async ({api, audit, page}) => {
        const {activity} = await findListing(api, 'Padel social night');
        const coach = await createCoach(api);
        await openApp(page, '/', await getToken(api, DEMO_PHONES.noura));

        await audit.checkScreen('home.allActivities');
        await audit.checkSheet('home.filters.title');
        await audit.checkLinkedScreen(`/activities/${activity.id}`, 'activity.goodToKnow.title');
        await audit.checkLinkedScreen('/coaches', 'coaches.title');
        await audit.checkLinkedScreen(`/coaches/${coach.id}`, 'coaches.sessions.title');
        await audit.checkLinkedScreen('/favourites', 'favourites.title');
        await audit.checkLinkedScreen('/inbox', 'notifications.title');
        await audit.checkLinkedScreen('/progress', 'progress.byMonth');
        await audit.checkTab('tabs.bookings');
        await audit.checkTab('bookings.tabs.past');
      });

      test('staff tabs and lists', async ({api, audit, page}) => {
        await openApp(page, '/staff/today', await getToken(api, DEMO_PHONES.mishari));

        await audit.checkScreen('staffSales.attention.review');
        await audit.checkSheet('staff.today.chooseDay');
        await audit.checkNextScreen('staff.session.new', 'staff.session.chooseActivity');
        await audit.checkLinkedScreen('/staff/reports', 'reports.byDay');
        await audit.checkTab('staff.catalog.title');
        await audit.checkTab('staff.catalog.packages.title');
        await audit.checkTab('staff.catalog.coaches.title');
        await audit.checkTab('tabs.profile');
        await audit.checkLinkedScreen('/staff/sales', 'staffSales.payments.title');
        await audit.checkLinkedScreen('/staff/attention', 'staffSales.attention.title');
        await audit.checkLinkedScreen('/staff/users', 'staff.roles.participant.group');
        await audit.checkLinkedScreen('/staff/audit-log', 'reports.audit.title');
      });
    });
  });
}
