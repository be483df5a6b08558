import type {BookingResponse, PaymentResponse, QuoteResponse} from '../services/generated/models';
import {buildActivity, buildBooking, buildSession, CURRENT_TIME} from './builders';

/** An unpaid booking whose hold has 10 minutes left at CURRENT_TIME. */
export function buildHold(overrides: Partial<BookingResponse> = {}): BookingResponse {
  return buildBooking({status: 'pending_payment', ticket: null, ...overrides});
}

export function buildQuote(overrides: Partial<QuoteResponse> = {}): QuoteResponse {
  return {
    activity: buildActivity(),
    session: buildSession(),
    qty: 1,
    maxQty: 6,
    totalFils: 5000,
    paymentMethods: ['knet', 'card'],
    cancellableUntil: '2027-01-14T16:30:00Z',
    refusal: null,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<PaymentResponse> = {}): PaymentResponse {
  return {
    id: 'payment-1',
    bookingId: 'booking-1',
    method: 'knet',
    amountFils: 5000,
    status: 'initiated',
    failureReason: null,
    reference: 'YM84K2P7',
    updatedAt: CURRENT_TIME,
    refund: null,
    pageUrl: 'https://gateway.test/pay',
    returnUrl: 'https://yamaa.test/return',
    ...overrides,
  };
}
