import {getTimes} from 'suncalc';

const MINUTE_MS = 60_000;
const CHILD_MARGIN_RATIO = 0.25;
const MIN_CHILD_MARGIN_MIN = 15;
const SET_OFF_STEP_MS = 5 * MINUTE_MS;

/** Returns `{sunriseMs, sunsetMs}` of the local day of `nowMs`, or null in a polar day or night. */
export function computeSunTimes(nowMs, {lat, lon}) {
  const noon = new Date(nowMs);
  noon.setHours(12, 0, 0, 0);
  const {sunrise, sunset} = getTimes(noon, lat, lon);
  return sunrise && sunset ? {sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime()} : null;
}

/** Returns the minutes until sunset: 0 between sunset and sunrise, null if the sun does not set. */
export function computeDaylightLeftMin(nowMs, position) {
  const sunTimes = computeSunTimes(nowMs, position);
  if (!sunTimes) {
    return null;
  }
  const isDay = nowMs >= sunTimes.sunriseMs && nowMs < sunTimes.sunsetMs;
  return isDay ? (sunTimes.sunsetMs - nowMs) / MINUTE_MS : 0;
}

function computeSetOffByMs(sunsetMs, durationMin) {
  if (durationMin === null) {
    return null;
  }
  const marginMin = Math.max(MIN_CHILD_MARGIN_MIN, durationMin * CHILD_MARGIN_RATIO);
  const latestMs = sunsetMs - (durationMin + marginMin) * MINUTE_MS;
  return Math.floor(latestMs / SET_OFF_STEP_MS) * SET_OFF_STEP_MS;
}

function planDay(dayMs, run) {
  const sunTimes = computeSunTimes(dayMs, run.start);
  return (
    sunTimes && {
      sunsetMs: sunTimes.sunsetMs,
      setOffByMs: computeSetOffByMs(sunTimes.sunsetMs, run.durationMin),
    }
  );
}

/**
 * Plans an outing that ends before sunset. `today` and `tomorrow` are `{sunsetMs, setOffByMs}`;
 * `setOffByMs` is null when the duration is unknown. Returns null in a polar day or night.
 *
 * @returns {{status: 'inTime'|'unknownDuration'|'tooLate'|'afterSunset', today, tomorrow}|null}
 */
export function planDaylight(nowMs, run) {
  const nextDay = new Date(nowMs);
  nextDay.setDate(nextDay.getDate() + 1);
  const today = planDay(nowMs, run);
  const tomorrow = planDay(nextDay.getTime(), run);
  return today && tomorrow && {status: classifyTime(nowMs, today), today, tomorrow};
}

function classifyTime(nowMs, {sunsetMs, setOffByMs}) {
  if (nowMs >= sunsetMs) {
    return 'afterSunset';
  }
  if (setOffByMs === null) {
    return 'unknownDuration';
  }
  return nowMs <= setOffByMs ? 'inTime' : 'tooLate';
}
