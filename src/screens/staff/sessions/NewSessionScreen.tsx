import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/feedback/toast';
import {EditorLoader} from '../../../components/forms/EditorLoader';
import {EditorScreen} from '../../../components/forms/EditorScreen';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {StaffSession} from '../../../services/generated/models';
import {createSessions} from '../../../services/generated/staff';
import {RepeatFields} from './components/RepeatFields';
import {SalesFields} from './components/SalesFields';
import {SessionActivityCard} from './components/SessionActivityCard';
import {TimeFields} from './components/TimeFields';
import {TournamentFields} from './components/TournamentFields';
import {type SessionTemplate, useSessionTemplate} from './hooks/useSessionTemplate';
import {buildWeeklyRepeat, type SessionForm, sessionSchema} from './sessionSchema';
import {getNewSessionValues} from './sessionValues';

function NewSessionForm({template, day}: {template: SessionTemplate; day?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {activity} = template;
  const isTournament = activity.category === 'tournament';
  const form: SessionForm = useForm({
    resolver: zodResolver(sessionSchema),
    defaultValues: getNewSessionValues(template, day),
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
      <TimeFields form={form} />
      {isTournament ? <TournamentFields form={form} /> : <SalesFields form={form} />}
      <RepeatFields form={form} />
    </EditorScreen>
  );
}

export function NewSessionScreen({route}: RootStackScreenProps<'NewSession'>) {
  const {t} = useTranslation();
  const query = useSessionTemplate(route.params.activityId);

  return (
    <EditorLoader
      title={t('staff.session.new')}
      query={query}
      renderEditor={template => <NewSessionForm template={template} day={route.params.day} />}
    />
  );
}
