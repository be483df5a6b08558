import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../../../components/activity/ActivityRow';
import {Card, Divider} from '../../../../components/layout/Card';
import {LabelledValue} from '../../../../components/layout/LabelledValue';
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
import {PublicationBadge} from '../../components/PublicationBadge';
import {usesCapacity} from '../sessionCounts';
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
        <LabelledValue label={t('staff.session.date')} value={formatDate(startsAt)} />
        <LabelledValue label={t('staff.session.time')} value={formatTimeRange(startsAt, endsAt)} />
        {usesCapacity(session) ? (
          <LabelledValue
            label={t('staff.session.capacity')}
            value={t('units.places', {count: session.capacity})}
          />
        ) : (
          <LabelledValue
            label={t('staff.tournament.maxTeams')}
            value={String(tournament?.maxTeams)}
          />
        )}
        {tournament ? (
          <LabelledValue
            label={t('staff.tournament.teamSize')}
            value={t('staff.tournament.teamSizeRange', {
              teamMin: tournament.teamMin,
              teamMax: tournament.teamMax,
            })}
          />
        ) : (
          <LabelledValue
            label={t('staff.session.price')}
            value={formatPrice(session.priceFils)}
            valueColor="accent"
          />
        )}
      </View>
    </Card>
  );
}
