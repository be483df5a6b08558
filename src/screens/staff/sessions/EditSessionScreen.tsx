import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/toast';
import {EditorLoader} from '../../../components/forms/EditorLoader';
import {EditorScreen} from '../../../components/forms/EditorScreen';
import {Card} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {RootStackScreenProps} from '../../../navigation/types';
import type {StaffSession} from '../../../services/generated/models';
import {updateSession, useGetStaffSession} from '../../../services/generated/staff';
import {getKuwaitDay, getKuwaitParts} from '../../../utils/kuwaitTime';
import {formatDinars} from '../../../utils/money';
import {buildTimeOfDay} from '../../../utils/timeOfDay';
import {SalesFields} from './components/SalesFields';
import {SessionActivityCard} from './components/SessionActivityCard';
import {SessionTimeRows} from './components/SessionTimeRows';
import {TimeFields} from './components/TimeFields';
import {
  NO_REPEAT,
  type SessionForm,
  type SessionFormOutput,
  type SessionFormValues,
  sessionSchema,
} from './sessionSchema';

function buildFormValues(session: StaffSession): SessionFormValues {
  return {
    day: getKuwaitDay(session.startsAt),
    time: buildTimeOfDay(getKuwaitParts(session.startsAt)),
    durationMin: String(session.durationMin),
    capacity: String(session.capacity),
    priceFils: formatDinars(session.priceFils),
    repeat: NO_REPEAT,
  };
}

function EditSessionForm({session, onReload}: {session: StaffSession; onReload: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form: SessionForm = useForm({
    resolver: zodResolver(sessionSchema),
    defaultValues: buildFormValues(session),
  });

  function saveSession({day, time, durationMin, capacity, priceFils}: SessionFormOutput) {
    const {id, version} = session;
    return updateSession(id, {day, time, durationMin, capacity, priceFils, version});
  }

  function finishEdit() {
    showToast('success', t('staff.session.saved'));
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={t('staff.session.edit')}
      form={form}
      saveValues={saveSession}
      onSaved={finishEdit}
      onReload={onReload}>
      <SessionActivityCard activity={session.activity} />
      <SectionHeader title={t('staff.session.timeSection')} />
      {session.takenCount === 0 ? (
        <TimeFields form={form} />
      ) : (
        <Card className="gap-3 p-4">
          <SessionTimeRows session={session} />
          <Banner tone="info" icon="lock" message={t('refusals.session_not_movable')} />
        </Card>
      )}
      <SalesFields form={form} takenCount={session.takenCount} />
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
