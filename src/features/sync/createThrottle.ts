export interface Throttle {
  /** Runs the callback now, or defers it if it ran within the interval. */
  request(): void;
  /** Runs a deferred callback now. */
  flush(): void;
}

/** A throttle for a loop that calls `flush` when it ends. It sets no timer that could outlive it. */
export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let lastRunTime = -Infinity;
  let isDeferred = false;

  function flush(): void {
    if (isDeferred) {
      isDeferred = false;
      lastRunTime = performance.now();
      callback();
    }
  }

  function request(): void {
    isDeferred = true;
    if (performance.now() - lastRunTime >= intervalMs) {
      flush();
    }
  }

  return { request, flush };
}
