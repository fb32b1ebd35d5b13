/** Returns a clock that moves only on `setTime`, or also with real time when `isRunning`. */
export function createFakeClock(initialTime, { isRunning = false } = {}) {
  const timers = new Set();
  let baseTimeMs = new Date(initialTime).getTime();
  let realBaseTimeMs = Date.now();

  const now = () =>
    new Date(baseTimeMs + (isRunning ? Date.now() - realBaseTimeMs : 0));

  function scheduleAt(instant, callback) {
    const timer = { instant, callback };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function setTime(time) {
    baseTimeMs = new Date(time).getTime();
    realBaseTimeMs = Date.now();

    for (const timer of [...timers].filter(({ instant }) => instant <= now())) {
      timers.delete(timer);
      timer.callback();
    }
  }

  return { now, scheduleAt, setTime };
}
