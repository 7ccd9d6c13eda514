import {createFix, createRun} from '../../../dev/testing/factories';
import {LIGHT_MAP_COLORS as colors} from '../../theme/mapColors';
import {createPositionOverlay} from './positionOverlay';
import {createRunOverlays} from './routeOverlays';
import {createLiveTrackBuilder, createTrackOverlays} from './trackOverlays';

/** Returns points whose longitude is their index. */
function createPoints(count, getSegmentIndex = () => 0) {
  return Array.from({length: count}, (_, lon) => ({
    lat: 47,
    lon,
    segmentIndex: getSegmentIndex(lon),
  }));
}

function listLines({data}) {
  return data.features.map(({geometry}) => geometry.coordinates.map(([lon]) => lon));
}

function listMarkerKinds(run) {
  const [, markers] = createRunOverlays(run, colors);
  return markers.data.features.map(feature => feature.properties.kind);
}

describe('run', () => {
  it('marks a trailhead at the lower end once', () => {
    expect(listMarkerKinds(createRun())).toEqual(['trailhead', 'top']);
  });

  it('marks the finish when the trailhead is elsewhere', () => {
    const run = {...createRun(), start: {lat: 47.27, lon: 11.4}};
    expect(listMarkerKinds(run)).toEqual(['trailhead', 'top', 'finish']);
  });
});

describe('track', () => {
  it('draws no line across a pause', () => {
    const [line] = createTrackOverlays(
      createPoints(4, index => Math.floor(index / 2)),
      colors,
    );
    expect(listLines(line)).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });

  it('colors each section', () => {
    const sections = [
      {startIndex: 0, endIndex: 1, color: 'blue'},
      {startIndex: 1, endIndex: 2, color: 'orange'},
    ];
    const [line] = createTrackOverlays(createPoints(3), colors, sections);
    expect(line.data.features.map(feature => feature.properties.color)).toEqual(['blue', 'orange']);
  });

  it('draws a single point as one marker', () => {
    const overlays = createTrackOverlays(createPoints(1), colors);
    expect(overlays.map(overlay => overlay.data.features.length)).toEqual([0, 1]);
  });
});

describe('live track', () => {
  it('joins its parts without a gap', () => {
    const lines = createLiveTrackBuilder(colors)(createPoints(1100)).flatMap(listLines);
    expect(lines.map(line => [line[0], line.at(-1)])).toEqual([
      [0, 1024],
      [1024, 1088],
      [1088, 1099],
    ]);
  });

  it('rebuilds only its tail for a new point', () => {
    const buildOverlays = createLiveTrackBuilder(colors);
    const before = buildOverlays(createPoints(1100));
    const after = buildOverlays(createPoints(1101));
    expect(after.map((overlay, index) => overlay === before[index])).toEqual([true, true, false]);
  });

  it('forgets the previous recording', () => {
    const buildOverlays = createLiveTrackBuilder(colors);
    buildOverlays(createPoints(1100));
    expect(buildOverlays(createPoints(2)).flatMap(listLines)).toEqual([[0, 1]]);
  });
});

describe('position', () => {
  it('has no cone on a stale fix', () => {
    const {data} = createPositionOverlay({fix: createFix(), headingDeg: 90, isStale: true}, []);
    expect(data.properties).not.toHaveProperty('headingDeg');
  });

  it('scales the accuracy circle to metres', () => {
    // At 60° north and zoom level 22, a point covers 9.33 mm.
    const fix = createFix({lat: 60, accuracyM: 10});
    const {data} = createPositionOverlay({fix, headingDeg: null, isStale: false}, []);
    expect(data.properties.accuracyRadius).toBeCloseTo(10 / 0.00933, -1);
  });
});
