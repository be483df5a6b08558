import type {
  BookingResponse,
  PaymentResponse,
  QuoteResponse,
  RefundResponse,
} from '../services/generated/models';
import {buildActivity, buildBooking, buildSession, CURRENT_TIME} from './builders';

/** An unpaid booking whose hold has 10 minutes left at CURRENT_TIME. */
export function buildHold(overrides: Partial<BookingResponse> = {}): BookingResponse {
  return buildBooking({
    status: 'pending_payment',
    ticket: null,
    paymentId: null,
    cancellationReturn: null,
    ...overrides,
  });
}

export function buildQuote(overrides: Partial<QuoteResponse> = {}): QuoteResponse {
  return {
    activity: buildActivity(),
    session: buildSession(),
    kind: 'session',
    unitPriceFils: 5000,
    qty: 1,
    maxQty: 6,
    packageOptions: [],
    preselectedOwnershipId: null,
    appliedPackage: null,
    subtotalFils: overrides.totalFils ?? 5000,
    totalFils: 5000,
    paymentMethods: ['knet', 'card'],
    cancellableUntil: '2027-01-14T16:30:00Z',
    refusal: null,
    waitlistOffer: null,
    ...overrides,
  };
}

export function buildRefund(overrides: Partial<RefundResponse> = {}): RefundResponse {
  return {
    status: 'queued',
    reason: 'user_cancelled',
    createdAt: CURRENT_TIME,
    updatedAt: CURRENT_TIME,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<PaymentResponse> = {}): PaymentResponse {
  return {
    id: 'payment-1',
    bookingId: 'booking-1',
    booking: {
      id: 'booking-1',
      kind: 'session',
      teamName: null,
      qty: 1,
      session: {...buildSession(), activity: buildActivity()},
    },
    packageOwnershipId: null,
    packageOwnership: null,
    method: 'knet',
    amountFils: 5000,
    status: 'initiated',
    failureReason: null,
    reference: 'YM84K2P7',
    gatewayRef: null,
    transactionId: null,
    bankReference: null,
    authorizationCode: null,
    createdAt: CURRENT_TIME,
    updatedAt: CURRENT_TIME,
    refund: null,
    pageUrl: 'https://gateway.test/pay',
    returnUrl: 'https://yamaa.test/return',
    ...overrides,
  };
}
