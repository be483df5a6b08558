import {useTranslation} from 'react-i18next';

import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {RecordPlaceholder} from '../../../components/layout/RecordPlaceholder';
import {RecordScreen} from '../../../components/layout/RecordScreen';
import type {RootStackScreenProps} from '../../../navigation/types';
import {useGetStaffPayment} from '../../../services/generated/staff';
import {CustomerCard} from './components/CustomerCard';
import {PaymentCard} from './components/PaymentCard';
import {getGatewayPollInterval} from './paymentPolling';

export function StaffPaymentScreen({navigation, route}: RootStackScreenProps<'StaffPayment'>) {
  const {t} = useTranslation();
  const query = useGetStaffPayment(route.params.paymentId, {
    query: {refetchInterval: ({state}) => getGatewayPollInterval(state.data ? [state.data] : [])},
  });
  const payment = query.data;
  const title = t('staffSales.payment.title');

  if (!payment) {
    return <RecordPlaceholder title={title} error={query.error} onRetry={query.refetch} />;
  }
  const {booking} = payment;
  return (
    <RecordScreen title={title} query={query}>
      <CustomerCard customer={payment.user} />
      <PaymentCard key={payment.id} payment={payment} />
      {booking && (
        <MenuCard>
          <MenuRow
            icon="ticket"
            tone="brand"
            label={t('staffSales.payment.openBooking')}
            onPress={() => navigation.navigate('StaffBooking', {bookingId: booking.id})}
          />
        </MenuCard>
      )}
    </RecordScreen>
  );
}
