import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {formatBookingLabel} from '../../../../components/activity/bookingLabel';
import {usePagedQuery} from '../../../../hooks/lists/usePagedQuery';
import {formatDateTime, getLocalizedText, joinDetails} from '../../../../i18n/formatters';
import type {ListStaffBookingsParams} from '../../../../services/generated/models';
import {
  getListStaffBookingsQueryKey,
  listStaffBookings,
} from '../../../../services/generated/staff';
import {RecordList} from '../../components/RecordList';
import {SaleCard} from './SaleCard';
import {StaffBookingBadge} from './StaffBookingBadge';

interface StaffBookingListProps {
  filters: ListStaffBookingsParams;
  emptyState: ReactElement;
}

export function StaffBookingList({filters, emptyState}: StaffBookingListProps) {
  const navigation = useNavigation();
  const query = usePagedQuery({
    queryKey: getListStaffBookingsQueryKey(filters),
    fetchPage: (cursor, signal) => listStaffBookings({...filters, cursor}, undefined, signal),
  });

  return (
    <RecordList
      query={query}
      emptyState={emptyState}
      renderCard={booking => (
        <SaleCard
          customer={booking.user}
          title={getLocalizedText(booking.session.activity, 'title')}
          details={joinDetails([
            formatDateTime(booking.session.startsAt),
            formatBookingLabel(booking),
          ])}
          badge={<StaffBookingBadge booking={booking} />}
          amountFils={booking.amountFils}
          onPress={() => navigation.navigate('StaffBooking', {bookingId: booking.id})}
        />
      )}
    />
  );
}
