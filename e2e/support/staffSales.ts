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

/** Returns an attempt that its webhook reported as paid and the bank's inquiry as declined. */
export async function createMismatchedPayment(
  api: APIRequestContext,
  token: string,
  sessionId: string,
) {
  const form = {outcome: 'declined', webhook: 'forged'};
  const payment = await createPayment(api, token, sessionId, form);
  await advanceClock(api, 1);
  return payment;
}

/** Returns the attempt of a cancelled booking. The gateway answers its refund with `refund`. */
export async function createUnfinishedRefund(
  api: APIRequestContext,
  token: string,
  sessionId: string,
  refund: 'failed' | 'timeout',
) {
  const payment = await createPayment(api, token, sessionId, {refund});
  await readJson(api.post(`/bookings/${payment.bookingId}/cancel`, {headers: buildHeaders(token)}));
  // The first step sends the refund; the second exceeds the 2 minutes allowed for its answer.
  await advanceClock(api, 1);
  await advanceClock(api, 3);
  return payment;
}

/** Makes the fake gateway accept later refund requests for the attempt at `pageUrl`. */
export async function allowRefund(api: APIRequestContext, pageUrl: string) {
  const form = {outcome: 'captured', webhook: 'lost', refund: 'succeeded'};
  await expect(await api.post(pageUrl, {form})).toBeOK();
}
