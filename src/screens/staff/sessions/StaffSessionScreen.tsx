import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {RecordPlaceholder} from '../../../components/layout/RecordPlaceholder';
import {RecordScreen} from '../../../components/layout/RecordScreen';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import type {RootStackScreenProps} from '../../../navigation/types';
import {deleteSession} from '../../../services/generated/staff';
import {DeleteButton} from '../components/DeleteButton';
import {AttendanceCard} from './components/AttendanceCard';
import {CancelSessionRow} from './components/CancelSessionRow';
import {OccupancyCard} from './components/OccupancyCard';
import {SessionSummaryCard} from './components/SessionSummaryCard';
import {useStaffSession} from './hooks/useStaffSession';
import {hasBookings} from './sessionCounts';

export function StaffSessionScreen({navigation, route}: RootStackScreenProps<'StaffSession'>) {
  const {t} = useTranslation();
  const {sessionId} = route.params;
  const isOffline = useIsOffline();
  const query = useStaffSession(sessionId);
  const session = query.data;

  if (!session) {
    return (
      <RecordPlaceholder
        title={t('staff.session.title')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <RecordScreen
      title={t('staff.session.title')}
      query={query}
      headerAction={
        !hasBookings(session) &&
        session.status !== 'cancelled' && (
          <DeleteButton recordType="session" deleteRecord={() => deleteSession(sessionId)} />
        )
      }
      footer={
        session.status === 'scheduled' && (
          <ActionBar>
            <Button
              icon="edit"
              label={t('staff.session.edit')}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('EditSession', {sessionId})}
            />
          </ActionBar>
        )
      }>
      <SessionSummaryCard session={session} />
      {session.status === 'completed' && (
        <Banner tone="accent" icon="checkCircle" message={t('checkIn.reasons.ended')} />
      )}
      {session.status === 'cancelled' ? (
        <Banner tone="danger" icon="closeCircle" message={t('staff.session.cancel.notice')} />
      ) : (
        <>
          <OccupancyCard session={session} />
          <AttendanceCard session={session} />
        </>
      )}
      <MenuCard>
        <MenuRow
          icon="ticket"
          tone="brand"
          label={t('staffSales.bookings.title')}
          onPress={() => navigation.navigate('SessionBookings', {sessionId})}
        />
        {session.status === 'scheduled' && <CancelSessionRow sessionId={sessionId} />}
      </MenuCard>
    </RecordScreen>
  );
}
