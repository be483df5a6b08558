import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/feedback/toast';
import {EditorLoader} from '../../../components/forms/EditorLoader';
import {EditorScreen} from '../../../components/forms/EditorScreen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {StaffActivity, StaffSession} from '../../../services/generated/models';
import {createSessions, useGetStaffActivity} from '../../../services/generated/staff';
import {getServerTime} from '../../../services/serverClock';
import {getKuwaitDay, shiftDay} from '../../../utils/kuwaitTime';
import {RepeatFields} from './components/RepeatFields';
import {SalesFields} from './components/SalesFields';
import {SessionActivityCard} from './components/SessionActivityCard';
import {TimeFields} from './components/TimeFields';
import {TournamentFields} from './components/TournamentFields';
import {buildWeeklyRepeat, NO_REPEAT, type SessionForm, sessionSchema} from './sessionSchema';
import {NEW_TOURNAMENT_VALUES} from './tournamentSchema';

/** Returns `requestedDay`, or tomorrow if it is missing or past. */
function getInitialDay(requestedDay: string | undefined) {
  const today = getKuwaitDay(getServerTime());
  return requestedDay && Date.parse(requestedDay) >= Date.parse(today)
    ? requestedDay
    : shiftDay(today, 1);
}

function NewSessionForm({activity, day}: {activity: StaffActivity; day?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTournament = activity.category === 'tournament';
  const form: SessionForm = useForm({
    resolver: zodResolver(sessionSchema),
    defaultValues: {
      day: getInitialDay(day),
      time: '18:00',
      durationMin: '60',
      capacity: '',
      // A tournament's fees replace the price.
      priceFils: isTournament ? '0' : '',
      tournament: isTournament ? NEW_TOURNAMENT_VALUES : undefined,
      repeat: NO_REPEAT,
    },
  });

  function finishCreation(sessions: StaffSession[]) {
    showToast('success', t('staff.session.added', {count: sessions.length}));
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={t('staff.session.new')}
      form={form}
      saveValues={({repeat, ...values}, headers) =>
        createSessions(
          {...values, activityId: activity.id, repeat: buildWeeklyRepeat(repeat)},
          headers,
        )
      }
      onSaved={finishCreation}>
      <SessionActivityCard activity={activity} />
      <SectionHeader title={t('staff.session.timeSection')} />
      <TimeFields form={form} />
      {isTournament ? <TournamentFields form={form} /> : <SalesFields form={form} />}
      <RepeatFields form={form} />
    </EditorScreen>
  );
}

export function NewSessionScreen({route}: RootStackScreenProps<'NewSession'>) {
  const {t} = useTranslation();
  const query = useGetStaffActivity(route.params.activityId);

  return (
    <EditorLoader
      title={t('staff.session.new')}
      query={query}
      renderEditor={activity => <NewSessionForm activity={activity} day={route.params.day} />}
    />
  );
}
