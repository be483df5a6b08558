import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/layout/DetailRow';
import {AppText} from '../../../components/primitives/AppText';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetControlProps} from '../../../components/sheets/Sheet';
import {formatDateWithYear, formatMoney, getLocalizedText} from '../../../i18n/formatters';
import {useCancelBooking} from '../../../services/generated/bookings';
import type {
  BookingResponse,
  CancellationReturn,
  OwnershipLabel,
} from '../../../services/generated/models';
import {useBookingEndCallbacks} from '../hooks/useBookingEndCallbacks';

interface ReturnSummaryProps extends CancellationReturn {
  ownership: OwnershipLabel | null;
}

function ReturnSummary({
  refundFils,
  refundMethod,
  credits,
  packageExtendedUntil,
  ownership,
}: ReturnSummaryProps) {
  const {t} = useTranslation();

  if (refundFils === 0 && credits === 0) {
    return <Banner tone="info" icon="info" message={t('bookings.cancel.nothing')} />;
  }
  return (
    <Card className="gap-2 p-4">
      <AppText variant="subheading">{t('bookings.cancel.returnTitle')}</AppText>
      {refundMethod && (
        <DetailRow
          label={t(`bookings.cancel.refundTo.${refundMethod}`)}
          value={formatMoney(refundFils)}
          valueColor="success"
        />
      )}
      {ownership && credits > 0 && (
        <DetailRow
          label={t('bookings.cancel.creditsTo', {name: getLocalizedText(ownership, 'name')})}
          value={t('units.credits', {count: credits})}
          valueColor="success"
        />
      )}
      {packageExtendedUntil !== null && (
        <DetailRow
          label={t('bookings.cancel.extendedUntil')}
          value={formatDateWithYear(packageExtendedUntil)}
        />
      )}
      {refundMethod && (
        <AppText variant="caption" color="textSecondary">
          {t('bookings.cancel.refundTime')}
        </AppText>
      )}
    </Card>
  );
}

export function CancelBookingSheet({
  booking,
  ...sheetProps
}: SheetControlProps & {booking: BookingResponse}) {
  const {t} = useTranslation();
  const callbacks = useBookingEndCallbacks(t('bookings.cancel.done'), sheetProps.onClose);
  const {mutate, isPending, error} = useCancelBooking({mutation: callbacks});

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('bookings.cancel.title')}
      message={t('bookings.cancel.message', {title: getLocalizedText(booking.activity, 'title')})}
      confirmLabel={t('bookings.cancel.confirm')}
      dismissLabel={t('bookings.cancel.dismiss')}
      isDestructive
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate({bookingId: booking.id})}>
      {booking.team && (
        <Banner tone="warning" icon="people" message={t('tournaments.team.withdrawal')} />
      )}
      {booking.cancellationReturn && (
        <ReturnSummary {...booking.cancellationReturn} ownership={booking.packageOwnership} />
      )}
    </ConfirmSheet>
  );
}
