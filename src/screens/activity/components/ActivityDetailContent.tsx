import {useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';

import {FavouriteButton} from '../../../components/favourites/FavouriteButton';
import {Screen} from '../../../components/layout/Screen';
import {useTopInset} from '../../../hooks/layout/useTopInset';
import {useRefreshControl} from '../../../hooks/lists/useRefreshControl';
import {getLocalizedText} from '../../../i18n/formatters';
import type {ActivityDetail} from '../../../services/generated/models';
import {useIsGalleryHidden} from '../hooks/useIsGalleryHidden';
import {ActivityOverview} from './ActivityOverview';
import {BookingBar} from './BookingBar';
import {CoachSection} from './CoachSection';
import {ConfirmedTeamsSection} from './ConfirmedTeamsSection';
import {FadingHeader} from './FadingHeader';
import {Gallery} from './Gallery';
import {GoodToKnowSection} from './GoodToKnowSection';
import {RoleSection} from './RoleSection';
import {SessionSection} from './SessionSection';
import {ShareButton} from './ShareButton';
import {VenueSection} from './VenueSection';

interface ActivityDetailContentProps {
  activity: ActivityDetail;
  initialSessionId: string | undefined;
  onRefresh: () => Promise<unknown>;
}

export function ActivityDetailContent({
  activity,
  initialSessionId,
  onRefresh,
}: ActivityDetailContentProps) {
  const {sessions, coach} = activity;
  const refreshControl = useRefreshControl(onRefresh, useTopInset());
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const isGalleryHidden = useIsGalleryHidden(scrollOffset);
  const [selectedId, setSelectedId] = useState(
    initialSessionId ??
      sessions.find(({waitlistEntry}) => waitlistEntry?.offerExpiresAt)?.id ??
      sessions.find(({spotsLeft}) => spotsLeft > 0)?.id,
  );
  const selectedSession = sessions.find(({id}) => id === selectedId) ?? sessions[0];

  return (
    <Screen glow="none" hasLightStatusBar={!isGalleryHidden}>
      <FadingHeader
        title={getLocalizedText(activity, 'title')}
        action={
          activity.published && (
            <>
              {!isGalleryHidden && <ShareButton activity={activity} />}
              <FavouriteButton
                targetType="activity"
                targetId={activity.id}
                targetName={getLocalizedText(activity, 'title')}
              />
            </>
          )
        }
        isOpaque={isGalleryHidden}
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}>
        <Gallery activity={activity} scrollOffset={scrollOffset} />
        <View className="-mt-7 gap-5 rounded-t-sheet bg-background px-gutter pb-10 pt-5">
          <ActivityOverview activity={activity} durationMin={selectedSession?.durationMin} />
          <SessionSection
            sessions={sessions}
            selectedSession={selectedSession}
            isPublished={activity.published}
            onSelect={setSelectedId}
          />
          {selectedSession?.tournament && (
            <>
              <RoleSection activity={activity} session={selectedSession} />
              <ConfirmedTeamsSection teams={selectedSession.teams} />
            </>
          )}
          {coach && <CoachSection coach={coach} />}
          <VenueSection activity={activity} />
          <GoodToKnowSection />
        </View>
      </Animated.ScrollView>
      {selectedSession && <BookingBar activity={activity} session={selectedSession} />}
    </Screen>
  );
}
