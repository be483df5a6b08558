import AsyncStorage from '@react-native-async-storage/async-storage';
import {v4 as generateUuid} from 'uuid';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export interface IssuedReminder {
  id: string;
  /** In epoch milliseconds of server time. */
  sendAt: number;
}

interface NotificationsState {
  /** Identifies this installation to the server. */
  pushToken: string;
  /** The reminders that the phone has displayed or scheduled. */
  issuedReminders: IssuedReminder[];
}

export const useNotificationsStore = create(
  persist<NotificationsState>(() => ({pushToken: '', issuedReminders: []}), {
    name: 'notifications',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

let hydration: Promise<void> | undefined;

/** Resolves once the saved state is loaded. It reads the storage on the first call only. */
export function loadNotificationsStore(): Promise<void> {
  hydration ??= Promise.resolve(useNotificationsStore.persist.rehydrate());
  return hydration;
}

export async function getOrCreatePushToken(): Promise<string> {
  await loadNotificationsStore();
  const pushToken = useNotificationsStore.getState().pushToken || generateUuid();
  useNotificationsStore.setState({pushToken});
  return pushToken;
}
