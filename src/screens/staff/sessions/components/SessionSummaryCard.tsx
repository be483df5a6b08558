import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../../components/activity/ActivityRow';
import {Card, Divider} from '../../../../components/layout/Card';
import {AppText} from '../../../../components/primitives/AppText';
import {Icon} from '../../../../components/primitives/Icon';
import {Touchable} from '../../../../components/primitives/Touchable';
import {
  formatDate,
  formatDuration,
  formatPrice,
  formatTimeRange,
  getLocalizedText,
  joinDetails,
} from '../../../../i18n/formatters';
import type {StaffSession} from '../../../../services/generated/models';
import type {ColorName} from '../../../../theme/colors';
import {PublicationBadge} from '../../components/PublicationBadge';
import {usesCapacity} from '../sessionCounts';
function Fact({label, value, color}: {label: string; value: string; color?: ColorName}) {
  return (
    <View accessible className="w-1/2">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" color={color}>
        {value}
      </AppText>
    </View>
  );
}

/** A session's activity, which it opens, above its time, capacity and price. */
export function SessionSummaryCard({session}: {session: StaffSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activity, startsAt, endsAt, tournament} = session;

  return (
    <Card className="gap-3 p-3">
      <Touchable
        onPress={() =>
          navigation.navigate('StaffActivity', {activityId: activity.id}, {pop: true})
        }>
        <ActivityRow
          activity={activity}
          details={[
            joinDetails([
              getLocalizedText(activity.area, 'name'),
              formatDuration(session.durationMin),
            ]),
          ]}
          trailing={<Icon name="forward" size={16} color="outline" />}>
          {!activity.published && <PublicationBadge isPublished={false} />}
        </ActivityRow>
      </Touchable>
      <Divider />
      <View className="flex-row flex-wrap gap-y-3 px-1 pb-1">
        <Fact label={t('staff.session.date')} value={formatDate(startsAt)} />
        <Fact label={t('staff.session.time')} value={formatTimeRange(startsAt, endsAt)} />
        {usesCapacity(session) ? (
          <Fact
            label={t('staff.session.capacity')}
            value={t('units.places', {count: session.capacity})}
          />
        ) : (
          <Fact label={t('staff.tournament.maxTeams')} value={String(tournament?.maxTeams)} />
        )}
        {tournament ? (
          <Fact
            label={t('staff.tournament.teamSize')}
            value={t('staff.tournament.teamSizeRange', {
              teamMin: tournament.teamMin,
              teamMax: tournament.teamMax,
            })}
          />
        ) : (
          <Fact
            label={t('staff.session.price')}
            value={formatPrice(session.priceFils)}
            color="accent"
          />
        )}
      </View>
    </Card>
  );
}
