import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../components/feedback/Banner';
import {useNotificationPermissions} from '../../../hooks/notifications/useNotificationPermissions';

/** Renders nothing while the phone allows both notifications and exact alarms. */
export function RemindersBanner() {
  const {t} = useTranslation();
  const {status, openSettings} = useNotificationPermissions();

  if (status === undefined || status === 'on') {
    return null;
  }
  return (
    <View className="px-gutter pb-3">
      <Banner
        tone="accent"
        icon="bell"
        message={t(`notifications.banner.${status}.message`)}
        action={{label: t(`notifications.banner.${status}.action`), onPress: openSettings}}
      />
    </View>
  );
}
