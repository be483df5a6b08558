import {useLinkTo} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextButton} from '../../components/controls/TextButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {showToast} from '../../components/feedback/toast';
import {ListScreen} from '../../components/layout/ListScreen';
import {QueryList} from '../../components/layout/QueryList';
import {AppText} from '../../components/primitives/AppText';
import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {usePagedQuery} from '../../hooks/lists/usePagedQuery';
import {getNotificationPath} from '../../hooks/notifications/notificationPath';
import {useUnreadCount} from '../../hooks/notifications/useUnreadCount';
import {useCurrentTime} from '../../hooks/time/useCurrentTime';
import {getErrorMessage} from '../../i18n/errorMessages';
import type {RootStackScreenProps} from '../../navigation/types';
import type {NotificationResponse} from '../../services/generated/models';
import {
  getListNotificationsQueryKey,
  listNotifications,
  useMarkNotificationsRead,
} from '../../services/generated/notifications';
import {invalidatePaths} from '../../services/queryClient';
import {MINUTE_MS} from '../../utils/kuwaitTime';
import {NotificationCard} from './components/NotificationCard';

export function InboxScreen({navigation}: RootStackScreenProps<'Inbox'>) {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const currentTime = useCurrentTime(MINUTE_MS);
  const unreadCount = useUnreadCount();
  const query = usePagedQuery({
    queryKey: getListNotificationsQueryKey(),
    fetchPage: (cursor, signal) => listNotifications({cursor}, undefined, signal),
    isPersisted: true,
  });
  const {mutate: markRead, isPending} = useMarkNotificationsRead({
    mutation: {onSuccess: () => invalidatePaths(queryClient, ['/notifications'])},
  });

  function openNotification(notification: NotificationResponse) {
    if (!notification.isRead) {
      markRead({data: {ids: [notification.id]}});
    }
    linkTo(getNotificationPath(notification));
  }

  function markAllRead() {
    markRead({data: {ids: null}}, {onError: error => showToast('danger', getErrorMessage(error))});
  }

  return (
    <ListScreen title={t('notifications.title')} savedAt={query.dataUpdatedAt}>
      {unreadCount > 0 && query.data && (
        <View className="flex-row flex-wrap justify-between gap-x-3 px-gutter py-3">
          <AppText variant="label" color="textSecondary">
            {t('notifications.unreadCount', {unreadCount})}
          </AppText>
          <TextButton
            label={t('notifications.markAllRead')}
            isDisabled={isOffline || isPending}
            onPress={markAllRead}
          />
        </View>
      )}
      <QueryList
        query={query}
        keyExtractor={notification => notification.id}
        renderItem={({item}) => (
          <NotificationCard
            notification={item}
            currentTime={currentTime}
            onPress={() => openNotification(item)}
          />
        )}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            illustration="bell"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{
              label: t('common.browse'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </ListScreen>
  );
}
