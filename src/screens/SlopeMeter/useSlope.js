import {useCallback, useRef} from 'react';
import {appendSlopeSample, computeMeanUp, computeSlopeDeg} from '../../domain/instruments/slope';
import {useSensorReading} from '../../hooks/useSensorReading';
import {useServices} from '../../services/ServicesContext';

/**
 * Returns the smoothed slope in whole degrees, relative to `zero`. `getUp` returns the smoothed
 * direction behind it, which changes with every sample and so does not render.
 */
export function useSlope(zero) {
  const {sensors} = useServices();
  const upRef = useRef(null);

  const watchSlope = useCallback(
    (onReading, onUnavailable) => {
      let samples = [];
      return sensors.watchAccelerometer(sample => {
        samples = appendSlopeSample(samples, sample);
        const up = computeMeanUp(samples);
        if (up !== null) {
          upRef.current = up;
          onReading({slopeDeg: Math.round(computeSlopeDeg(up, zero))});
        }
      }, onUnavailable);
    },
    [sensors, zero],
  );

  const {status, reading} = useSensorReading(watchSlope);
  return {status, slopeDeg: reading?.slopeDeg ?? null, getUp: () => upRef.current};
}
