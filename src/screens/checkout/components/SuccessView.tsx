import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/layout/Card';
import {Receipt} from '../../../components/payments/Receipt';
import type {BookingResponse, PaymentResponse} from '../../../services/generated/models';
import {NextStepButton} from './NextStepButton';
import {ResultLayout} from './ResultLayout';
import {SessionRow} from './SessionRow';

interface SuccessViewProps {
  booking: BookingResponse;
  /** Undefined if nothing was due. */
  payment?: PaymentResponse;
}

export function SuccessView({booking, payment}: SuccessViewProps) {
  const {t} = useTranslation();
  const sessionRow = (
    <SessionRow activity={booking.activity} session={booking.session} qty={booking.qty} />
  );

  return (
    <ResultLayout
      tone="success"
      icon="checkCircle"
      title={t('checkout.success.title')}
      message={t(payment ? 'checkout.success.paid' : 'checkout.success.free')}
      details={payment ? <Receipt payment={payment} /> : sessionRow}
      actions={<NextStepButton booking={booking} />}>
      {payment && <Card className="p-3">{sessionRow}</Card>}
    </ResultLayout>
  );
}
