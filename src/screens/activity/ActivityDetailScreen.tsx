import {ErrorState} from '../../components/feedback/ErrorState';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useRefetchOnFocus} from '../../hooks/lists/useRefetchOnFocus';
import type {RootStackScreenProps} from '../../navigation/types';
import {useGetActivity} from '../../services/generated/catalog';
import {ActivityDetailContent} from './components/ActivityDetailContent';
import {ActivityDetailSkeleton} from './components/ActivityDetailSkeleton';

export function ActivityDetailScreen({route}: RootStackScreenProps<'ActivityDetail'>) {
  const {activityId, sessionId} = route.params;
  const {data: activity, error, refetch} = useGetActivity(activityId);
  useRefetchOnFocus(refetch);

  // Cached data takes precedence over a failed refetch, unless the activity was withdrawn.
  if (activity && error?.refusal?.code !== 'not_found') {
    return (
      <ActivityDetailContent
        key={activityId}
        activity={activity}
        initialSessionId={sessionId}
        onRefresh={refetch}
      />
    );
  }
  if (error) {
    return (
      <Screen>
        <ScreenHeader />
        <ScreenScrollView>
          <ErrorState error={error} onRetry={refetch} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return <ActivityDetailSkeleton />;
}
