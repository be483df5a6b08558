import {createCoachAccount, showCodeToCamera, uploadScan} from './support/checkIn';
import {fillField, pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {createStaffUser, findListing} from './support/server';
import {createTournamentWithEntries} from './support/staffTournaments';

let staffToken;

test.beforeEach(async ({api}) => {
  staffToken = (await createStaffUser(api)).token;
});

test('staff create and publish a tournament', async ({api, page}) => {
  await openApp(page, '/staff/activity-editor', staffToken);

  await page.getByRole('radio', {name: 'Tournaments'}).click();
  await fillField(page, 'Title in English', 'Spring cup');
  await fillField(page, 'Title in Arabic', 'كأس الربيع');
  await pressButton(page, /^Area:/);
  await page.getByRole('radio', {name: 'Salmiya'}).click();
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Add session');
  await fillField(page, 'Fee per team', '40');
  await fillField(page, 'Minimum size', '3');
  await fillField(page, 'Team limit', '16');
  await page.getByRole('switch', {name: 'Solo players'}).click();
  await fillField(page, 'Fee per supporter', '1.5');
  await fillField(page, 'Supporter limit', '20');
  await fillField(page, 'Capacity', '30');
  await pressButton(page, 'Save');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('button', {name: 'Unpublish'})).toBeVisible();

  expect((await findListing(api, 'Spring cup')).tournament).toMatchObject({
    teamMin: 3,
    team: {feeFils: 40_000, spotsLeft: 16},
    player: {isOpen: false},
    supporter: {feeFils: 1500, spotsLeft: 20},
  });
});

test('the green result of a team lists its members', async ({api, page}) => {
  const {teamBooking} = await createTournamentWithEntries(api);
  await openApp(page, '/staff/scan', staffToken);

  await showCodeToCamera(page, teamBooking.ticket.qrPayload);

  await expect(page.getByRole('heading', {name: 'Checked in', exact: true})).toBeVisible();
  await expect(page.getByText(/Noura|Fahad|Bader/)).toHaveCount(3);
});

test('the amber result of a team lists its members', async ({api, page}) => {
  const {session, teamBooking} = await createTournamentWithEntries(api);
  await uploadScan(api, staffToken, session.id, teamBooking.ticket.qrPayload);
  await openApp(page, '/staff/scan', staffToken);

  await showCodeToCamera(page, teamBooking.ticket.qrPayload);

  await expect(page.getByRole('heading', {name: /^Already checked in/})).toBeVisible();
  await expect(page.getByText(/Noura|Fahad|Bader/)).toHaveCount(3);
});

test('the roster of a coach groups the three roles', async ({api, page}) => {
  const {token, coachId} = await createCoachAccount(api);
  const {session} = await createTournamentWithEntries(api, 30, {coachId});

  await openApp(page, `/coach/sessions/${session.id}/roster`, token);

  await expect(page.getByRole('heading', {name: /^(Teams|Solo players|Supporters)$/})).toHaveCount(
    3,
  );
});
