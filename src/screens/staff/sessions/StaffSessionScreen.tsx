import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {ActionBar} from '../../../components/layout/ActionBar';
import {Card, Divider} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/layout/DetailRow';
import {MenuCard, MenuRow} from '../../../components/layout/MenuRow';
import {RecordPlaceholder} from '../../../components/layout/RecordPlaceholder';
import {RecordScreen} from '../../../components/layout/RecordScreen';
import {AppText} from '../../../components/primitives/AppText';
import {useIsOffline} from '../../../hooks/connectivity/useIsOffline';
import {formatPrice} from '../../../i18n/formatters';
import type {RootStackScreenProps} from '../../../navigation/types';
import {deleteSession, useGetStaffSession} from '../../../services/generated/staff';
import {DeleteButton} from '../components/DeleteButton';
import {AttendanceCard} from './components/AttendanceCard';
import {CancelSessionRow} from './components/CancelSessionRow';
import {OccupancyCard} from './components/OccupancyCard';
import {SessionActivityCard} from './components/SessionActivityCard';
import {SessionTimeRows} from './components/SessionTimeRows';
import {getHoldPollInterval} from './holdPolling';
import {hasBookings} from './sessionCounts';

export function StaffSessionScreen({navigation, route}: RootStackScreenProps<'StaffSession'>) {
  const {t} = useTranslation();
  const {sessionId} = route.params;
  const isOffline = useIsOffline();
  const query = useGetStaffSession(sessionId, {
    query: {refetchInterval: ({state}) => getHoldPollInterval(state.data ? [state.data] : [])},
  });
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
      <SessionActivityCard activity={session.activity} />
      {session.status === 'cancelled' ? (
        <Banner tone="danger" icon="closeCircle" message={t('staff.session.cancel.notice')} />
      ) : (
        <>
          <OccupancyCard session={session} />
          <AttendanceCard session={session} />
        </>
      )}
      <Card className="gap-3 p-4">
        <SessionTimeRows session={session} />
        <Divider />
        <DetailRow
          label={t('staff.session.capacity')}
          value={t('units.places', {count: session.capacity})}
        />
        {session.tournament ? (
          <DetailRow
            label={t('staff.tournament.teamSize')}
            value={t('staff.tournament.teamSizeRange', {
              teamMin: session.tournament.teamMin,
              teamMax: session.tournament.teamMax,
            })}
          />
        ) : (
          <DetailRow
            label={t('staff.session.price')}
            value={formatPrice(session.priceFils)}
            valueColor="accent"
          />
        )}
        <DetailRow
          label={t('staff.session.statusLabel')}
          value={t(`staff.session.status.${session.status}`)}
        />
      </Card>
      <MenuCard>
        <MenuRow
          icon="ticket"
          tone="brand"
          label={t('staffSales.bookings.title')}
          onPress={() => navigation.navigate('SessionBookings', {sessionId})}
        />
        {session.status === 'scheduled' && <CancelSessionRow sessionId={sessionId} />}
      </MenuCard>
      {hasBookings(session) && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('staff.session.delete.unavailable')}
        </AppText>
      )}
    </RecordScreen>
  );
}
