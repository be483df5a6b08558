import {randomUUID} from 'node:crypto';

import {type APIRequestContext, expect, type Page} from '@playwright/test';
import decodeQrCode from 'jsqr';
import {PNG} from 'pngjs';

import {buildHeaders, createCoach, createUser, readJson} from './server';

/** Creates a user with a paid booking in `sessionId`. */
export async function createAttendee(
  api: APIRequestContext,
  sessionId: string,
  {name = 'Noura', qty = 2, isCheckedIn = false} = {},
) {
  const user = await createUser(api, {name});
  const data = {userId: user.id, sessionId, qty, isCheckedIn};
  return {user, booking: await readJson(api.post('/dev/bookings', {data}))};
}

export async function createCoachAccount(api: APIRequestContext) {
  const user = await createUser(api, {name: 'Dalal', role: 'coach'});
  return {token: user.token, coachId: (await createCoach(api, {userId: user.id})).id};
}

/** Uploads a scan as another phone would after being offline. */
export async function uploadScan(
  api: APIRequestContext,
  token: string,
  sessionId: string,
  ticket: string,
) {
  // The server clamps a future scan time to its own.
  const scan = {
    id: randomUUID(),
    sessionId,
    ticket,
    scannedAt: '2100-01-01T00:00:00Z',
    admittedOffline: true,
  };
  await readJson(api.post('/staff/scans', {headers: buildHeaders(token), data: {scans: [scan]}}));
}

/** Decodes the pixels of the QR code on the open ticket screen. */
export async function readTicketQrCode(page: Page): Promise<string> {
  const image = PNG.sync.read(await page.getByRole('img', {name: 'Ticket QR code'}).screenshot());
  const qrCode = decodeQrCode(new Uint8ClampedArray(image.data), image.width, image.height);
  expect(qrCode, 'A readable QR code').not.toBeNull();
  return qrCode!.data;
}

export async function showCodeToCamera(page: Page, text: string) {
  await expect(page.locator('.fake-camera[data-active=true]')).toBeVisible();
  await page.evaluate(detail => dispatchEvent(new CustomEvent('dev:scan', {detail})), text);
}

export async function denyCameraPermission(page: Page) {
  await page.addInitScript(() =>
    localStorage.setItem(
      'dev.switches',
      JSON.stringify({state: {allowsCamera: false}, version: 0}),
    ),
  );
}
