import {useTranslation} from 'react-i18next';

import {RecordPlaceholder} from '../../../components/layout/RecordPlaceholder';
import {RecordScreen} from '../../../components/layout/RecordScreen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import type {RootStackScreenProps} from '../../../navigation/types';
import {useGetStaffBooking} from '../../../services/generated/staff';
import {BookingSummaryCard} from './components/BookingSummaryCard';
import {CustomerCard} from './components/CustomerCard';
import {PaymentCard} from './components/PaymentCard';
import {getGatewayPollInterval} from './paymentPolling';

export function StaffBookingScreen({route}: RootStackScreenProps<'StaffBooking'>) {
  const {t} = useTranslation();
  const query = useGetStaffBooking(route.params.bookingId, {
    query: {refetchInterval: ({state}) => getGatewayPollInterval(state.data?.payments ?? [])},
  });
  const booking = query.data;
  const title = t('staffSales.booking.title');

  if (!booking) {
    return <RecordPlaceholder title={title} error={query.error} onRetry={query.refetch} />;
  }
  return (
    <RecordScreen title={title} query={query}>
      <CustomerCard customer={booking.user} />
      <BookingSummaryCard booking={booking} />
      <SectionHeader title={t('staffSales.booking.attempts')} />
      {booking.payments.length === 0 && (
        <AppText color="textSecondary">{t('staffSales.booking.noAttempts')}</AppText>
      )}
      {booking.payments.map(payment => (
        <PaymentCard key={payment.id} payment={payment} />
      ))}
    </RecordScreen>
  );
}
