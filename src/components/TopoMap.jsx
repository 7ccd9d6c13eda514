import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useMapCamera} from '../hooks/useMapCamera';
import {useMapColors} from '../hooks/useMapOverlays';
import {useMeasuredHeight} from '../hooks/useMeasuredHeight';
import {MAP_ICONS} from '../map/mapIcons';
import {createRegionEdgeOverlay} from '../map/overlays/regionEdgeOverlay';
import {createMapStyle} from '../map/style/createMapStyle';
import {useServices} from '../services/ServicesContext';
import {selectRegion} from '../store/catalogSlice';
import {selectTilesetVersion} from '../store/offlineSlice';
import {createStyleHook} from '../theme';
import {MapAttribution} from './MapAttribution';
import {StatusBarFade} from './StatusBarFade';

const ZOOM_RANGE = {min: 3, max: 18};
const ALPS_BOUNDS = [5.5, 44, 16, 48.5];
const NO_INSETS = {};
const NO_MARKERS = [];

function getFocusCenter({center, bounds}) {
  return center ?? {lat: (bounds[1] + bounds[3]) / 2, lon: (bounds[0] + bounds[2]) / 2};
}

/**
 * The topographic map, filling its parent.
 *
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {number[]|null} [props.bounds] What the camera shows; memoized. The default is the region.
 * @param {object|null} [props.focus] Replaces `bounds`; see `useMapCamera`.
 * @param {{top?: number, bottom?: number}} [props.insets] The edges that other views cover.
 * @param {import('../services/mapContracts').Overlay[]} props.overlays
 * @param {import('../services/mapContracts').MapMarker[]} [props.markers]
 * @param {string|null} [props.runId] The run whose saved tiles the map uses.
 * @param {React.ReactNode} [props.controls] Buttons for the bottom right corner.
 */
export function TopoMap({
  label,
  bounds,
  focus,
  insets = NO_INSETS,
  overlays,
  markers = NO_MARKERS,
  runId,
  isInteractive = true,
  controls,
  onPan,
  onPress,
}) {
  const {config, views} = useServices();
  const colors = useMapColors();
  const styles = useStyles();
  const region = useSelector(selectRegion);
  const [height, onLayout] = useMeasuredHeight(useWindowDimensions().height);

  const shownBounds = bounds ?? region?.bounds ?? ALPS_BOUNDS;
  const shownFocus = useMemo(() => focus ?? {bounds: shownBounds}, [focus, shownBounds]);
  const {camera, holdCamera} = useMapCamera(shownFocus, insets, height);
  const tilesetVersion = useSelector(state =>
    selectTilesetVersion(state, {runId, position: getFocusCenter(shownFocus)}),
  );
  const mapStyle = useMemo(
    () => createMapStyle({serverUrl: config.serverUrl, tilesetVersion, colors}),
    [config.serverUrl, tilesetVersion, colors],
  );
  const edgeOverlays = useMemo(
    () => (region ? [createRegionEdgeOverlay(region.bounds, colors)] : []),
    [region, colors],
  );

  function handlePan() {
    holdCamera();
    onPan?.();
  }

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.map, {backgroundColor: colors.snow}]}
      onLayout={onLayout}
    >
      <views.MapView
        mapStyle={mapStyle}
        icons={MAP_ICONS}
        camera={camera}
        zoomRange={ZOOM_RANGE}
        overlays={[...edgeOverlays, ...overlays]}
        markers={markers}
        isInteractive={isInteractive}
        onPan={handlePan}
        onPress={onPress}
      />
      {isInteractive && insets.top ? <StatusBarFade color={colors.snow} /> : null}
      <View style={[styles.footer, {bottom: insets.bottom ?? 0}]}>
        <MapAttribution credits={region?.attribution ?? []} />
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  map: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  footer: {
    position: 'absolute',
    top: 0,
    left: spacing.page,
    right: spacing.page,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  controls: {
    // Above the attribution, which needs the full width of a small phone.
    position: 'absolute',
    right: 0,
    bottom: spacing.xl + spacing.xs,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
