import {
  createAttendee,
  createCoachAccount,
  denyCameraPermission,
  readTicketQrCode,
  showCodeToCamera,
  uploadScan,
} from './support/checkIn';
import {pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {disconnectNetwork, openApp, reconnectNetwork, waitUntilCached} from './support/phone';
import {advanceClock, createSession, createStaffUser} from './support/server';

const GREEN_HEADING = {name: 'Checked in', exact: true};

let booking;
let coach;
let session;
let staffToken;
let user;

test.beforeEach(async ({api}) => {
  coach = await createCoachAccount(api);
  session = await createSession(api, {
    activity: {coachId: coach.coachId},
    session: {durationMin: 90},
    startsInMinutes: 210,
  });
  ({user, booking} = await createAttendee(api, session.id));
  staffToken = (await createStaffUser(api)).token;
  // The session now starts in 30 minutes, and the phone's clock is three hours slow.
  await advanceClock(api, 180);
});

test('the QR code of a rendered ticket scans green, then amber with the time', async ({page}) => {
  await openApp(page, `/tickets/${booking.id}`, user.token);
  const payload = await readTicketQrCode(page);
  await openApp(page, '/staff/today', staffToken);
  await page.getByRole('tab', {name: 'Scan'}).click();

  await showCodeToCamera(page, payload);
  await expect(page.getByRole('heading', GREEN_HEADING)).toBeVisible();
  await page.getByRole('button', {name: 'Scan next'}).click();
  // A code counts as presented again only after it has been out of view.
  await page.waitForTimeout(1000);
  await showCodeToCamera(page, payload);

  await expect(
    page.getByRole('heading', {name: /^Already checked in at\s\d\d:\d\d$/}),
  ).toBeVisible();
});

test('the scanner works after an offline restart', async ({apiUrl, page}) => {
  await openApp(page, '/staff/today', staffToken);
  await waitUntilCached(page, '/staff/rosters');
  await waitUntilCached(page, 'placesSold');
  await disconnectNetwork(page, apiUrl);
  await page.reload();

  await page.getByRole('tab', {name: 'Scan'}).click();
  await showCodeToCamera(page, booking.ticket.qrPayload);

  await expect(page.getByRole('heading', GREEN_HEADING)).toBeVisible();
});

test('an offline scan survives a restart and syncs once', async ({apiUrl, page}) => {
  await openApp(page, '/staff/scan', staffToken);
  await waitUntilCached(page, '/staff/rosters');
  await disconnectNetwork(page, apiUrl);
  await showCodeToCamera(page, booking.ticket.qrPayload);
  await expect(page.getByText('Saved offline')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Offline · 1 to sync')).toBeVisible();
  const uploads = [];
  page.on('response', response => {
    if (response.url().endsWith('/staff/scans') && response.request().method() === 'POST') {
      uploads.push(response.json());
    }
  });

  await reconnectNetwork(page, apiUrl);

  await expect(page.getByText('Offline check-ins synced')).toBeVisible({timeout: 15_000});
  expect(await Promise.all(uploads)).toMatchObject([
    {results: [{outcome: 'checked_in'}], sessions: [{checkedInCount: 2}]},
  ]);
});

test('a roster check-in whose response is lost syncs without a conflict', async ({page}) => {
  await openApp(page, `/staff/sessions/${session.id}/roster`, staffToken);
  await page.route('**/staff/scans', route => route.fetch(), {times: 1});

  await pressButton(page, 'Check in Noura');

  await expect(page.getByText('Offline check-ins synced')).toBeVisible();
});

test('a roster check-in is audited', async ({page}) => {
  await openApp(page, `/staff/sessions/${session.id}/roster`, staffToken);
  await pressButton(page, 'Check in Noura');
  await expect(page.getByText(/^Checked in at/)).toBeVisible();

  await openApp(page, '/staff/audit-log');

  await expect(page.getByText('Mishari checked Noura in without a scan.')).toBeVisible();
});

test('a coach opens their own public profile', async ({page}) => {
  await openApp(page, '/profile', coach.token);

  await pressButton(page, /Your coach profile/);

  await expect(page).toHaveURL(`/coaches/${coach.coachId}`);
});

test('staff enter a code when the camera permission is denied', async ({page}) => {
  await denyCameraPermission(page);
  await openApp(page, '/staff/scan', staffToken);
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await page.getByRole('button', {name: 'Enter a code'}).click();
  await page.getByRole('textbox', {name: 'Ticket code'}).fill(booking.ticket.code.toLowerCase());
  await page.getByRole('button', {name: 'Check in'}).click();

  await expect(page.getByRole('heading', GREEN_HEADING)).toBeVisible();
});

test('a coach’s roster changes live', async ({api, page}) => {
  await openApp(page, `/coach/sessions/${session.id}/roster`, coach.token);
  await expect(page.getByText('Not here yet')).toBeVisible();

  await uploadScan(api, staffToken, session.id, booking.ticket.code);

  await expect(page.getByText(/^Checked in at/)).toBeVisible();
});

test('a coach cannot open another coach’s roster', async ({api, page}) => {
  const otherCoach = await createCoachAccount(api);

  await openApp(page, `/coach/sessions/${session.id}/roster`, otherCoach.token);

  await expect(page.getByRole('heading', {name: 'We couldn’t find that'})).toBeVisible();
});

test('Progress counts a 90-minute session after its check-in', async ({page}) => {
  await openApp(page, '/staff/scan', staffToken);
  await showCodeToCamera(page, booking.ticket.qrPayload);
  await expect(page.getByRole('heading', GREEN_HEADING)).toBeVisible();

  await openApp(page, '/progress', user.token);

  await expect(page.getByRole('group', {name: 'Sports: 1 session, 1.5 hours'})).toBeVisible();
});
