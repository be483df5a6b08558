import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RefusalBanner} from '../../../components/activity/RefusalBanner';
import {Button} from '../../../components/controls/Button';
import {TextButton} from '../../../components/controls/TextButton';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {AppText} from '../../../components/primitives/AppText';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useLiveAvailability} from '../../../hooks/live/useLiveAvailability';
import {formatDate, formatPrice} from '../../../i18n/formatters';
import type {ActivityDetail, SessionOption} from '../../../services/generated/models';
import {useIsSignedIn} from '../../../store/authStore';
import {useFiltersStore} from '../../../store/filtersStore';

export function BookingBar({
  activity,
  session,
}: {
  activity: ActivityDetail;
  session: SessionOption;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const isFull = useLiveAvailability(session).spotsLeft === 0;
  const {restriction} = session;

  function startBooking() {
    if (isSignedIn) {
      navigation.navigate('Checkout', {sessionId: session.id});
    } else {
      navigation.navigate('SignIn', {channel: 'phone'});
    }
  }

  function showSimilarActivities() {
    useFiltersStore.setState({searchText: '', filters: {category: activity.category}});
    navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true});
  }

  return (
    <ActionBar>
      {restriction ? (
        <RefusalBanner refusal={restriction} audience={activity.audience} />
      ) : (
        <OfflineBanner message={t('offline.bookingPaused')} />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start">
          {restriction ? (
            <TextButton label={t('activity.seeSimilar')} onPress={showSimilarActivities} />
          ) : (
            <>
              <AppText variant="heading">{formatPrice(session.priceFils)}</AppText>
              <AppText variant="caption" color={isFull ? 'danger' : 'textSecondary'}>
                {t(isFull ? 'activity.sessionFull' : 'activity.perPerson', {
                  date: formatDate(session.startsAt),
                })}
              </AppText>
            </>
          )}
        </View>
        <Button
          label={t('activity.book')}
          isDisabled={restriction !== null || isFull || isOffline || !activity.published}
          onPress={startBooking}
          className="w-[45%]"
        />
      </View>
    </ActionBar>
  );
}
