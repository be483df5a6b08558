/** Arranges payments that staff have to look into. */
import {type APIRequestContext, expect} from '@playwright/test';

import {startPayment} from './checkout';
import {advanceClock, buildHeaders, createHold, readJson} from './server';

/** Holds a place and submits the fake gateway's page with `form`. Returns the attempt. */
export async function createPayment(
  api: APIRequestContext,
  token: string,
  sessionId: string,
  form: Record<string, string> = {},
) {
  const hold = await createHold(api, token, sessionId);
  const payment = await startPayment(api, token, hold.id);
  await expect(await api.post(payment.pageUrl, {form: {outcome: 'captured', ...form}})).toBeOK();
  return payment;
}

/** Pays for a place and cancels it. The gateway answers the refund with `refund`. */
export async function createUnfinishedRefund(
  api: APIRequestContext,
  token: string,
  sessionId: string,
  refund: 'failed' | 'timeout',
) {
  const {bookingId} = await createPayment(api, token, sessionId, {refund});
  await readJson(api.post(`/bookings/${bookingId}/cancel`, {headers: buildHeaders(token)}));
  // The first step sends the refund; the second exceeds the 2 minutes allowed for its answer.
  await advanceClock(api, 1);
  await advanceClock(api, 3);
}
