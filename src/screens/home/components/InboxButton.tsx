import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../components/controls/IconButton';
import {useUnreadCount} from '../../../hooks/notifications/useUnreadCount';

export function InboxButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const hasUnread = unreadCount > 0;

  return (
    <View>
      <IconButton
        icon="bell"
        label={
          hasUnread ? t('notifications.titleWithCount', {unreadCount}) : t('notifications.title')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {hasUnread && (
        <View className="pointer-events-none absolute end-2.5 top-2 h-3 w-3 rounded-full border-2 border-surface bg-danger-fill" />
      )}
    </View>
  );
}
