import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getPaymentTitle} from '../../../../components/payments/paymentTitle';
import {usePagedQuery} from '../../../../hooks/lists/usePagedQuery';
import {formatDateTime, joinDetails} from '../../../../i18n/formatters';
import type {ListStaffPaymentsParams} from '../../../../services/generated/models';
import {
  getListStaffPaymentsQueryKey,
  listStaffPayments,
} from '../../../../services/generated/staff';
import {RecordList} from '../../components/RecordList';
import {SaleCard} from './SaleCard';
import {StaffPaymentBadge} from './StaffPaymentBadge';

interface StaffPaymentListProps {
  filters: ListStaffPaymentsParams;
  emptyState: ReactElement;
}

export function StaffPaymentList({filters, emptyState}: StaffPaymentListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery({
    queryKey: getListStaffPaymentsQueryKey(filters),
    fetchPage: (cursor, signal) => listStaffPayments({...filters, cursor}, undefined, signal),
  });

  return (
    <RecordList
      query={query}
      emptyState={emptyState}
      renderCard={payment => (
        <SaleCard
          customer={payment.user}
          title={getPaymentTitle(payment)}
          details={joinDetails([
            formatDateTime(payment.updatedAt),
            t(`paymentMethods.${payment.method}`),
          ])}
          badge={<StaffPaymentBadge payment={payment} />}
          amountFils={payment.amountFils}
          onPress={() => navigation.navigate('StaffPayment', {paymentId: payment.id})}
        />
      )}
    />
  );
}
