/** Steps of paying for a booking. */
import {type APIRequestContext, type Page} from '@playwright/test';

import {buildHeaders, readJson} from './server';

type GatewayOutcome = 'captured' | 'declined' | 'cancelled';

const BUTTON_NAME_BY_OUTCOME = {
  captured: /Approve payment|قبول الدفع/,
  declined: /Decline payment|رفض الدفع/,
  cancelled: /Cancel|إلغاء/,
};

export function getGatewayButton(page: Page, outcome: GatewayOutcome) {
  return page
    .getByTitle('Payment page')
    .contentFrame()
    .getByRole('button', {name: BUTTON_NAME_BY_OUTCOME[outcome]});
}

/** Ends the fake gateway's open page with `outcome`, in either language. */
export async function completeGatewayPage(page: Page, outcome: GatewayOutcome = 'captured') {
  await getGatewayButton(page, outcome).click();
}

/** On the English Checkout screen, pays with `method` and ends the gateway's page with `outcome`. */
export async function payAtCheckout(
  page: Page,
  method: 'KNET' | 'Card' = 'KNET',
  outcome: GatewayOutcome = 'captured',
) {
  await page.getByRole('radio', {name: method}).click();
  await page.getByRole('button', {name: /^Pay KWD/}).click();
  await completeGatewayPage(page, outcome);
}

export function getTicketQrCode(page: Page) {
  return page.getByRole('img', {name: 'Ticket QR code'});
}

/** Starts a KNET attempt for the hold `bookingId` through the API. */
export function startPayment(api: APIRequestContext, token: string, bookingId: string) {
  return readJson(
    api.post('/payments', {headers: buildHeaders(token), data: {bookingId, method: 'knet'}}),
  );
}
