import {createPositionLayers, createPositionOverlay} from '../../src/map/overlays/positionOverlay';
import {createRegionEdgeOverlay} from '../../src/map/overlays/regionEdgeOverlay';
import {createRunOverlays} from '../../src/map/overlays/routeOverlays';
import {
  createSelectedStartOverlay,
  createStartOverlays,
} from '../../src/map/overlays/startOverlays';
import {createLiveTrackBuilder, createTrackOverlays} from '../../src/map/overlays/trackOverlays';
import {createFix, createRun} from '../testing/factories';

/** Builds one of each of the app's overlays, for tests that check every layer. */
export function createAllOverlays(colors) {
  const run = createRun();
  const position = {fix: createFix(), headingDeg: 90, isStale: false};
  return [
    createRegionEdgeOverlay([11, 47, 12, 48], colors),
    ...createStartOverlays([run], colors, {}),
    createSelectedStartOverlay(run, colors),
    ...createRunOverlays(run, colors),
    ...createTrackOverlays(run.geometry, colors),
    ...createLiveTrackBuilder(colors)(run.geometry),
    createPositionOverlay(position, createPositionLayers(colors)),
  ];
}
