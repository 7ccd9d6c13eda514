import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {RunRow} from '../../components/RunRow';
import {TopoMap} from '../../components/TopoMap';
import {computeBounds} from '../../domain/geo/bounds';
import {useLocationFix} from '../../hooks/useLocationFix';
import {usePositionOverlays} from '../../hooks/useMapOverlays';
import {useMeasuredHeight} from '../../hooks/useMeasuredHeight';
import {computeOpeningBounds} from '../../map/viewBounds';
import {ROUTES} from '../../navigation/routes';
import {selectRegion, selectRunSummaries} from '../../store/catalogSlice';
import {selectFilteredRuns} from '../../store/runListSlice';
import {createStyleHook} from '../../theme';
import {CenterOnMeButton} from './CenterOnMeButton';
import {EmptyMap} from './EmptyMap';
import {MapHeader} from './MapHeader';
import {useRunSelection} from './useRunSelection';

const OVERVIEW_MARGIN_M = 400;
const OWN_POSITION_ZOOM = 12;
const ESTIMATED_HEADER_HEIGHT = 90;
const ESTIMATED_CALLOUT_HEIGHT = 128;

function RunMap({navigation, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const [headerHeight, onHeaderLayout] = useMeasuredHeight(ESTIMATED_HEADER_HEIGHT);
  const [calloutHeight, onCalloutLayout] = useMeasuredHeight(ESTIMATED_CALLOUT_HEIGHT);
  // A new favorite gives an equal list, which must not reset the camera.
  const runs = useSelector(selectFilteredRuns, shallowEqual);
  const allRuns = useSelector(selectRunSummaries);
  const region = useSelector(selectRegion);
  const hasFilterMatches = runs.length > 0 && runs.length < allRuns.length;
  const location = useLocationFix({minMovementM: 5});
  const positionOverlays = usePositionOverlays({fix: location.fix});
  const {selectedRun, overlays, focus, setFocus, clearSelection} = useRunSelection(
    runs,
    route.params,
  );

  const starts = useMemo(() => runs.map(run => run.start), [runs]);
  const bounds = useMemo(
    () =>
      hasFilterMatches
        ? computeBounds(starts, OVERVIEW_MARGIN_M)
        : computeOpeningBounds(
            allRuns.map(run => run.start),
            region.bounds,
          ),
    [allRuns, hasFilterMatches, region, starts],
  );

  const centerOn = useCallback(center => setFocus({center, zoom: OWN_POSITION_ZOOM}), [setFocus]);
  const openRun = useCallback(
    runId => navigation.navigate(ROUTES.runDetail, {runId}),
    [navigation],
  );

  function showAllRuns() {
    clearSelection();
    setFocus(starts.length > 0 ? {bounds: computeBounds(starts, OVERVIEW_MARGIN_M)} : null);
  }

  return (
    <View style={styles.screen}>
      <TopoMap
        label={t('map.label')}
        bounds={bounds}
        focus={focus}
        insets={{top: headerHeight, bottom: tabBarHeight + (selectedRun ? calloutHeight : 0)}}
        overlays={[...overlays, ...positionOverlays]}
        runId={selectedRun?.id}
        controls={<CenterOnMeButton location={location} onLocate={centerOn} />}
        onPress={clearSelection}
      />
      <MapHeader shownCount={runs.length} onShowAll={showAllRuns} onLayout={onHeaderLayout} />
      {selectedRun ? (
        <View style={[styles.callout, {bottom: tabBarHeight}]} onLayout={onCalloutLayout}>
          <RunRow run={selectedRun} position={location.fix} style={styles.row} onPress={openRun} />
        </View>
      ) : null}
    </View>
  );
}

export function MapScreen(props) {
  const hasRuns = useSelector(state => selectRunSummaries(state).length > 0);
  return hasRuns ? <RunMap {...props} /> : <EmptyMap />;
}

const useStyles = createStyleHook(({shadows, spacing}) => ({
  screen: {flex: 1},
  callout: {position: 'absolute', left: spacing.md, right: spacing.md, paddingBottom: spacing.md},
  row: shadows.floating,
}));
