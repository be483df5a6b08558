import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {getServerTime} from '../../services/serverClock';

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(getServerTime);

  useEffect(() => {
    const updateTime = () => setCurrentTime(getServerTime());
    const timer = setInterval(updateTime, intervalMs);
    // Timers stop while the app is in the background.
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return currentTime;
}
