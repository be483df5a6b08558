/** Arranges data and time on the test's server. */
import {randomUUID} from 'node:crypto';

import {type APIRequestContext, type APIResponse, expect} from '@playwright/test';

export const DEMO_PHONES = {noura: '+96555123456', yousef: '+96566012288', mishari: '+96598003344'};

const KUWAIT_NOON_UTC_HOUR = 9;

type Overrides = Record<string, unknown>;

export async function readJson(responsePromise: Promise<APIResponse>) {
  const response = await responsePromise;
  await expect(response).toBeOK();
  return response.json();
}

export function buildHeaders(token: string) {
  return {Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID()};
}

export async function getToken(api: APIRequestContext, phone: string): Promise<string> {
  return (await readJson(api.post('/dev/sign-in', {data: {phone}}))).token;
}

/** Creates a user, by default a woman named Noura, and returns her with a session token. */
export async function createUser(api: APIRequestContext, overrides: Overrides = {}) {
  const user = await readJson(api.post('/dev/users', {data: overrides}));
  return {...user, token: await getToken(api, user.phone)};
}

export function createStaffUser(api: APIRequestContext) {
  return createUser(api, {name: 'Mishari', gender: 'male', role: 'staff'});
}

export function createCoach(api: APIRequestContext, overrides: Overrides = {}) {
  return readJson(api.post('/dev/coaches', {data: overrides}));
}

/** Creates "Padel social night" with one session: 8 places at 5.000 KWD, in three days. */
export function createSession(
  api: APIRequestContext,
  options: {activity?: Overrides; session?: Overrides; startsInMinutes?: number} = {},
): Promise<{id: string; activityId: string}> {
  return readJson(api.post('/dev/sessions', {data: {activity: {}, session: {}, ...options}}));
}

/** Returns the card of the demo activity with `titleEn`: its next session, with `activity`. */
export async function findListing(api: APIRequestContext, titleEn: string) {
  const {items} = await readJson(api.get('/activities', {params: {limit: 100}}));
  return items.find(({activity}) => activity.titleEn === titleEn);
}

/** Applies the user's preselected package, if any. A total of zero confirms the booking. */
export async function createHold(
  api: APIRequestContext,
  token: string,
  sessionId: string,
  qty = 1,
) {
  const headers = buildHeaders(token);
  const quote = await readJson(
    api.get('/quote', {headers, params: {sessionId, qty, usePreselectedPackage: true}}),
  );
  const data = {
    sessionId,
    qty,
    packageOwnershipId: quote.preselectedOwnershipId,
    expectedTotalFils: quote.totalFils,
  };
  return readJson(api.post('/bookings', {headers, data}));
}

/** Books and pays through the API and the fake gateway. */
export async function createBooking(
  api: APIRequestContext,
  token: string,
  sessionId: string,
  qty = 1,
) {
  const headers = buildHeaders(token);
  const hold = await createHold(api, token, sessionId, qty);
  const payment = await readJson(
    api.post('/payments', {headers, data: {bookingId: hold.id, method: 'knet'}}),
  );
  await expect(await api.post(payment.pageUrl, {form: {outcome: 'captured'}})).toBeOK();
  return readJson(api.get(`/bookings/${hold.id}`, {headers}));
}

/** Advances the server's clock and waits for the jobs that become due. */
export async function advanceClock(api: APIRequestContext, advanceMinutes: number) {
  await expect(await api.post('/dev/clock', {data: {advanceMinutes}})).toBeOK();
}

/** Advances the server's clock to the next 12:00 in Kuwait, far from a change of day. */
export async function advanceClockToNoon(api: APIRequestContext) {
  const currentTime = new Date((await readJson(api.get('/dev/state'))).currentTime);
  const hourCount = (KUWAIT_NOON_UTC_HOUR - currentTime.getUTCHours() + 24) % 24 || 24;
  await advanceClock(api, hourCount * 60 - currentTime.getUTCMinutes());
}

export async function getLatestCode(api: APIRequestContext): Promise<string> {
  const {messages} = await readJson(api.get('/dev/state'));
  return messages.find(({channel}) => channel !== 'push').text.match(/\d{6}/)[0];
}
