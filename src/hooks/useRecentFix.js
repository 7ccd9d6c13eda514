import {useLocationFix} from './useLocationFix';
import {useNow} from './useNow';

const AGE_CHECK_INTERVAL_MS = 5000;
export const MAX_RECENT_FIX_AGE_MS = 60_000;

/** As `useLocationFix`, but `fix` is null once it is too old to describe where the user is. */
export function useRecentFix() {
  const location = useLocationFix();
  const nowMs = useNow(AGE_CHECK_INTERVAL_MS);
  const isRecent =
    location.fix !== null && nowMs - location.fix.timestampMs <= MAX_RECENT_FIX_AGE_MS;
  return isRecent ? location : {...location, fix: null};
}
