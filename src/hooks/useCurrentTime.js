import { useEffect, useReducer } from "react";

const incrementCount = (count) => count + 1;

/** Returns the time in milliseconds and re-renders every `intervalMs`. A null interval stops the updates. */
export function useCurrentTime(intervalMs = 30_000) {
  const [, forceRender] = useReducer(incrementCount, 0);

  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    const interval = setInterval(forceRender, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return Date.now();
}

/** Returns the whole seconds left until `deadlineMs`, and 0 once it has passed. */
export function useCountdown(deadlineMs) {
  const nowMs = useCurrentTime(deadlineMs > Date.now() ? 1000 : null);
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
