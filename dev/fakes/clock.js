/**
 * A clock for the server and the app that runs at real speed from a settable time.
 * `setTime` changes only the reading, like a device's date setting. `advanceTime` also advances the monotonic clock
 * and fires the timers that fall due.
 */
export function createFakeClock() {
  let offsetMs = 0;
  let advancedMs = 0;
  const timers = new Set();

  function startTimer(timer) {
    timer.handle = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.max(0, timer.deadlineMs - Date.now()),
    );
  }

  function stopTimer(timer) {
    clearTimeout(timer?.handle);
    timers.delete(timer);
  }

  return {
    now: () => new Date(Date.now() + offsetMs),
    getMonotonicMs: () => performance.now() + advancedMs,
    setTimeout(callback, delayMs) {
      const timer = { callback, deadlineMs: Date.now() + delayMs };
      timers.add(timer);
      startTimer(timer);
      return timer;
    },
    clearTimeout: stopTimer,

    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
      advancedMs += durationMs;
      for (const timer of timers) {
        clearTimeout(timer.handle);
        timer.deadlineMs -= durationMs;
        startTimer(timer);
      }
    },
    clearAllTimers: () => timers.forEach(stopTimer),
  };
}
