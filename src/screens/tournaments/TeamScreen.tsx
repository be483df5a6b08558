import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActivityRow} from '../../components/activity/ActivityRow';
import {IncompleteTeamBanner} from '../../components/activity/IncompleteTeamBanner';
import {RefusalBanner} from '../../components/activity/RefusalBanner';
import {Button} from '../../components/controls/Button';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {ActionBar} from '../../components/layout/ActionBar';
import {Divider} from '../../components/layout/Card';
import {GradientCard} from '../../components/layout/GradientCard';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {AppText} from '../../components/primitives/AppText';
import {useBooking} from '../../hooks/bookings/useBooking';
import {useRefreshControl} from '../../hooks/lists/useRefreshControl';
import {formatDateTime, getLocalizedText} from '../../i18n/formatters';
import type {RootStackScreenProps} from '../../navigation/types';
import {isolateDirection} from '../../utils/text';
import {LeaveTeamButton} from './components/LeaveTeamButton';
import {TeamMemberList} from './components/TeamMemberList';
import {TournamentPlaceholder} from './components/TournamentPlaceholder';

export function TeamScreen({navigation, route}: RootStackScreenProps<'Team'>) {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const {data: booking, error, refetch} = useBooking(bookingId);
  const refreshControl = useRefreshControl(refetch);

  function renderContent() {
    if (!booking?.team) {
      return <TournamentPlaceholder error={error} onRetry={refetch} />;
    }
    const {activity, session, team, restriction, ticket} = booking;

    return (
      <>
        <ScreenScrollView refreshControl={refreshControl}>
          <OfflineBanner message={t('tournaments.team.offline')} />
          {restriction && <RefusalBanner refusal={restriction} audience={activity.audience} />}
          <IncompleteTeamBanner team={team} />
          <GradientCard startTone="brand" endTone="accent" className="gap-3 p-4">
            <View>
              <AppText role="heading" variant="title" numberOfLines={3}>
                {isolateDirection(team.name)}
              </AppText>
              <AppText color="textSecondary">
                {t('tournaments.memberCount', {count: team.members.length})}
              </AppText>
            </View>
            <Divider />
            <ActivityRow
              activity={activity}
              details={[formatDateTime(session.startsAt), getLocalizedText(activity.area, 'name')]}
            />
          </GradientCard>
          <TeamMemberList bookingId={bookingId} team={team} />
          {team.canLeave && <LeaveTeamButton bookingId={bookingId} teamName={team.name} />}
        </ScreenScrollView>
        {ticket && (
          <ActionBar>
            <Button
              label={t('bookings.showTicket')}
              icon="qrCode"
              onPress={() => navigation.popTo('Ticket', {bookingId})}
            />
          </ActionBar>
        )}
      </>
    );
  }

  return (
    <Screen glow="brand">
      <ScreenHeader title={t('tournaments.team.title')} />
      {renderContent()}
    </Screen>
  );
}
