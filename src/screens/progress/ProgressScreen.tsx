import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {DashboardSkeleton} from '../../components/charts/DashboardSkeleton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {ErrorState} from '../../components/feedback/ErrorState';
import {OfflineBanner} from '../../components/feedback/OfflineBanner';
import {SignInPrompt} from '../../components/feedback/SignInPrompt';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {TabHeader} from '../../components/layout/TabHeader';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {useRefetchOnFocus} from '../../hooks/lists/useRefetchOnFocus';
import {useRefreshControl} from '../../hooks/lists/useRefreshControl';
import type {ProgressResponse} from '../../services/generated/models';
import {useGetProgress} from '../../services/generated/progress';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {useIsSignedIn} from '../../store/authStore';
import {CategoriesCard} from './components/CategoriesCard';
import {MonthsCard} from './components/MonthsCard';
import {StreakCard} from './components/StreakCard';
import {Totals} from './components/Totals';

function ProgressCards({progress}: {progress: ProgressResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (progress.sessionCount === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={t('progress.empty.title')}
        message={t('progress.empty.message')}
        action={{
          label: t('common.browse'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
        }}
      />
    );
  }
  return (
    <>
      <StreakCard progress={progress} />
      <Totals progress={progress} />
      <MonthsCard months={progress.months} />
      <CategoriesCard progress={progress} />
    </>
  );
}

function ProgressContent() {
  const isOffline = useIsOffline();
  const {data, dataUpdatedAt, error, refetch} = useGetProgress({query: PERSISTED_QUERY_OPTIONS});
  const refreshControl = useRefreshControl(refetch);
  useRefetchOnFocus(refetch);

  function renderContent() {
    if (!data) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <DashboardSkeleton />;
    }
    return (
      <>
        <OfflineBanner savedAt={dataUpdatedAt} />
        {error && !isOffline && <ErrorBanner error={error} onRetry={refetch} />}
        <ProgressCards progress={data} />
      </>
    );
  }

  return (
    <ScreenScrollView tabIndex={0} refreshControl={refreshControl}>
      {renderContent()}
    </ScreenScrollView>
  );
}

export function ProgressScreen() {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <TabHeader title={t('tabs.progress')} />
      {isSignedIn ? (
        <ProgressContent />
      ) : (
        <ScreenScrollView tabIndex={0}>
          <SignInPrompt illustration="chart" message={t('progress.guest')} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
