/**
 * Replaces the page's `Date` with one that the simulator can set. Accelerated route playback moves
 * it forward, so that the app sees plausible speeds and durations.
 *
 * @param {object} bucket Keeps the offset across relaunches.
 * @returns {(timeMs: number|null) => void} Sets the time. Null returns to the real time.
 */
export function installSimulatedClock(bucket) {
  const RealDate = Date;
  const getTimeMs = () => RealDate.now() + (bucket.get('clockOffsetMs') ?? 0);

  window.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length === 0 ? [getTimeMs()] : args, newTarget),
    get: (target, key) => (key === 'now' ? getTimeMs : target[key]),
  });

  return timeMs => bucket.set('clockOffsetMs', timeMs === null ? 0 : timeMs - RealDate.now());
}
