import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {APPEARANCE_BY_PAYMENT_STATE} from '../../../components/payments/PaymentStateBadge';
import {formatMoney} from '../../../i18n/formatters';
import type {BookingResponse} from '../../../services/generated/models';
import {getRefundState} from '../../../utils/paymentState';

/** Reports the refund and the returned credits of `booking`. Renders nothing if it has neither. */
export function ReturnBanners({booking}: {booking: BookingResponse}) {
  const {t} = useTranslation();
  const refundState = booking.refund && getRefundState(booking.refund);

  return (
    <>
      {refundState && (
        <Banner
          {...APPEARANCE_BY_PAYMENT_STATE[refundState]}
          message={t(`payments.explanations.${refundState}`, {
            amount: formatMoney(booking.amountFils),
          })}
        />
      )}
      {booking.cancellationReason !== null && booking.creditsUsed > 0 && (
        <Banner
          tone="success"
          icon="credit"
          message={t('bookings.creditsReturned', {count: booking.creditsUsed})}
        />
      )}
    </>
  );
}
