import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../../components/feedback/Banner';
import {useScanQueueStore} from '../../../../store/scanQueueStore';

/** Reports the check-ins that await upload, and the conflicts that an upload caused. */
export function SyncBanners() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {queue, conflictSessionIds} = useScanQueueStore();
  const [sessionId] = conflictSessionIds;

  return (
    <>
      {queue.length > 0 && (
        <Banner
          tone="info"
          icon="refresh"
          message={t('checkIn.sync.unsynced', {count: queue.length})}
        />
      )}
      {sessionId !== undefined && (
        <Banner
          tone="danger"
          icon="warning"
          message={t('checkIn.conflicts.notice')}
          action={{
            label: t('checkIn.conflicts.review'),
            onPress: () => navigation.navigate('StaffRoster', {sessionId}),
          }}
        />
      )}
    </>
  );
}
