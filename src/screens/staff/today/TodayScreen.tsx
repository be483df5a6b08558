import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/controls/Button';
import {OfflineBanner} from '../../../components/feedback/OfflineBanner';
import {RowsSkeleton} from '../../../components/feedback/Skeleton';
import {QueryList} from '../../../components/layout/QueryList';
import {Screen} from '../../../components/layout/Screen';
import {TabHeader} from '../../../components/layout/TabHeader';
import {useRefetchOnFocus} from '../../../hooks/lists/useRefetchOnFocus';
import {useCurrentTime} from '../../../hooks/time/useCurrentTime';
import {formatDayAndMonth} from '../../../i18n/formatters';
import {getKuwaitDay, MINUTE_MS} from '../../../utils/kuwaitTime';
import {DayTotals} from './components/DayTotals';
import {EmptySchedule} from './components/EmptySchedule';
import {SalesShortcuts} from './components/SalesShortcuts';
import {ScheduleCard} from './components/ScheduleCard';
import {SyncBanners} from './components/SyncBanners';
import {WeekStrip} from './components/WeekStrip';
import {useDaySchedule} from './hooks/useDaySchedule';

export function TodayScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = getKuwaitDay(useCurrentTime(MINUTE_MS));
  // Undefined follows `today` across midnight.
  const [selectedDay, setSelectedDay] = useState<string>();
  const day = selectedDay ?? today;
  const {
    data: schedule,
    dataUpdatedAt,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = useDaySchedule(day, today);
  useRefetchOnFocus(refetch);

  function startNewSession() {
    navigation.navigate('ChooseActivity', {day});
  }

  return (
    <Screen>
      <TabHeader
        title={day === today ? t('calendar.today') : formatDayAndMonth(day)}
        action={
          <Button
            size="small"
            icon="calendarAdd"
            label={t('staff.session.new')}
            onPress={startNewSession}
          />
        }
      />
      <QueryList
        query={{
          data: schedule?.sessions,
          error,
          refetch,
          hasNextPage,
          loadNextPage: () => hasNextPage && fetchNextPage(),
        }}
        keyExtractor={session => session.id}
        renderItem={({item}) => <ScheduleCard session={item} day={day} />}
        extraData={day}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <WeekStrip
              day={day}
              today={today}
              onChange={newDay => setSelectedDay(newDay === today ? undefined : newDay)}
            />
            <OfflineBanner savedAt={dataUpdatedAt} />
            <SyncBanners />
            {schedule && schedule.sessions.length > 0 && <DayTotals schedule={schedule} />}
            <SalesShortcuts attentionCount={schedule?.attentionCount ?? 0} />
          </View>
        }
        skeleton={<RowsSkeleton />}
        emptyState={<EmptySchedule isPastDay={day < today} onAddSession={startNewSession} />}
      />
    </Screen>
  );
}
