import { timeoutManager } from '@tanstack/react-query';

const cleanupCallbacks: (() => void)[] = [];

/** Runs `callback` after the current test. Lazily imported helpers cannot call `afterEach`. */
export function addCleanup(callback: () => void) {
  cleanupCallbacks.unshift(callback);
}

afterEach(() => {
  for (const callback of cleanupCallbacks.splice(0)) callback();
});

// The query cache's five-minute eviction timers would keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
