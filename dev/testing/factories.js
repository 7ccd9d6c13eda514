import {DEFAULT_POSITION} from '../device/deviceState';

export {createRouteFixes} from '../device/createRouteFixes';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const POINT_COUNT = 21;
const HORIZON_ANGLE_COUNT = 72;

let runCount = 0;

/** Returns a straight line that descends southward from its top to `start`. */
function createGeometry({start, lengthKm, maxAltM, minAltM}) {
  return Array.from({length: POINT_COUNT}, (_, index) => {
    const remainingFraction = 1 - index / (POINT_COUNT - 1);
    return {
      lat: start.lat + (remainingFraction * lengthKm * 1000) / METERS_PER_DEGREE_OF_LATITUDE,
      lon: start.lon,
      alt: minAltM + remainingFraction * (maxAltM - minAltM),
    };
  });
}

/**
 * Returns a run as the API sends it: by default 2 km from 1,200 m down to 1,000 m, under a flat
 * horizon. The geometry follows `start`, `lengthKm`, `maxAltM` and `minAltM` unless it is given.
 */
export function createRun(overrides = {}) {
  runCount += 1;
  const id = overrides.id ?? `run-${runCount}`;
  const run = {
    id,
    name: `Run ${runCount}`,
    place: 'Oberdorf',
    region: 'Hochtal',
    lengthKm: 2,
    durationMin: 60,
    ascentM: 200,
    descentM: 200,
    maxAltM: 1200,
    minAltM: 1000,
    ascentType: 'foot',
    sleds: ['sled'],
    difficulty: 'easy',
    description: '',
    descriptionTranslations: {},
    start: {lat: 47.28, lon: 11.4},
    imageKeys: [`${id}-valley.jpg`, `${id}-side.jpg`],
    imageUrls: [`/images/${id}-valley.jpg`, `/images/${id}-side.jpg`],
    imageCredits: [null, null],
    thumbnailUrl: `/images/${id}-thumbnail.jpg`,
    isFloodlit: null,
    hasSeparateAscentPath: null,
    isDifficultyDerived: false,
    isDurationEstimated: false,
    averageGradientPercent: 10,
    maxGradientPercent: 10,
    updatedAt: '2026-12-01T08:00:00Z',
    ...overrides,
  };
  return {
    geometry: createGeometry(run),
    horizons: [{...run.start, anglesDeg: Array(HORIZON_ANGLE_COUNT).fill(0)}],
    ...run,
  };
}

/**
 * Four runs, unsorted. From the default position the nearest is Zirbenweg, then Mühlbachweg, Älplbahn
 * and Gamsleiten. Mühlbachweg has no duration.
 */
function createDefaultRuns() {
  return [
    createRun({id: 'zirbenweg', name: 'Zirbenweg', place: 'Füssen', durationMin: 90}),
    createRun({
      id: 'aelplbahn',
      name: 'Älplbahn',
      place: 'Hinterriß',
      durationMin: 120,
      difficulty: 'medium',
      ascentType: 'both',
      sleds: ['sled', 'bob'],
      start: {lat: 47.35, lon: 11.45},
    }),
    createRun({
      id: 'muehlbachweg',
      name: 'Mühlbachweg',
      place: 'Füssen',
      durationMin: null,
      start: {lat: 47.23, lon: 11.38},
    }),
    createRun({
      id: 'gamsleiten',
      name: 'Gamsleiten',
      place: 'St. Sigmund',
      durationMin: 45,
      difficulty: 'hard',
      ascentType: 'lift',
      isFloodlit: true,
      start: {lat: 47.2, lon: 11.1},
    }),
  ];
}

/** Returns the body of `GET /catalog`. `region` overrides single fields. */
export function createCatalog({version = 'catalog-1', region, runs = createDefaultRuns()} = {}) {
  return {
    version,
    region: {
      id: 'fixture',
      name: 'Hochtal',
      bounds: [11, 47, 11.8, 47.5],
      attribution: ['Fixture data'],
      tilesetVersion: 'tileset-1',
      isSample: false,
      ...region,
    },
    runs,
  };
}

/** Returns a `LocationFix` at the simulated device's default position, stamped now. */
export function createFix(overrides = {}) {
  return {...DEFAULT_POSITION, timestampMs: Date.now(), ...overrides};
}
