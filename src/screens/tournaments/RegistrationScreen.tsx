import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAccount} from '../../hooks/auth/useAccount';
import type {RootStackScreenProps} from '../../navigation/types';
import {useGetActivity} from '../../services/generated/catalog';
import {RegistrationForm} from './components/RegistrationForm';
import {TournamentPlaceholder} from './components/TournamentPlaceholder';

export function RegistrationScreen({navigation, route}: RootStackScreenProps<'Registration'>) {
  const {t} = useTranslation();
  const {activityId, sessionId, role, membersRefusal} = route.params;
  const activityQuery = useGetActivity(activityId);
  const accountQuery = useAccount();

  function renderContent() {
    if (!activityQuery.data || !accountQuery.data) {
      const {error, refetch} = activityQuery.data ? accountQuery : activityQuery;
      return <TournamentPlaceholder error={error} onRetry={refetch} />;
    }
    const session = activityQuery.data.sessions.find(({id}) => id === sessionId);
    if (!session?.tournament) {
      return (
        <ScreenScrollView>
          <EmptyState
            illustration="trophy"
            title={t('tournaments.registrationClosed')}
            message={t('tournaments.registration.unavailable')}
            action={{
              label: t('common.browse'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <RegistrationForm
        key={sessionId}
        activity={activityQuery.data}
        session={{...session, tournament: session.tournament}}
        user={accountQuery.data}
        initialRole={role}
        membersRefusal={membersRefusal}
        onMembersRefusalChange={refusal => navigation.setParams({membersRefusal: refusal})}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('tournaments.register')} />
      {renderContent()}
    </Screen>
  );
}
