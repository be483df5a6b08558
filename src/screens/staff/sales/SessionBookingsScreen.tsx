import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {RootStackScreenProps} from '../../../navigation/types';
import {StaffBookingList} from './components/StaffBookingList';

export function SessionBookingsScreen({route}: RootStackScreenProps<'SessionBookings'>) {
  const {t} = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('staffSales.bookings.title')} />
      <StaffBookingList
        filters={{sessionId: route.params.sessionId}}
        emptyState={
          <EmptyState
            illustration="ticket"
            title={t('staffSales.bookings.emptyTitle')}
            message={t('staffSales.bookings.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
