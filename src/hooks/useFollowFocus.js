import {useMemo, useState} from 'react';
import {toPosition} from '../map/coordinates';
import {computeViewBounds} from '../map/viewBounds';

const FOLLOW_ZOOM = 14.5;

/**
 * Chooses what a map with a moving `position` shows. At first it follows the position, or, if that
 * `isFar`, shows it together with `bounds`. `focus` is null when `bounds` alone should be shown.
 */
export function useFollowFocus({position, bounds, isFar}) {
  // `mode` is 'automatic', 'following' or 'fixed'. An undefined `zoom` keeps the user's own.
  const [choice, setChoice] = useState({mode: 'automatic', zoom: FOLLOW_ZOOM});
  const {mode, zoom, fixedFocus} = choice;
  const isFollowing =
    Boolean(position) && (mode === 'following' || (mode === 'automatic' && !isFar));

  const focus = useMemo(() => {
    if (mode === 'fixed') {
      return fixedFocus;
    }
    if (isFollowing) {
      return {center: {lat: position.lat, lon: position.lon}, zoom};
    }
    if (position && bounds) {
      const corners = [toPosition(bounds.slice(0, 2)), toPosition(bounds.slice(2))];
      return {bounds: computeViewBounds([...corners, position])};
    }
    return null;
  }, [bounds, fixedFocus, isFollowing, mode, position, zoom]);

  return {
    focus,
    isFollowing,
    startFollowing: () => setChoice({mode: 'following', zoom}),
    stopFollowing: () =>
      setChoice({mode: 'fixed', zoom: isFollowing ? undefined : zoom, fixedFocus: focus}),
    showOverview: () => setChoice({mode: 'fixed', zoom: FOLLOW_ZOOM, fixedFocus: {bounds}}),
  };
}
