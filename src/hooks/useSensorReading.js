import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {useIsScreenActive} from './useIsScreenActive';

const WAITING_STATE = {status: 'waiting', reading: null};
const UNAVAILABLE_STATE = {status: 'unavailable', reading: null};

// A restarted sensor can stay silent, as an uncalibrated iPhone's compass does. The last reading
// bridges the restart for this long.
const RESTART_TIMEOUT_MS = 2000;

/**
 * Watches a sensor while the screen is focused and the app is in the foreground. A reading that is
 * shallowly equal to the previous one does not render.
 *
 * @param {(onReading: Function, onUnavailable: Function) => Function} watchReadings
 *   Starts the sensor and returns the function that stops it. Must be memoized.
 * @returns {{status: 'waiting'|'unavailable'|'ready', reading: object|null}}
 */
export function useSensorReading(watchReadings) {
  const isActive = useIsScreenActive();
  const [state, setState] = useState(WAITING_STATE);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let previousReading = null;
    const timeoutId = setTimeout(() => setState(WAITING_STATE), RESTART_TIMEOUT_MS);

    function handleReading(reading) {
      clearTimeout(timeoutId);
      if (!shallowEqual(previousReading, reading)) {
        previousReading = reading;
        setState({status: 'ready', reading});
      }
    }

    function handleUnavailable() {
      clearTimeout(timeoutId);
      setState(UNAVAILABLE_STATE);
    }

    const stopWatch = watchReadings(handleReading, handleUnavailable);
    return () => {
      clearTimeout(timeoutId);
      stopWatch();
    };
  }, [isActive, watchReadings]);

  return state;
}
