import {useEffect, useRef, useState} from 'react';
import {
  INITIAL_NAVIGATION_STATE,
  updateNavigationState,
} from '../../domain/navigation/navigationState';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../services/ServicesContext';

// An older fix from another screen says nothing about where the user is now.
const MAX_INITIAL_FIX_AGE_MS = 15_000;

/**
 * Tracks the user along `route` and vibrates once when they leave it. It subscribes to the watch
 * itself, because React may skip the render of a fix.
 *
 * @returns {import('../../domain/navigation/navigationState').NavigationState}
 */
export function useRouteNavigation(route) {
  const {haptics, locationWatch} = useServices();
  const {isGranted} = usePermission('location');
  const isActive = useIsScreenActive();
  const initial = {route, state: INITIAL_NAVIGATION_STATE};
  const [result, setResult] = useState(initial);
  const latestRef = useRef(initial);

  useEffect(() => {
    if (!isGranted || !isActive) {
      return undefined;
    }
    function handleFix(fix) {
      const latest = latestRef.current;
      const previousState = latest.route === route ? latest.state : INITIAL_NAVIGATION_STATE;
      const state = updateNavigationState(route, previousState, fix);
      if (state.status === 'offRoute' && previousState.status !== 'offRoute') {
        haptics.trigger('warning');
      }
      latestRef.current = {route, state};
      setResult(latestRef.current);
    }

    const lastFix = locationWatch.getLastFix();
    if (lastFix && Date.now() - lastFix.timestampMs <= MAX_INITIAL_FIX_AGE_MS) {
      handleFix(lastFix);
    }
    return locationWatch.subscribe({onFix: handleFix});
  }, [haptics, isActive, isGranted, locationWatch, route]);

  return isGranted && result.route === route ? result.state : INITIAL_NAVIGATION_STATE;
}
