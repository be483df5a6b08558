import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {Card} from '../../../components/layout/Card';
import {GradientCard} from '../../../components/layout/GradientCard';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Touchable} from '../../../components/primitives/Touchable';
import {OfferBanner} from '../../../components/waitlist/OfferBanner';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {useSecondsUntil} from '../../../hooks/time/useSecondsUntil';
import {
  formatDuration,
  formatRelativeDateTime,
  getLocalizedText,
  joinDetails,
} from '../../../i18n/formatters';
import type {WaitlistEntryResponse} from '../../../services/generated/models';
import {LeaveWaitlistButton} from './LeaveWaitlistButton';

interface EntryProps {
  entry: WaitlistEntryResponse;
  currentTime: number;
}

function EntryRow({entry: {activity, session, qty}, currentTime}: EntryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const details = [
    formatRelativeDateTime(session.startsAt, currentTime),
    joinDetails([getLocalizedText(activity.area, 'name'), t('units.places', {count: qty})]),
  ];

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ActivityDetail', {activityId: activity.id, sessionId: session.id})
      }>
      <ActivityRow activity={activity} details={details} />
    </Touchable>
  );
}

export function WaitingCard({entry, currentTime}: EntryProps) {
  const {t} = useTranslation();

  return (
    <Card className="gap-2 p-3">
      <EntryRow entry={entry} currentTime={currentTime} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Badge
            tone="info"
            icon="people"
            label={t('waitlist.position', {position: entry.position})}
          />
        </View>
        <LeaveWaitlistButton entry={entry} />
      </View>
    </Card>
  );
}

export function OfferCard({entry, currentTime, expiresAt}: EntryProps & {expiresAt: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const secondsLeft = useSecondsUntil(expiresAt);
  const {session, qty} = entry;

  if (secondsLeft === 0) {
    return (
      <Card className="gap-3 p-3">
        <EntryRow entry={entry} currentTime={currentTime} />
        <Banner tone="warning" icon="timer" message={t('waitlist.offer.expired')} />
      </Card>
    );
  }
  return (
    <GradientCard startTone="info" endTone="accent" className="gap-3 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge tone="info" isSolid label={t('waitlist.offer.badge')} />
        <AppText role="timer" variant="caption" color="info">
          {t('waitlist.offer.timeLeft', {duration: formatDuration(Math.ceil(secondsLeft / 60))})}
        </AppText>
      </View>
      <EntryRow entry={entry} currentTime={currentTime} />
      <OfferBanner qty={qty} offerExpiresAt={expiresAt} />
      <View className="flex-row gap-2">
        <LeaveWaitlistButton entry={entry} />
        <Button
          label={t('waitlist.offer.book')}
          size="small"
          className="flex-1"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Checkout', {sessionId: session.id, qty})}
        />
      </View>
    </GradientCard>
  );
}
