import {useEffect, useState} from 'react';

import {getServerTime} from '../../services/serverClock';

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(getServerTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
