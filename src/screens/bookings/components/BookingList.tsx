import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../../components/feedback/EmptyState';
import type {IllustrationName} from '../../../components/feedback/illustrations';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {QueryList} from '../../../components/layout/QueryList';
import {AppText} from '../../../components/primitives/AppText';
import {useBookingList} from '../../../hooks/bookings/useBookingList';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import type {BookingTab} from '../../../services/generated/models';
import {getBookingState} from '../../../utils/bookingState';
import {type BookingListItem, buildListItems} from '../listItems';
import {BookingCard} from './BookingCard';
import {HoldCard} from './HoldCard';
import {NextBookingCard} from './NextBookingCard';

const CLOCK_INTERVAL_MS = 10_000;

const ILLUSTRATION_BY_TAB: Record<BookingTab, IllustrationName> = {
  upcoming: 'ticket',
  past: 'calendar',
  cancelled: 'clipboard',
};

function renderCard({booking, kind}: BookingListItem, currentTime: number) {
  switch (kind) {
    case 'next':
      return <NextBookingCard booking={booking} currentTime={currentTime} />;
    case 'hold':
      // The key keeps a recycled cell from passing an open sheet to another booking.
      return <HoldCard key={booking.id} booking={booking} currentTime={currentTime} />;
    case 'standard':
      return (
        <BookingCard
          booking={booking}
          currentTime={currentTime}
          state={getBookingState(booking, currentTime)}
        />
      );
  }
}

export function BookingList({tab}: {tab: BookingTab}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const query = useBookingList(tab);
  useRefetchOnFocus(query.refetch);

  return (
    <>
      {isOffline && query.data && (
        <View className="px-gutter pb-3">
          <OfflineBanner savedAt={query.dataUpdatedAt} message={t('bookings.offline')} />
        </View>
      )}
      <QueryList
        query={{...query, data: query.data && buildListItems(query.data, tab, currentTime)}}
        keyExtractor={item => item.booking.id}
        getItemType={item => item.kind}
        renderItem={({item}) => (
          <View className="gap-2">
            {item.weekHeading && (
              <AppText role="heading" variant="label" color="textSecondary">
                {t(`bookings.weeks.${item.weekHeading}`)}
              </AppText>
            )}
            {renderCard(item, currentTime)}
          </View>
        )}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            illustration={ILLUSTRATION_BY_TAB[tab]}
            title={t(`bookings.empty.${tab}.title`)}
            message={t(`bookings.empty.${tab}.message`)}
            action={{
              label: t('common.browse'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </>
  );
}
