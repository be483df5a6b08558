import {useTranslation} from 'react-i18next';

import {formatBookingLabel} from '../../../components/activity/bookingLabel';
import {OwnershipCard} from '../../../components/packages/OwnershipCard';
import {Receipt} from '../../../components/payments/Receipt';
import type {PaymentAttempt} from '../../../hooks/payments/usePaymentAttempt';
import type {BookingResponse} from '../../../services/generated/models';
import {useGetPackageOwnership} from '../../../services/generated/packages';
import {useConfirmationEffects} from '../hooks/useConfirmationEffects';
import {NextStepButton} from './NextStepButton';
import {ResultLayout} from './ResultLayout';
import {SessionRow} from './SessionRow';

function BookedSessionRow({booking}: {booking: BookingResponse}) {
  return (
    <SessionRow
      activity={booking.activity}
      session={booking.session}
      bookingLabel={formatBookingLabel({...booking, teamName: booking.team?.name})}
    />
  );
}

/** Appears once it is refetched, because a cached balance predates the booking. */
function UsedPackageCard({ownershipId}: {ownershipId: string}) {
  const query = useGetPackageOwnership(ownershipId);
  return query.isSuccess && query.isFetchedAfterMount && <OwnershipCard ownership={query.data} />;
}

/** Reports a booking that was confirmed without a payment. */
export function NothingDueView({booking}: {booking: BookingResponse}) {
  const {t} = useTranslation();
  useConfirmationEffects(booking);

  return (
    <ResultLayout
      tone="success"
      icon="checkCircle"
      title={t('checkout.success.title', {context: 'booking'})}
      message={t('checkout.success.free')}
      details={<BookedSessionRow booking={booking} />}
      actions={<NextStepButton order={{kind: 'booking', booking}} />}>
      {booking.packageOwnership && <UsedPackageCard ownershipId={booking.packageOwnership.id} />}
    </ResultLayout>
  );
}

export function SuccessView({payment, order}: PaymentAttempt) {
  const {t} = useTranslation();
  useConfirmationEffects(order.kind === 'booking' ? order.booking : undefined);

  return (
    <ResultLayout
      tone="success"
      icon="checkCircle"
      title={t('checkout.success.title', {context: order.kind})}
      message={t('checkout.success.paid', {context: order.kind})}
      summary={
        order.kind === 'booking' ? (
          <BookedSessionRow booking={order.booking} />
        ) : (
          <OwnershipCard ownership={order.ownership} />
        )
      }
      details={<Receipt payment={payment} />}
      actions={<NextStepButton order={order} />}
    />
  );
}
