import {useCallback} from 'react';

import {isHeadingReliable} from '../domain/instruments/headingAccuracy';
import {useServices} from '../services/ServicesContext';
import {useSensorReading} from './useSensorReading';

const EMPTY_HEADING = {headingDeg: null, accuracyDeg: null, isReliable: false, isTrueNorth: false};

function roundHeading({headingDeg, accuracyDeg, isTrueNorth}) {
  return {
    headingDeg: Math.round(headingDeg) % 360,
    accuracyDeg: Math.round(accuracyDeg),
    isReliable: isHeadingReliable(Math.round(accuracyDeg)),
    isTrueNorth,
  };
}

/**
 * Returns the smoothed heading in whole degrees. It renders up to 20 times a second while the phone
 * turns, so call it in the smallest component that draws it.
 *
 * @returns {{status: 'waiting'|'unavailable'|'ready', headingDeg: number|null,
 *   accuracyDeg: number|null, isReliable: boolean, isTrueNorth: boolean}}
 */
export function useHeading() {
  const {orientationWatch} = useServices();
  const watchHeading = useCallback(
    (onHeading, onUnavailable) =>
      orientationWatch.subscribe(
        orientation => onHeading(roundHeading(orientation)),
        onUnavailable,
      ),
    [orientationWatch],
  );
  const {status, reading} = useSensorReading(watchHeading);
  return {status, ...(reading ?? EMPTY_HEADING)};
}
