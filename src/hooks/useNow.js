import {useEffect, useState} from 'react';
import {useIsScreenActive} from './useIsScreenActive';

/** Returns the time in milliseconds, updated every `intervalMs` while the screen is active. */
export function useNow(intervalMs) {
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const updateNow = () => setNowMs(Date.now());
    updateNow();
    const intervalId = setInterval(updateNow, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, isActive]);

  return nowMs;
}
