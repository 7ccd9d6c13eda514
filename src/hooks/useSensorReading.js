import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {useIsScreenActive} from './useIsScreenActive';

const WAITING_STATE = {status: 'waiting', reading: null};
const UNAVAILABLE_STATE = {status: 'unavailable', reading: null};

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
    function handleReading(reading) {
      if (!shallowEqual(previousReading, reading)) {
        previousReading = reading;
        setState({status: 'ready', reading});
      }
    }
    return watchReadings(handleReading, () => setState(UNAVAILABLE_STATE));
  }, [isActive, watchReadings]);

  return state;
}
