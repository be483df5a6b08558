import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {describeAvailability, formatOfferPrice} from '../../../components/activity/offerLabels';
import {RefusalBanner} from '../../../components/activity/RefusalBanner';
import {Button} from '../../../components/controls/Button';
import {TextButton} from '../../../components/controls/TextButton';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {AppText} from '../../../components/primitives/AppText';
import {OfferBanner} from '../../../components/waitlist/OfferBanner';
import {useLiveAvailability} from '../../../hooks/live/useLiveAvailability';
import {formatDate, joinDetails} from '../../../i18n/formatters';
import type {ActivityDetail, SessionOption} from '../../../services/generated/models';
import {filterByCategory} from '../../../store/filtersStore';
import {useBookingStart} from '../hooks/useBookingStart';
import {OwnBookingBanner} from './OwnBookingBanner';

export function BookingBar({
  activity,
  session,
}: {
  activity: ActivityDetail;
  session: SessionOption;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isBlocked, startBooking} = useBookingStart(activity, session);
  const availability = describeAvailability(useLiveAvailability(session));
  const {restriction, waitlistEntry} = session;
  // The places of the user's own offer are not in spotsLeft.
  const isFull = availability.spotsLeft === 0 && !waitlistEntry?.offerExpiresAt;

  function getCaption() {
    const date = formatDate(session.startsAt);
    if (session.tournament) {
      return joinDetails([date, isFull && availability.label]);
    }
    return t(isFull ? 'activity.sessionFull' : 'activity.perPerson', {date});
  }

  function showSimilarActivities() {
    filterByCategory(activity.category);
    navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true});
  }

  return (
    <ActionBar>
      {restriction ? (
        <RefusalBanner refusal={restriction} audience={activity.audience} />
      ) : (
        <OfflineBanner message={t('offline.bookingPaused')} />
      )}
      {waitlistEntry && waitlistEntry.offerExpiresAt !== null && (
        <OfferBanner qty={waitlistEntry.qty} offerExpiresAt={waitlistEntry.offerExpiresAt} />
      )}
      <OwnBookingBanner sessionId={session.id} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start">
          {restriction ? (
            <TextButton label={t('activity.seeSimilar')} onPress={showSimilarActivities} />
          ) : (
            <>
              <AppText variant="heading">{formatOfferPrice(session)}</AppText>
              <AppText variant="caption" color={isFull ? 'danger' : 'textSecondary'}>
                {getCaption()}
              </AppText>
            </>
          )}
        </View>
        <Button
          label={t(session.tournament ? 'tournaments.register' : 'activity.book')}
          isDisabled={isBlocked || isFull}
          onPress={startBooking}
          className="w-[45%]"
        />
      </View>
    </ActionBar>
  );
}
