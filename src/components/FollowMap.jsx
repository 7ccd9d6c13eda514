import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFollowFocus} from '../hooks/useFollowFocus';
import {useHeading} from '../hooks/useHeading';
import {usePositionOverlays} from '../hooks/useMapOverlays';
import {IconButton} from './IconButton';
import {TopoMap} from './TopoMap';

// Finer steps would redraw the map for every tremor of the hand.
const HEADING_STEP_DEG = 3;

/** Keeps its identity while the user stands still, so that the map does not redraw. */
function useStablePosition(fix) {
  const {lat, lon, accuracyM} = fix ?? {};
  return useMemo(() => (lat === undefined ? null : {lat, lon, accuracyM}), [lat, lon, accuracyM]);
}

/**
 * A TopoMap with the user's position and heading. The camera follows the user until they pan.
 *
 * @param {object} props Those of TopoMap, and:
 * @param {import('../services/contracts').LocationFix|null} props.fix
 * @param {boolean} [props.isStale] Draws the position in gray.
 * @param {number[]|null} [props.bounds] Shown while there is no fix; memoized.
 * @param {boolean} [props.isFar] Shows `bounds` together with the user instead of following them.
 * @param {string} [props.overviewLabel] Adds a button of this name that shows `bounds`.
 */
export function FollowMap({
  fix,
  isStale = false,
  bounds,
  isFar = false,
  overviewLabel,
  overlays,
  ...mapProps
}) {
  const {t} = useTranslation();
  const heading = useHeading();
  const headingDeg = heading.isReliable
    ? Math.round(heading.headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG
    : null;
  const position = useStablePosition(fix);
  const positionOverlays = usePositionOverlays({fix: position, headingDeg, isStale});
  const {focus, isFollowing, startFollowing, stopFollowing, showOverview} = useFollowFocus({
    position,
    bounds,
    isFar,
  });

  const controls = (
    <>
      {overviewLabel ? (
        <IconButton icon={Scan} label={overviewLabel} size="glove" onPress={showOverview} />
      ) : null}
      {fix ? (
        <IconButton
          icon={isFollowing ? LocateFixed : Locate}
          label={t('map.centerOnMe')}
          size="glove"
          color={isFollowing ? 'accentText' : 'text'}
          onPress={startFollowing}
        />
      ) : null}
    </>
  );

  return (
    <TopoMap
      {...mapProps}
      bounds={bounds}
      focus={focus}
      overlays={[...overlays, ...positionOverlays]}
      controls={controls}
      onPan={stopFollowing}
    />
  );
}
