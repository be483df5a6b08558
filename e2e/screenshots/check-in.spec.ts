import {
  createAttendee,
  createCoachAccount,
  denyCameraPermission,
  showCodeToCamera,
  uploadScan,
} from '../support/checkIn';
import {pressButton} from '../support/controls';
import {expect, test} from '../support/fixtures';
import {disconnectNetwork, openApp} from '../support/phone';
import {advanceClockToNoon, createSession, createStaffUser} from '../support/server';
import {openSheet} from '../support/sheets';

const LONG_NAME = 'Shaikha Abdulrahman Abdulaziz Al-Mutairi Al-Abdulrazzaq';

let staffToken;

test.beforeEach(async ({api}) => {
  await advanceClockToNoon(api);
  staffToken = (await createStaffUser(api)).token;
});

test('scanner without sessions', async ({page, saveScreenshot, t}) => {
  await openApp(page, '/staff/scan', staffToken);
  await expect(page.getByText(t('checkIn.scanner.emptyTitle'))).toBeVisible();
  await saveScreenshot('check-in/scanner-empty');
});

test('scanner before check-in opens', async ({api, page, saveScreenshot, t}) => {
  await createSession(api, {startsInMinutes: 180});
  await openApp(page, '/staff/scan', staffToken);
  await expect(page.getByText(t('checkIn.scanner.hint'))).toBeVisible();
  await saveScreenshot('check-in/scanner-early');
});

test.describe('with an open session', () => {
  let coach;
  let session;
  let tickets;

  test.beforeEach(async ({api}) => {
    coach = await createCoachAccount(api);
    session = await createSession(api, {
      activity: {audience: 'women', coachId: coach.coachId},
      startsInMinutes: 30,
    });
    tickets = [];
    for (const guest of [
      {name: 'Noura'},
      {name: LONG_NAME, qty: 3},
      {name: 'Dana', qty: 1, isCheckedIn: true},
    ]) {
      tickets.push((await createAttendee(api, session.id, guest)).booking.ticket);
    }
  });

  test('scanner', async ({apiUrl, page, saveScreenshot, t}) => {
    async function saveResult(text: string, name: string) {
      await showCodeToCamera(page, text);
      await expect(page.getByRole('button', {name: t('checkIn.scanner.next')})).toBeVisible();
      await saveScreenshot(`check-in/scanner-${name}`);
    }

    await openApp(page, '/staff/scan', staffToken);
    await expect(page.getByText(t('checkIn.scanner.hint'))).toBeVisible();
    await saveScreenshot('check-in/scanner');
    await openSheet(page, t('checkIn.scanner.switchSession'));
    await saveScreenshot('check-in/scanner-sessions');
    await page.getByRole('radio').click();
    await saveResult(tickets[0].qrPayload, 'green');
    await saveResult(tickets[2].qrPayload, 'amber');
    await disconnectNetwork(page, apiUrl);
    await saveResult(tickets[1].qrPayload, 'offline');
    await saveResult('unknown', 'red');
  });

  test('denied camera', async ({page, saveScreenshot, t}) => {
    await denyCameraPermission(page);
    await openApp(page, '/staff/scan', staffToken);
    await expect(page.getByText(t('checkIn.camera.denied.title'))).toBeVisible();
    await saveScreenshot('check-in/scanner-denied');
    await openSheet(page, t('checkIn.code.open'));
    await saveScreenshot('check-in/scanner-code');
  });

  test('staff roster', async ({api, apiUrl, page, saveScreenshot, t}) => {
    const rosterButton = page.getByRole('button', {name: t('checkIn.roster.open'), exact: true});
    await openApp(page, '/staff/today', staffToken);
    await expect(rosterButton).toBeVisible();
    await saveScreenshot('check-in/today');
    await page.getByRole('button', {name: /\d:\d\d/}).click();
    await expect(page.getByText(t('checkIn.attendance'), {exact: true})).toBeVisible();
    await saveScreenshot('check-in/session');
    await rosterButton.click();
    await saveScreenshot('check-in/roster');
    await openSheet(page, t('checkIn.undo.action'));
    await saveScreenshot('check-in/roster-undo');
    await page.getByRole('button', {name: t('common.notNow')}).click();

    await uploadScan(api, staffToken, session.id, tickets[2].code);
    await expect(page.getByText(t('checkIn.conflicts.duplicate'))).toBeVisible();
    await saveScreenshot('check-in/roster-conflict');
    await disconnectNetwork(page, apiUrl);
    await page.reload();
    await expect(page.getByText(t('checkIn.roster.offline'))).toBeVisible();
    await pressButton(page, t('checkIn.roster.checkInGuest', {name: 'Noura'}));
    await expect(page.getByText(t('checkIn.sync.queued'), {exact: true})).toBeVisible();
    await saveScreenshot('check-in/roster-offline');
  });

  test('coach profile', async ({page, saveScreenshot, t}) => {
    await openApp(page, '/profile', coach.token);
    await expect(page.getByText(t('checkIn.coach.profile'))).toBeVisible();
    await saveScreenshot('check-in/coach-profile');
  });

  test('coach roster', async ({page, saveScreenshot}) => {
    await openApp(page, `/coach/sessions/${session.id}/roster`, coach.token);
    await expect(page.getByText(LONG_NAME)).toBeVisible();
    await saveScreenshot('check-in/roster-coach');
    await page.getByRole('searchbox').fill('zzz');
    await saveScreenshot('check-in/roster-no-match');
  });
});
