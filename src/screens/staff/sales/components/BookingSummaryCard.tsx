import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatBookingLabel} from '../../../../components/activity/bookingLabel';
import {Card, Divider} from '../../../../components/layout/Card';
import {DetailRow} from '../../../../components/layout/DetailRow';
import {MenuRow} from '../../../../components/layout/MenuRow';
import {AppText} from '../../../../components/primitives/AppText';
import {
  formatDateTime,
  formatPrice,
  getLocalizedText,
  joinDetails,
} from '../../../../i18n/formatters';
import type {StaffBooking} from '../../../../services/generated/models';
import {formatTicketCode} from '../../../../utils/ticketCode';
import {CancelBookingRow} from './CancelBookingRow';
import {SaleHeading} from './SaleHeading';
import {StaffBookingBadge} from './StaffBookingBadge';

export function BookingSummaryCard({booking}: {booking: StaffBooking}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    session,
    ticketCode,
    packageOwnership,
    creditsUsed,
    cancellationReason,
    cancellationReturn,
  } = booking;

  return (
    <Card className="px-4 pb-1 pt-4">
      <View className="gap-2 pb-3">
        <SaleHeading
          icon="ticket"
          tone="brand"
          title={getLocalizedText(session.activity, 'title')}
          badge={<StaffBookingBadge booking={booking} />}
        />
        {cancellationReason && (
          <AppText color="textSecondary">
            {t(`staffSales.cancellationReasons.${cancellationReason}`)}
          </AppText>
        )}
        <DetailRow label={t('staff.session.title')} value={formatDateTime(session.startsAt)} />
        {booking.kind === 'session' ? (
          <DetailRow label={t('staffSales.booking.places')} value={String(booking.qty)} />
        ) : (
          <DetailRow label={t('staffSales.booking.role')} value={formatBookingLabel(booking)} />
        )}
        {ticketCode !== null && (
          <DetailRow
            label={t('staffSales.booking.ticketCode')}
            value={formatTicketCode(ticketCode)}
          />
        )}
        {packageOwnership && (
          <DetailRow
            label={t('staffSales.booking.package')}
            value={joinDetails([
              getLocalizedText(packageOwnership, 'name'),
              creditsUsed > 0 && t('units.credits', {count: creditsUsed}),
            ])}
          />
        )}
        <DetailRow
          label={t('staffSales.booking.total')}
          value={formatPrice(booking.amountFils)}
          valueColor="accent"
        />
      </View>
      <Divider />
      <MenuRow
        icon="calendar"
        tone="accent"
        label={t('staffSales.booking.openSession')}
        onPress={() => navigation.navigate('StaffSession', {sessionId: session.id})}
      />
      {cancellationReturn && (
        <>
          <Divider />
          <CancelBookingRow booking={booking} cancellationReturn={cancellationReturn} />
        </>
      )}
    </Card>
  );
}
