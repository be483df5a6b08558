import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../components/activity/ActivityRow';
import {AudienceBadge} from '../../../components/activity/AudienceBadge';
import {AppText} from '../../../components/primitives/AppText';
import {formatDateTime, getLocalizedText, joinDetails} from '../../../i18n/formatters';
import type {ActivitySummary, SessionSummary} from '../../../services/generated/models';

interface SessionRowProps {
  activity: ActivitySummary;
  session: SessionSummary;
  qty?: number;
}

/** The session that is being booked, for use inside a card. */
export function SessionRow({activity, session, qty}: SessionRowProps) {
  const {t} = useTranslation();
  const placeCountText = qty !== undefined && t('units.places', {count: qty});

  return (
    <ActivityRow activity={activity} details={[formatDateTime(session.startsAt)]}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AudienceBadge audience={activity.audience} isSmall />
        <AppText variant="caption" color="textSecondary">
          {joinDetails([getLocalizedText(activity.area, 'name'), placeCountText])}
        </AppText>
      </View>
    </ActivityRow>
  );
}
