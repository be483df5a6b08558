/**
 * Cancels TanStack Query's timeouts after each test. A garbage collection timeout lasts five
 * minutes, and retains every module of its test file in the Jest worker meanwhile.
 */
import {timeoutManager} from '@tanstack/react-query';

const timers: NodeJS.Timeout[] = [];

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs).unref();
    timers.push(timer);
    return timer;
  },
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

afterEach(() => timers.splice(0).forEach(timer => clearTimeout(timer)));
