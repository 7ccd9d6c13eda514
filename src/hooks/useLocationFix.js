import {useEffect, useState} from 'react';
import {computeDistanceM} from '../domain/geo/distance';
import {useServices} from '../services/ServicesContext';
import {useIsScreenActive} from './useIsScreenActive';
import {usePermission} from './usePermission';

/**
 * Watches the location while the screen is active and the permission is granted. It never prompts.
 * `fix` starts as the last fix of this process, which can be old. `isUnavailable` means that the
 * device's location service failed or is off. With `minMovementM`, smaller moves do not re-render.
 */
export function useLocationFix({minMovementM = 0} = {}) {
  const {locationWatch} = useServices();
  const {isGranted} = usePermission('location');
  const isActive = useIsScreenActive();
  const [fix, setFix] = useState(locationWatch.getLastFix);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    if (!isGranted || !isActive) {
      return undefined;
    }
    let reportedFix = null;
    return locationWatch.subscribe({
      onFix(nextFix) {
        setIsUnavailable(false);
        if (!reportedFix || computeDistanceM(reportedFix, nextFix) >= minMovementM) {
          reportedFix = nextFix;
          setFix(nextFix);
        }
      },
      onError: () => setIsUnavailable(true),
    });
  }, [isActive, isGranted, locationWatch, minMovementM]);

  return {fix: isGranted ? fix : null, isGranted, isUnavailable};
}
