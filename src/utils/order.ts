import type {BookingResponse, OwnershipResponse} from '../services/generated/models';
import {getBookingState} from './bookingState';

/** What a payment is for. `kind` is also the translation context of the payment screens. */
export type Order =
  {kind: 'booking'; booking: BookingResponse} | {kind: 'package'; ownership: OwnershipResponse};

export function isOrderPayable(order: Order, currentTime: number): boolean {
  const state =
    order.kind === 'booking' ? getBookingState(order.booking, currentTime) : order.ownership.status;
  return state === 'pending_payment';
}

export function isOrderFulfilled(order: Order): boolean {
  if (order.kind === 'booking') {
    return order.booking.ticket !== null;
  }
  return order.ownership.status !== 'pending_payment' && order.ownership.status !== 'cancelled';
}
