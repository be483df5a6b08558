import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IncompleteTeamBanner} from '../../components/activity/IncompleteTeamBanner';
import {OpenInMapsButton} from '../../components/activity/OpenInMapsButton';
import {RefusalBanner} from '../../components/activity/RefusalBanner';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {Banner} from '../../components/feedback/Banner';
import {ErrorState} from '../../components/feedback/ErrorState';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {MenuCard, MenuRow} from '../../components/layout/MenuRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {AppText} from '../../components/primitives/AppText';
import {useBooking} from '../../hooks/bookings/useBooking';
import {useRefreshControl} from '../../hooks/lists/useRefreshControl';
import {useCurrentTime} from '../../hooks/time/useCurrentTime';
import type {RootStackScreenProps} from '../../navigation/types';
import type {BookingResponse} from '../../services/generated/models';
import {getBookingState, hasUsableTicket} from '../../utils/bookingState';
import {AddToCalendarButton} from './components/AddToCalendarButton';
import {CancellationSection} from './components/CancellationSection';
import {HoldCard} from './components/HoldCard';
import {ReturnBanners} from './components/ReturnBanners';
import {TicketCard} from './components/TicketCard';
import {TicketQrCode} from './components/TicketQrCode';
import {TicketSkeleton} from './components/TicketSkeleton';

const CLOCK_INTERVAL_MS = 5000;

function TicketContent({booking}: {booking: BookingResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const {activity, session, team, ticket} = booking;
  const state = getBookingState(booking, currentTime);
  const isUsable = hasUsableTicket(booking, currentTime);
  const hasEnded = Date.parse(session.endsAt) < currentTime;
  const restriction = state === 'confirmed' || state === 'checked_in' ? booking.restriction : null;
  const isBooker = team?.isCaptain ?? true;
  const explanation = t(
    `bookings.explanations.${state === 'confirmed' && hasEnded ? 'ended' : state}`,
  );

  function openActivity() {
    navigation.navigate('ActivityDetail', {activityId: activity.id, sessionId: session.id});
  }

  if (state === 'pending_payment') {
    return (
      <>
        <Banner tone="accent" icon="ticket" message={explanation} />
        <HoldCard booking={booking} currentTime={currentTime} />
      </>
    );
  }
  return (
    <>
      <ReturnBanners booking={booking} />
      {restriction && <RefusalBanner refusal={restriction} audience={activity.audience} />}
      <TicketCard booking={booking} currentTime={currentTime}>
        {ticket ? (
          <TicketQrCode ticket={ticket} />
        ) : (
          <AppText variant="subheading" align="center">
            {t('bookings.ticket.none')}
          </AppText>
        )}
        <AppText variant={ticket ? 'caption' : 'body'} color="textSecondary" align="center">
          {restriction ? t('tournaments.team.restricted') : explanation}
        </AppText>
      </TicketCard>
      {/* These notices follow the card, which has their badges, so the QR code stays in view. */}
      {booking.hasSessionChanged && isUsable && (
        <Banner tone="warning" icon="calendar" message={t('bookings.changed.message')} />
      )}
      {isUsable && (
        <View className="flex-row flex-wrap gap-2">
          <AddToCalendarButton bookingId={booking.id} />
          <OpenInMapsButton activity={activity} variant="outline" className="grow" />
        </View>
      )}
      {team && isUsable && <IncompleteTeamBanner team={team} />}
      {(team || isUsable) && (
        <MenuCard>
          {team && (
            <MenuRow
              icon="people"
              tone="brand"
              label={t('tournaments.team.title')}
              value={t('tournaments.memberCount', {count: team.members.length})}
              onPress={() => navigation.navigate('Team', {bookingId: booking.id})}
            />
          )}
          {isUsable && (
            <MenuRow
              icon="info"
              tone="accent"
              label={t('bookings.ticket.aboutActivity')}
              onPress={openActivity}
            />
          )}
        </MenuCard>
      )}
      {!isUsable && !restriction && (
        <Button label={t('bookings.bookAgain')} onPress={openActivity} />
      )}
      {state === 'confirmed' && isUsable && isBooker && (
        <CancellationSection booking={booking} currentTime={currentTime} />
      )}
    </>
  );
}

export function TicketScreen({navigation, route}: RootStackScreenProps<'Ticket'>) {
  const {t} = useTranslation();
  const {data: booking, dataUpdatedAt, error, refetch} = useBooking(route.params.bookingId);
  const refreshControl = useRefreshControl(refetch);
  const paymentId = booking?.paymentId ?? null;

  function renderContent() {
    if (!booking) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <TicketSkeleton />;
    }
    return (
      <>
        <OfflineBanner savedAt={dataUpdatedAt} />
        <TicketContent booking={booking} />
      </>
    );
  }

  return (
    <Screen glow="brand">
      <ScreenHeader
        title={t(
          booking?.ticket === null ? 'bookings.ticket.bookingTitle' : 'bookings.ticket.title',
        )}
        action={
          paymentId !== null && (
            <IconButton
              icon="receipt"
              label={t('payments.receipt')}
              onPress={() => navigation.navigate('Receipt', {paymentId})}
            />
          )
        }
      />
      {/* The key scrolls a cancelled booking to the top, where its refund is reported. */}
      <ScreenScrollView key={booking?.cancellationReason} refreshControl={refreshControl}>
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}
