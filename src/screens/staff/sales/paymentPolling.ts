import type {StaffPayment} from '../../../services/generated/models';

const POLL_INTERVAL_MS = 3000;

function isAwaitingGateway({status, refund, verification, attentionReason}: StaffPayment) {
  const isRefunding = refund !== null && refund.status !== 'succeeded';
  return (
    attentionReason === null &&
    (status === 'initiated' || verification === 'pending' || isRefunding)
  );
}

/** Returns a `refetchInterval` that polls while one of `payments` awaits a gateway's result. */
export function getGatewayPollInterval(payments: StaffPayment[]): number | false {
  return payments.some(isAwaitingGateway) && POLL_INTERVAL_MS;
}
