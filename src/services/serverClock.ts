let offsetMs = 0;

/** Stores the offset between the phone's clock and the `Server-Time` response header. */
export function recordServerTime(serverTime: string | undefined): void {
  if (serverTime) {
    offsetMs = Date.parse(serverTime) - Date.now();
  }
}

/** Returns the server's current time in epoch milliseconds. Use it instead of `Date.now`. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
