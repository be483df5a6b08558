import {ActivityRow} from '../../../../components/activity/ActivityRow';
import {
  formatDateTime,
  formatTime,
  getLocalizedText,
  joinDetails,
} from '../../../../i18n/formatters';
import type {StaffSession} from '../../../../services/generated/models';
import {getKuwaitDay} from '../../../../utils/kuwaitTime';
import {PublicationBadge} from '../../components/PublicationBadge';
import {formatOccupancy} from '../../sessions/components/Occupancy';
import {SessionCard} from '../../sessions/components/SessionCard';

/** A session in the schedule of `day`. One that began on an earlier day shows its date too. */
export function ScheduleCard({session, day}: {session: StaffSession; day: string}) {
  const {activity, startsAt} = session;
  const startText =
    getKuwaitDay(startsAt) === day ? formatTime(startsAt) : formatDateTime(startsAt);

  return (
    <SessionCard session={session}>
      <ActivityRow
        activity={activity}
        details={[
          joinDetails([startText, getLocalizedText(activity.area, 'name')]),
          formatOccupancy(session),
        ]}>
        {!activity.published && <PublicationBadge isPublished={false} />}
      </ActivityRow>
    </SessionCard>
  );
}
