import {useLinkTo} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';

import {useDeviceServices} from '../../device/DeviceServicesContext';
import {registerPushToken} from '../../services/generated/auth';
import {invalidatePaths} from '../../services/queryClient';
import {useIsSignedIn} from '../../store/authStore';
import {getOrCreatePushToken} from '../../store/notificationsStore';
import {useBookingList} from '../bookings/useBookingList';
import {useIsOffline} from '../connectivity/useIsOffline';
import {useLiveMessages} from '../live/useLiveMessages';
import {invalidateOwnerships} from '../packages/ownershipCache';
import {invalidateWaitlist} from '../waitlist/waitlistCache';
import {getNotificationPath} from './notificationPath';
import {buildReminder} from './reminders';
import {ReminderScheduler} from './ReminderScheduler';
import {useNotificationPermissions} from './useNotificationPermissions';

function usePushTokenRegistration() {
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const {mutate: registerInstallation} = useMutation({
    mutationFn: async () => registerPushToken({pushToken: await getOrCreatePushToken()}),
  });

  useEffect(() => {
    if (isSignedIn && !isOffline) {
      registerInstallation();
    }
  }, [isSignedIn, isOffline, registerInstallation]);
}

/** Rebuilds the triggers on launch, resume and change. A change of language restarts the app. */
function useReminderTriggers(scheduler: ReminderScheduler) {
  const isSignedIn = useIsSignedIn();
  const {data: bookings} = useBookingList('upcoming');
  const {checkedAt} = useNotificationPermissions();

  useEffect(() => {
    if (!isSignedIn) {
      void scheduler.clearNotifications();
    } else if (bookings) {
      void scheduler.rebuildTriggers(bookings);
    }
  }, [bookings, checkedAt, isSignedIn, scheduler]);
}

function usePushDisplay(scheduler: ReminderScheduler) {
  const {notifications} = useDeviceServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  useLiveMessages(message => {
    if (message.type !== 'notification' || !isSignedIn) {
      return;
    }
    const push = message.notification;
    void invalidatePaths(queryClient, ['/notifications', '/bookings']);
    if (push.kind === 'reminder') {
      void scheduler.displayPushedReminder(buildReminder(push));
    } else {
      void notifications.displayNotification({...push, path: getNotificationPath(push)});
      void invalidatePaths(queryClient, ['/payments']);
      void invalidateWaitlist(queryClient);
      invalidateOwnerships(queryClient);
    }
  });
}

function usePressNavigation() {
  const {notifications} = useDeviceServices();
  const linkTo = useLinkTo();
  const openPath = useEffectEvent((path: string) => linkTo(path));

  useEffect(() => notifications.subscribeToPresses(path => openPath(path)), [notifications]);
}

/** Connects the phone's notifications to the account. Call it once, beside the root navigator. */
export function useNotifications(): void {
  const {notifications} = useDeviceServices();
  const [scheduler] = useState(() => new ReminderScheduler(notifications));

  usePushTokenRegistration();
  useReminderTriggers(scheduler);
  usePushDisplay(scheduler);
  usePressNavigation();
}
