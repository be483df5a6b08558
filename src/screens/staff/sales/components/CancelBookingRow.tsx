import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../../components/layout/DetailRow';
import {MenuRow} from '../../../../components/layout/MenuRow';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {SheetDetails} from '../../../../components/sheets/SheetDetails';
import {useIsOffline} from '../../../../hooks/connectivity/useIsOffline';
import {formatMoney} from '../../../../i18n/formatters';
import type {CancellationReturn, StaffBooking} from '../../../../services/generated/models';
import {cancelStaffBooking} from '../../../../services/generated/staff';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';

interface CancelBookingRowProps {
  booking: StaffBooking;
  cancellationReturn: CancellationReturn;
}

export function CancelBookingRow({booking, cancellationReturn}: CancelBookingRowProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {openConfirmation, sheetProps} = useConfirmedAction(
    () => cancelStaffBooking(booking.id),
    t('staffSales.cancel.done'),
  );
  const {refundFils, credits} = cancellationReturn;
  const isHold = booking.status === 'pending_payment';

  return (
    <>
      <MenuRow
        icon="closeCircle"
        tone="danger"
        label={t('staffSales.cancel.action')}
        isDisabled={isOffline}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('staffSales.cancel.title')}
        message={t(isHold ? 'staffSales.cancel.holdMessage' : 'staffSales.cancel.message')}
        confirmLabel={t('staffSales.cancel.confirm')}
        dismissLabel={t('staffSales.cancel.dismiss')}
        isDestructive>
        <SheetDetails>
          <DetailRow label={t('staffSales.payment.customer')} value={booking.user.name} />
          {credits > 0 && <DetailRow label={t('staff.returns.credits')} value={String(credits)} />}
          <DetailRow
            label={t('staff.returns.money')}
            value={formatMoney(refundFils)}
            valueColor="accent"
          />
        </SheetDetails>
      </ConfirmSheet>
    </>
  );
}
