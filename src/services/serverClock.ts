import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'serverClockOffsetMs';
// Network latency changes the offset slightly with every response.
const MIN_SAVED_CHANGE_MS = 1000;

let offsetMs: number | undefined;
let savedOffsetMs: number | undefined;

/** Stores the offset between the phone's clock and the `Server-Time` response header. */
export function recordServerTime(serverTime: string | undefined): void {
  if (!serverTime) {
    return;
  }
  offsetMs = Date.parse(serverTime) - Date.now();
  if (savedOffsetMs === undefined || Math.abs(offsetMs - savedOffsetMs) >= MIN_SAVED_CHANGE_MS) {
    savedOffsetMs = offsetMs;
    void AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
  }
}

/** Loads the offset of the previous run, which applies until the first response. */
export async function restoreServerClock(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  offsetMs ??= Number(storedValue ?? 0);
}

/** Returns the server's current time in epoch milliseconds. Use it instead of `Date.now`. */
export function getServerTime(): number {
  return Date.now() + (offsetMs ?? 0);
}
