import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/feedback/toast';
import {EditorLoader} from '../../../components/forms/EditorLoader';
import {EditorScreen} from '../../../components/forms/EditorScreen';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {StaffSession} from '../../../services/generated/models';
import {updateSession, useGetStaffSession} from '../../../services/generated/staff';
import {SalesFields} from './components/SalesFields';
import {SessionActivityCard} from './components/SessionActivityCard';
import {TimeChange} from './components/TimeChange';
import {TimeFields} from './components/TimeFields';
import {TournamentFields} from './components/TournamentFields';
import {hasBookings} from './sessionCounts';
import {type SessionForm, type SessionFormOutput, sessionSchema} from './sessionSchema';
import {getSessionValues} from './sessionValues';

const TIME_FIELDS = ['day', 'time', 'durationMin'] as const;

function EditSessionForm({session, onReload}: {session: StaffSession; onReload: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBookers = hasBookings(session);
  const defaultValues = getSessionValues(session);
  const form: SessionForm = useForm({
    resolver: zodResolver(sessionSchema),
    defaultValues,
  });

  function hasTimeChanged(values: SessionFormOutput) {
    return TIME_FIELDS.some(field => String(values[field]) !== defaultValues[field]);
  }

  function saveSession({
    day,
    time,
    durationMin,
    capacity,
    priceFils,
    tournament,
  }: SessionFormOutput) {
    const {id, version} = session;
    return updateSession(id, {day, time, durationMin, capacity, priceFils, tournament, version});
  }

  function finishEdit() {
    showToast('success', t('staff.session.saved'));
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={t('staff.session.edit')}
      form={form}
      confirmation={{
        isRequired: values => hasBookers && hasTimeChanged(values),
        title: t('staff.session.move.title'),
        message: t('staff.session.move.message'),
        confirmLabel: t('staff.session.move.confirm'),
        details: <TimeChange form={form} previousValues={defaultValues} />,
      }}
      saveValues={saveSession}
      onSaved={finishEdit}
      onReload={onReload}>
      <SessionActivityCard activity={session.activity} />
      <TimeFields form={form} hasSales={hasBookers} />
      {session.tournament ? (
        <TournamentFields form={form} hasSales={hasBookers} />
      ) : (
        <SalesFields form={form} takenCount={session.takenCount} />
      )}
    </EditorScreen>
  );
}

export function EditSessionScreen({route}: RootStackScreenProps<'EditSession'>) {
  const {t} = useTranslation();
  const query = useGetStaffSession(route.params.sessionId);

  return (
    <EditorLoader
      title={t('staff.session.edit')}
      query={query}
      renderEditor={(session, reload) => <EditSessionForm session={session} onReload={reload} />}
    />
  );
}
