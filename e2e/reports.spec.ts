import {readFile} from 'node:fs/promises';

import type {APIRequestContext, Page} from '@playwright/test';

import {pressButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {
  advanceClock,
  buildHeaders,
  createBooking,
  createSession,
  createStaffUser,
  createUser,
  readJson,
} from './support/server';

/** Sells two places to نورة and one to Hessa, at 5.000 KWD each, and refunds Hessa. */
async function createSaleAndRefund(api: APIRequestContext) {
  const session = await createSession(api);
  await createBooking(api, (await createUser(api, {name: 'نورة'})).token, session.id, 2);
  const {token} = await createUser(api, {name: 'Hessa'});
  const booking = await createBooking(api, token, session.id);
  await readJson(api.post(`/bookings/${booking.id}/cancel`, {headers: buildHeaders(token)}));
  await advanceClock(api, 1);
  return session;
}

async function downloadText(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('the totals include a sale and a refund', async ({api, page}) => {
  await createSaleAndRefund(api);

  await openApp(page, '/staff/reports', (await createStaffUser(api)).token);

  await expect(page.getByRole('group', {name: 'Gross sales: KWD 15.000'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Refunds: KWD 5.000'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Net sales: KWD 10.000'})).toBeVisible();
});

test('the payments export has a row for each payment and refund', async ({api, page}) => {
  await createSaleAndRefund(api);
  await openApp(page, '/staff/reports', (await createStaffUser(api)).token);

  const csv = await downloadText(page, 'Export payments (CSV)');

  expect(csv.trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFF.*,"Gross \(KWD\)","Refund \(KWD\)","Net \(KWD\)"$/),
    expect.stringMatching(/"Payment".*"نورة".*"10\.000","0\.000","10\.000"$/),
    expect.stringMatching(/"Payment".*"Hessa".*"5\.000","0\.000","5\.000"$/),
    expect.stringMatching(/"Refund".*"Hessa".*"0\.000","5\.000","-5\.000"$/),
  ]);
});

test('the roster export lists the valid tickets', async ({api, page}) => {
  const session = await createSaleAndRefund(api);
  await openApp(page, `/staff/sessions/${session.id}/roster`, (await createStaffUser(api)).token);

  const csv = await downloadText(page, 'Export roster (CSV)');

  expect(csv.trimEnd().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^"نورة".*"2","Confirmed".*"10\.000"$/),
  ]);
});

test('the audit log describes a refund', async ({api, page}) => {
  await createSaleAndRefund(api);
  await openApp(page, '/staff/reports', (await createStaffUser(api)).token);

  await pressButton(page, 'Audit log');

  await expect(page.getByText('KWD 5.000 was refunded to Hessa.')).toBeVisible();
});

test('the calendar file of a ticket has the title and start of its session', async ({
  api,
  page,
}) => {
  const {token} = await createUser(api);
  const booking = await createBooking(api, token, (await createSession(api)).id);
  const expectedStart = new Date(booking.session.startsAt).toISOString().replace(/[-:]|\.\d+/g, '');
  await openApp(page, `/tickets/${booking.id}`, token);

  const calendar = await downloadText(page, 'Add to calendar');

  expect(calendar).toContain('SUMMARY:Padel social night\r\n');
  expect(calendar).toContain(`DTSTART:${expectedStart}\r\n`);
});
