/** Arranges full sessions, waitlist entries and offers. */
import type {APIRequestContext} from '@playwright/test';

import {
  advanceClock,
  buildHeaders,
  createBooking,
  createSession,
  createUser,
  readJson,
} from './server';

const MINUTE_MS = 60_000;

/** Creates a session whose two places are booked. `cancelBooking` frees both. */
export async function createFullSession(api: APIRequestContext, activity = {}) {
  const session = await createSession(api, {activity, session: {capacity: 2}});
  const {token} = await createUser(api, {name: 'Dana'});
  const booking = await createBooking(api, token, session.id, 2);

  async function cancelBooking() {
    await readJson(api.post(`/bookings/${booking.id}/cancel`, {headers: buildHeaders(token)}));
    await advanceClock(api, 0);
  }

  return {session, cancelBooking};
}

/** Creates a user who is on the waitlist of `sessionId`. */
export async function createWaitingUser(
  api: APIRequestContext,
  sessionId: string,
  name = 'Noura',
  qty = 2,
) {
  const user = await createUser(api, {name});
  await readJson(
    api.post('/waitlist-entries', {headers: buildHeaders(user.token), data: {sessionId, qty}}),
  );
  return user;
}

/** Advances the clock past the deadline of the user's offer, which depends on the time of day. */
export async function expireOffer(api: APIRequestContext, token: string) {
  const [entry] = await readJson(api.get('/waitlist-entries', {headers: buildHeaders(token)}));
  const {currentTime} = await readJson(api.get('/dev/state'));
  const remainingMs = Date.parse(entry.offerExpiresAt) - Date.parse(currentTime);
  await advanceClock(api, Math.ceil(remainingMs / MINUTE_MS) + 1);
}
