import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DateTile} from '../../../../components/activity/DateTile';
import {SegmentedControl} from '../../../../components/controls/SegmentedControl';
import {RowsSkeleton} from '../../../../components/feedback/Skeleton';
import {Card} from '../../../../components/layout/Card';
import {QueryList} from '../../../../components/layout/QueryList';
import {SectionHeader} from '../../../../components/layout/SectionHeader';
import {AppText} from '../../../../components/primitives/AppText';
import {IconTile} from '../../../../components/primitives/IconTile';
import {usePagedQuery} from '../../../../hooks/lists/usePagedQuery';
import {
  formatDateWithYear,
  formatPrice,
  formatTimeRange,
  joinDetails,
} from '../../../../i18n/formatters';
import type {StaffSession} from '../../../../services/generated/models';
import {
  getListStaffSessionsQueryKey,
  listStaffSessions,
} from '../../../../services/generated/staff';
import {formatOccupancy} from '../../sessions/components/Occupancy';
import {SessionCard} from '../../sessions/components/SessionCard';

const PERIODS = ['upcoming', 'past'] as const;

function SessionListItem({session}: {session: StaffSession}) {
  const {t} = useTranslation();
  const {startsAt, endsAt, priceFils, tournament} = session;
  const price = formatPrice(priceFils);

  return (
    <SessionCard session={session}>
      <View className="flex-row items-center gap-3">
        <DateTile instant={startsAt} />
        <View className="flex-1">
          <AppText variant="label">{formatTimeRange(startsAt, endsAt)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([
              formatDateWithYear(startsAt),
              tournament ? t('staff.tournament.lowestFee', {price}) : price,
            ])}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatOccupancy(session)}
          </AppText>
        </View>
      </View>
    </SessionCard>
  );
}

interface ActivitySessionListProps {
  activityId: string;
  /** Scrolls with the list. */
  header: ReactNode;
  /** Called on pull to refresh. */
  refetchHeader: () => Promise<unknown>;
}

export function ActivitySessionList({activityId, header, refetchHeader}: ActivitySessionListProps) {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const ended = period === 'past';
  const query = usePagedQuery({
    queryKey: getListStaffSessionsQueryKey(activityId, {ended}),
    fetchPage: (cursor, signal) =>
      listStaffSessions(activityId, {ended, cursor}, undefined, signal),
  });

  return (
    <QueryList
      query={{...query, refetch: () => Promise.all([query.refetch(), refetchHeader()])}}
      keyExtractor={session => session.id}
      renderItem={({item}) => <SessionListItem session={item} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          <SectionHeader title={t('staff.today.sessions')} />
          <SegmentedControl
            role="tab"
            label={t('staff.today.sessions')}
            options={PERIODS.map(value => ({value, label: t(`staff.activity.${value}.title`)}))}
            value={period}
            onChange={setPeriod}
          />
        </View>
      }
      skeleton={<RowsSkeleton rowCount={2} />}
      emptyState={
        <Card className="flex-row items-center gap-3 p-4">
          <IconTile icon="calendar" tone="accent" size={44} />
          <View className="flex-1">
            <AppText variant="label">{t(`staff.activity.${period}.emptyTitle`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`staff.activity.${period}.emptyMessage`)}
            </AppText>
          </View>
        </Card>
      }
    />
  );
}
