import {useTranslation} from 'react-i18next';

import {ListScreen} from '../../components/layout/ListScreen';
import {AttendeeRow} from '../../components/roster/AttendeeRow';
import {RosterList} from '../../components/roster/RosterList';
import {useRosterSubscription} from '../../hooks/checkIn/useRosterSubscription';
import type {RootStackScreenProps} from '../../navigation/types';
import {useGetCoachRoster} from '../../services/generated/rosters';

export function CoachRosterScreen({route}: RootStackScreenProps<'CoachRoster'>) {
  const {t} = useTranslation();
  const query = useGetCoachRoster(route.params.sessionId);
  useRosterSubscription(route.params.sessionId);

  return (
    <ListScreen title={t('checkIn.roster.title')} savedAt={query.dataUpdatedAt}>
      <RosterList query={query} renderEntry={attendee => <AttendeeRow attendee={attendee} />} />
    </ListScreen>
  );
}
