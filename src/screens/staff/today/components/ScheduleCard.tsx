import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ActivityRow} from '../../../../components/activity/ActivityRow';
import {Touchable} from '../../../../components/primitives/Touchable';
import {formatStartAndArea, RosterSummary} from '../../../../components/roster/RosterSummary';
import type {StaffSession} from '../../../../services/generated/models';
import {PublicationBadge} from '../../components/PublicationBadge';
import {CheckInCard} from '../../sessions/components/CheckInCard';
import {formatOccupancy} from '../../sessions/components/Occupancy';
import {SessionCard} from '../../sessions/components/SessionCard';
import {useIsCheckInOpen} from '../../sessions/hooks/useIsCheckInOpen';
import {useLiveCounts} from '../../sessions/hooks/useLiveCounts';

function OpenSessionCard({session, badge}: {session: StaffSession; badge: ReactNode}) {
  const navigation = useNavigation();
  useLiveCounts(session);

  return (
    <CheckInCard
      session={session}
      renderSummary={liveSession => (
        <Touchable onPress={() => navigation.navigate('StaffSession', {sessionId: session.id})}>
          <RosterSummary session={liveSession}>{badge}</RosterSummary>
        </Touchable>
      )}
    />
  );
}

/** A session in the schedule of `day`. While check-in is open, it offers Roster and Scan. */
export function ScheduleCard({session, day}: {session: StaffSession; day: string}) {
  const isOpen = useIsCheckInOpen(session);
  const badge = !session.activity.published && <PublicationBadge isPublished={false} />;

  if (isOpen) {
    return <OpenSessionCard session={session} badge={badge} />;
  }
  return (
    <SessionCard session={session}>
      <ActivityRow
        activity={session.activity}
        details={[formatStartAndArea(session, day), formatOccupancy(session)]}>
        {badge}
      </ActivityRow>
    </SessionCard>
  );
}
