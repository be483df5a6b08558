import {useGetUnreadCount} from '../../services/generated/notifications';
import {PERSISTED_QUERY_OPTIONS} from '../../services/queryPersistence';
import {useIsSignedIn} from '../../store/authStore';

export function useUnreadCount(): number {
  const isSignedIn = useIsSignedIn();
  const {data} = useGetUnreadCount({query: {...PERSISTED_QUERY_OPTIONS, enabled: isSignedIn}});
  return data?.count ?? 0;
}
