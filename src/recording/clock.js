const MIN_CLOCK_CHANGE_MS = 30_000;
// The monotonic clock stops while a phone sleeps, so a longer interval allows no comparison.
const MAX_AWAKE_INTERVAL_MS = 10_000;

export const systemClock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => globalThis.performance.now(),
};

/** Returns a function that tells whether the wall clock was changed since its previous call. */
export function createClockChangeDetector(clock) {
  let lastTimeMs = clock.getTimeMs();
  let lastMonotonicTimeMs = clock.getMonotonicTimeMs();

  return function checkClockChange() {
    const intervalMs = clock.getMonotonicTimeMs() - lastMonotonicTimeMs;
    const changeMs = clock.getTimeMs() - lastTimeMs - intervalMs;
    lastTimeMs = clock.getTimeMs();
    lastMonotonicTimeMs = clock.getMonotonicTimeMs();
    return intervalMs <= MAX_AWAKE_INTERVAL_MS && Math.abs(changeMs) >= MIN_CLOCK_CHANGE_MS;
  };
}
