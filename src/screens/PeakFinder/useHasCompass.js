import {useCallback} from 'react';
import {useSensorReading} from '../../hooks/useSensorReading';
import {useServices} from '../../services/ServicesContext';

const CONSTANT_READING = {};

/** Returns false once the device has reported that it lacks a compass. Samples do not render. */
export function useHasCompass() {
  const {orientationWatch} = useServices();
  const watchPresence = useCallback(
    (onReading, onUnavailable) =>
      orientationWatch.subscribe(() => onReading(CONSTANT_READING), onUnavailable),
    [orientationWatch],
  );
  return useSensorReading(watchPresence).status !== 'unavailable';
}
