import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DateTile} from '../../../components/activity/DateTile';
import {formatOfferPrice} from '../../../components/activity/offerLabels';
import {SpotsLeft} from '../../../components/activity/SpotsLeft';
import {Button} from '../../../components/controls/Button';
import {RadioCard} from '../../../components/controls/RadioCard';
import {Banner} from '../../../components/feedback/Banner';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {AppText} from '../../../components/primitives/AppText';
import {useLiveAvailability} from '../../../hooks/live/useLiveAvailability';
import {formatMonth, formatTimeRange} from '../../../i18n/formatters';
import type {SessionOption} from '../../../services/generated/models';
import {WaitlistButton} from './WaitlistButton';

const INITIAL_SESSION_COUNT = 3;
const ADDITIONAL_SESSION_COUNT = 10;

interface SessionRowProps {
  session: SessionOption;
  isSelected: boolean;
  hasPrice: boolean;
  isPublished: boolean;
  onPress: () => void;
}

function SessionRow({session, isSelected, hasPrice, isPublished, onPress}: SessionRowProps) {
  const {t} = useTranslation();
  const {spotsLeft} = useLiveAvailability(session);
  const {tournament, restriction, waitlistEntry} = session;
  const hasOffer = Boolean(waitlistEntry?.offerExpiresAt);
  const canJoinWaitlist = isPublished && spotsLeft === 0 && !tournament && !restriction;
  const hasWaitlistButton = waitlistEntry ? !hasOffer : canJoinWaitlist;

  return (
    <RadioCard
      isSelected={isSelected}
      onPress={onPress}
      action={hasWaitlistButton && <WaitlistButton session={session} />}
      className="py-2.5 pe-4 ps-2.5">
      <DateTile instant={session.startsAt} isOnTint={isSelected} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{formatTimeRange(session.startsAt, session.endsAt)}</AppText>
        <View className="flex-row flex-wrap gap-x-3">
          {hasOffer ? (
            <AppText variant="caption" weight="SemiBold" color="info">
              {t('waitlist.offer.label')}
            </AppText>
          ) : (
            <SpotsLeft session={session} />
          )}
          {hasPrice && (
            <AppText variant="caption" weight="SemiBold" color="accent">
              {formatOfferPrice(session)}
            </AppText>
          )}
        </View>
      </View>
    </RadioCard>
  );
}

interface SessionSectionProps {
  sessions: SessionOption[];
  selectedSession: SessionOption | undefined;
  isPublished: boolean;
  onSelect: (sessionId: string) => void;
}

export function SessionSection({
  sessions,
  selectedSession,
  isPublished,
  onSelect,
}: SessionSectionProps) {
  const {t} = useTranslation();
  const selectedIndex = sessions.findIndex(session => session === selectedSession);
  const [visibleCount, setVisibleCount] = useState(
    Math.max(INITIAL_SESSION_COUNT, selectedIndex + 1),
  );

  if (!selectedSession) {
    return <Banner tone="info" icon="calendar" message={t('activity.sessions.empty')} />;
  }
  const hasDifferentPrices = sessions.some(
    ({priceFils}) => priceFils !== selectedSession.priceFils,
  );
  const months = sessions.map(session => formatMonth(session.startsAt));

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('activity.sessions.title')}
        action={<AppText color="textSecondary">{months[0]}</AppText>}
      />
      <View role="radiogroup" aria-label={t('activity.sessions.title')} className="gap-2.5">
        {sessions.slice(0, visibleCount).map((session, index) => (
          <Fragment key={session.id}>
            {index > 0 && months[index] !== months[index - 1] && (
              <AppText color="textSecondary" align="end">
                {months[index]}
              </AppText>
            )}
            <SessionRow
              session={session}
              isSelected={session === selectedSession}
              isPublished={isPublished}
              hasPrice={hasDifferentPrices}
              onPress={() => onSelect(session.id)}
            />
          </Fragment>
        ))}
      </View>
      {sessions.length > visibleCount && (
        <Button
          label={t('activity.sessions.showMore')}
          variant="muted"
          size="small"
          onPress={() => setVisibleCount(visibleCount + ADDITIONAL_SESSION_COUNT)}
        />
      )}
    </View>
  );
}
