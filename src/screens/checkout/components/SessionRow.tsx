import {View} from 'react-native';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {AppText} from '../../../components/primitives/AppText';
import {formatDateTime, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {ActivitySummary, SessionSummary} from '../../../services/generated/models';

interface SessionRowProps {
  activity: ActivitySummary;
  session: SessionSummary;
  /** What was booked, such as "2 places". */
  bookingLabel?: string;
}

/** The session that is being booked, for use inside a card. */
export function SessionRow({activity, session, bookingLabel}: SessionRowProps) {
  return (
    <ActivityRow activity={activity} details={[formatDateTime(session.startsAt)]}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AudienceBadge audience={activity.audience} isSmall />
        <AppText variant="caption" color="textSecondary" numberOfLines={2} className="shrink">
          {joinDetails([getLocalizedText(activity.area, 'name'), bookingLabel])}
        </AppText>
      </View>
    </ActivityRow>
  );
}
