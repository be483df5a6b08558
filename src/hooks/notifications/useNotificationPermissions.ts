import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useDeviceServices} from '../../device/DeviceServicesContext';

type ReminderStatus = 'on' | 'off' | 'inexact';

interface NotificationPermissionsState {
  /** Undefined until the phone has answered. */
  status: ReminderStatus | undefined;
  /** When the permissions were last read. They are read on each return to the foreground. */
  checkedAt: number;
  /** Shows the system's prompt, unless the user has already decided. Resolves to the decision. */
  requestPermission: () => Promise<boolean>;
  /** Opens the prompt or the settings page at which the user can change `status`. */
  openSettings: () => Promise<void>;
}

export function useNotificationPermissions(): NotificationPermissionsState {
  const {notifications} = useDeviceServices();
  const {
    data: status,
    dataUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: ['notificationPermissions'],
    async queryFn(): Promise<ReminderStatus> {
      const {isAllowed, allowsExactAlarms} = await notifications.getPermissions();
      if (!isAllowed) {
        return 'off';
      }
      return allowsExactAlarms ? 'on' : 'inexact';
    },
    refetchOnMount: false,
  });

  const requestPermission = useCallback(async () => {
    await notifications.requestPermission();
    return (await refetch()).data !== 'off';
  }, [notifications, refetch]);

  async function openSettings() {
    if (status === 'inexact') {
      return notifications.openAlarmSettings();
    }
    // The iOS settings have no notification switch until the app has asked once.
    const isGrantedByPrompt = status === 'off' && (await requestPermission());
    if (!isGrantedByPrompt) {
      await notifications.openSettings();
    }
  }

  return {status, checkedAt: dataUpdatedAt, requestPermission, openSettings};
}
