import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAccount} from '../../hooks/auth/useAccount';
import {useRosterSubscription} from '../../hooks/checkIn/useRosterSubscription';
import {useRefetchOnFocus} from '../../hooks/lists/useRefetchOnFocus';
import type {RosterSession} from '../../services/generated/models';
import {useListCoachSessions} from '../../services/generated/rosters';
import {GradientCard} from '../layout/GradientCard';
import {SectionHeader} from '../layout/SectionHeader';
import {Icon} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';
import {RosterSummary} from '../roster/RosterSummary';

function CoachSessionCard({session}: {session: RosterSession}) {
  const navigation = useNavigation();
  useRosterSubscription(session.id);

  return (
    <Touchable onPress={() => navigation.navigate('CoachRoster', {sessionId: session.id})}>
      <GradientCard startTone="accent" endTone="brand" className="p-3">
        <RosterSummary
          session={session}
          trailing={<Icon name="forward" size={16} color="outline" />}
        />
      </GradientCard>
    </Touchable>
  );
}

function CoachSessionList() {
  const {t} = useTranslation();
  const {data = [], refetch} = useListCoachSessions();
  const sessions = data.filter(session => session.status !== 'cancelled');
  useRefetchOnFocus(refetch);

  if (sessions.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionHeader title={t('checkIn.coach.today')} />
      {sessions.map(session => (
        <CoachSessionCard key={session.id} session={session} />
      ))}
    </View>
  );
}

/** Renders nothing unless the user is a coach with sessions today. */
export function CoachTodaySection() {
  return useAccount().data?.role === 'coach' ? <CoachSessionList /> : null;
}
