/**
 * Returns the seconds on a recording's clock: the track's duration, plus the time since the latest
 * point of the running segment. `lastPointAtMs` is null if no segment is running.
 */
export function computeElapsedS(track, lastPointAtMs, nowMs) {
  const runningS = lastPointAtMs === null ? 0 : Math.max(0, nowMs - lastPointAtMs) / 1000;
  return (track.durationS ?? 0) + runningS;
}

/** Formats seconds as "0:42:18". */
export function formatElapsedTime(elapsedS) {
  const totalS = Math.floor(elapsedS);
  const minutesAndSeconds = [Math.floor(totalS / 60) % 60, totalS % 60];
  const padded = minutesAndSeconds.map(value => String(value).padStart(2, '0'));
  return [Math.floor(totalS / 3600), ...padded].join(':');
}
