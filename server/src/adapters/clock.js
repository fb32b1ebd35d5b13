// setTimeout fires immediately when its delay exceeds a signed 32-bit integer.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export const systemClock = {
  now: () => new Date(),

  /** Calls `callback` at `instant`, or after 24 days when that is sooner. Returns a cancel function. */
  scheduleAt(instant, callback) {
    const timer = setTimeout(
      callback,
      Math.min(Math.max(instant - Date.now(), 0), MAX_TIMEOUT_MS),
    );
    return () => clearTimeout(timer);
  },
};
