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
import {useListWaitlistEntries} from '../../../services/generated/waitlist';
import {PERSISTED_QUERY_OPTIONS} from '../../../services/queryPersistence';
import {getBookingState} from '../../../utils/bookingState';
import {type BookingListItem, buildListItems} from '../listItems';
import {BookingCard} from './BookingCard';
import {HoldCard} from './HoldCard';
import {NextBookingCard} from './NextBookingCard';
import {OfferSection, WaitingSection} from './WaitlistSections';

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
  const waitlistQuery = useListWaitlistEntries({query: PERSISTED_QUERY_OPTIONS});
  const waitlistEntries = tab === 'upcoming' ? (waitlistQuery.data ?? []) : [];
  const waitlistError = tab === 'upcoming' && query.data ? waitlistQuery.error : null;
  useRefetchOnFocus(query.refetch);
  useRefetchOnFocus(waitlistQuery.refetch);

  return (
    <>
      {isOffline && query.data && (
        <View className="px-gutter pb-3">
          <OfflineBanner savedAt={query.dataUpdatedAt} message={t('bookings.offline')} />
        </View>
      )}
      <QueryList
        query={{
          ...query,
          data: query.data && buildListItems(query.data, tab, currentTime),
          error: query.error ?? waitlistError,
          refetch: () => Promise.all([query.refetch(), waitlistQuery.refetch()]),
        }}
        ListHeaderComponent={<OfferSection entries={waitlistEntries} currentTime={currentTime} />}
        footer={<WaitingSection entries={waitlistEntries} currentTime={currentTime} />}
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
          waitlistEntries.length > 0 ? null : (
            <EmptyState
              illustration={ILLUSTRATION_BY_TAB[tab]}
              title={t(`bookings.empty.${tab}.title`)}
              message={t(`bookings.empty.${tab}.message`)}
              action={{
                label: t('common.browse'),
                onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
              }}
            />
          )
        }
      />
    </>
  );
}
