import {useState} from 'react';
import {appendPoint} from '../../domain/instruments/timeSeries';

const HISTORY_WINDOW_MS = 10 * 60_000;

/** Collects the altitudes of the last ten minutes of fixes. */
export function useAltitudeHistory(fix) {
  const [history, setHistory] = useState([]);
  const hasAltitude = fix !== null && fix.altM !== null;

  if (hasAltitude && fix.timestampMs !== history[history.length - 1]?.timestampMs) {
    const point = {timestampMs: fix.timestampMs, value: fix.altM};
    setHistory(appendPoint(history, point, HISTORY_WINDOW_MS));
  }
  return history;
}
