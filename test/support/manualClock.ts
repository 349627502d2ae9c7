/** A clock that stands still until it is moved. As on a phone, setting the time moves no timer. */
export function manualClock(startMs = Date.now()) {
  let elapsedMs = 0;
  const timers = new Set();

  return {
    nowMs: () => startMs + elapsedMs,
    after(delayMs, wake) {
      const timer = { dueMs: elapsedMs + delayMs, wake };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Lets time pass, and wakes the timers that fall due. */
    advance(ms) {
      elapsedMs += ms;
      for (const timer of [...timers]) {
        if (timer.dueMs <= elapsedMs && timers.delete(timer)) timer.wake();
      }
    },
    /** Sets the time forward or back. */
    setWrongBy: (ms) => void (startMs += ms),
  };
}
