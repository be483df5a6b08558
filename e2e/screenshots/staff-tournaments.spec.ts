import {showCodeToCamera} from '../support/checkIn';
import {pressButton} from '../support/controls';
import {expect, test} from '../support/fixtures';
import {openApp} from '../support/phone';
import {createStaffUser, createUser} from '../support/server';
import {createTournamentWithEntries} from '../support/staffTournaments';

test('tournament session, editor, roster and scan', async ({api, page, saveScreenshot, t}) => {
  const {session, teamBooking} = await createTournamentWithEntries(api, 30, {audience: 'women'});
  await createUser(api, {name: 'Fahad', gender: 'male', phone: '+96566010001'});
  await openApp(page, `/staff/sessions/${session.id}`, (await createStaffUser(api)).token);
  await expect(page.getByText(t('checkIn.attendance'), {exact: true})).toBeVisible();
  await saveScreenshot('staff-tournaments/session');

  await pressButton(page, t('staff.session.edit'));
  await page.getByLabel(t('staff.tournament.maxTeams')).scrollIntoViewIfNeeded();
  await saveScreenshot('staff-tournaments/editor');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('checkIn.roster.open'));
  await expect(page.getByText('Goalkeeper')).toBeVisible();
  await saveScreenshot('staff-tournaments/roster');

  await pressButton(page, t('checkIn.scan'));
  await showCodeToCamera(page, teamBooking.ticket.qrPayload);
  await expect(page.getByText(t('checkIn.scanner.next'))).toBeVisible();
  await saveScreenshot('staff-tournaments/scan');
});

test('tournament activity and team booking', async ({api, page, saveScreenshot, t}) => {
  const {session, teamBooking} = await createTournamentWithEntries(api, 5000);
  await openApp(page, `/staff/bookings/${teamBooking.id}`, (await createStaffUser(api)).token);
  await expect(page.getByText(t('staffSales.booking.role'))).toBeVisible();
  await saveScreenshot('staff-tournaments/booking');

  await openApp(page, `/staff/activities/${session.activityId}`);
  await page
    .getByText(t('staff.tournament.teamsOfLimit', {confirmedTeams: 1, maxTeams: 4}))
    .scrollIntoViewIfNeeded();
  await saveScreenshot('staff-tournaments/activity');

  await openApp(page, `/staff/activity-editor?activityId=${session.activityId}`);
  await page.getByText(t('catalogEditor.activity.tournamentHint')).scrollIntoViewIfNeeded();
  await saveScreenshot('staff-tournaments/category');
});
