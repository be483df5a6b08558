import type {ReactNode} from 'react';
import {View} from 'react-native';

import {formatDateTime, formatTime, getLocalizedText, joinDetails} from '../../i18n/formatters';
import type {RosterSession} from '../../services/generated/models';
import {getServerTime} from '../../services/serverClock';
import {getKuwaitDay} from '../../utils/kuwaitTime';
import {ActivityRow} from '../activity/ActivityRow';
import {CheckInBar, CheckInCount} from './CheckInProgress';

/** "7:30 PM · Salmiya". A session that does not start on `day` shows its date too. */
export function formatStartAndArea(
  {startsAt, activity}: RosterSession,
  day = getKuwaitDay(getServerTime()),
): string {
  const startText =
    getKuwaitDay(startsAt) === day ? formatTime(startsAt) : formatDateTime(startsAt);
  return joinDetails([startText, getLocalizedText(activity.area, 'name')]);
}

interface RosterSummaryProps {
  session: RosterSession;
  /** Shown under the count. */
  children?: ReactNode;
  /** Shown at the end of the row. */
  trailing?: ReactNode;
}

/** A session and its check-in progress, for use inside a card. */
export function RosterSummary({session, children, trailing}: RosterSummaryProps) {
  return (
    <View className="gap-2.5">
      <ActivityRow
        activity={session.activity}
        details={[formatStartAndArea(session)]}
        trailing={trailing}>
        <CheckInCount counts={session} />
        {children}
      </ActivityRow>
      <CheckInBar counts={session} />
    </View>
  );
}
