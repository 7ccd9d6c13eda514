import {rateGpsQuality} from '../../domain/tracks/gpsQuality';
import {useLocationFix} from '../../hooks/useLocationFix';
import {useNow} from '../../hooks/useNow';

const CHECK_INTERVAL_MS = 5000;

/** Returns the result of `useLocationFix`, and the fix's `quality`, which decays without fixes. */
export function useGpsSignal() {
  const location = useLocationFix();
  const nowMs = useNow(CHECK_INTERVAL_MS);
  return {...location, quality: rateGpsQuality(location.fix, nowMs)};
}
