import {createFix} from '../../../dev/testing/factories';
import {createPeak} from '../../../dev/testing/peakFactories';
import {
  computeElevationDeg,
  computeSightings,
  filterSightingsAhead,
  updateObserver,
} from './peakSightings';

const OBSERVER = createFix();

function listNames(sightings) {
  return sightings.map(sighting => sighting.peak.name);
}

describe('computeElevationDeg', () => {
  it('gives 11.3° for a peak 1,000 m higher and 5 km away', () => {
    expect(computeElevationDeg(1000, 5000)).toBeCloseTo(11.3, 1);
  });

  it('lowers a peak 30 km away by 61 m of curvature', () => {
    expect(computeElevationDeg(61.4, 30_000)).toBeCloseTo(0, 3);
  });
});

describe('computeSightings', () => {
  it('leaves out peaks beyond 30 km', () => {
    const peaks = [
      createPeak({name: 'Near', bearingDeg: 0, distanceM: 29_900}),
      createPeak({name: 'Far', bearingDeg: 0, distanceM: 30_100}),
    ];

    expect(listNames(computeSightings(peaks, OBSERVER))).toEqual(['Near']);
  });

  it('leaves out the peak that the observer stands on', () => {
    const peaks = [createPeak({name: 'Here', bearingDeg: 0, distanceM: 10})];

    expect(computeSightings(peaks, OBSERVER)).toEqual([]);
  });

  it('orders by height in the view, not by altitude', () => {
    const peaks = [
      createPeak({name: 'High and far', bearingDeg: 0, distanceM: 25_000, altM: 3500}),
      createPeak({name: 'Low and near', bearingDeg: 0, distanceM: 4000, altM: 2000}),
    ];

    expect(listNames(computeSightings(peaks, OBSERVER))).toEqual(['Low and near', 'High and far']);
  });
});

it('finds the peaks within ±30° across north', () => {
  const peaks = [319, 321, 10, 19, 21].map(bearingDeg =>
    createPeak({name: `${bearingDeg}°`, bearingDeg}),
  );

  const sightings = filterSightingsAhead(computeSightings(peaks, OBSERVER), 350);

  expect(listNames(sightings).sort()).toEqual(['10°', '19°', '321°']);
});

describe('updateObserver', () => {
  it('ignores GPS noise', () => {
    const fix = createFix({lat: OBSERVER.lat + 0.0001, altM: OBSERVER.altM + 10});

    expect(updateObserver(OBSERVER, fix)).toBe(OBSERVER);
  });

  it.each([
    ['position', {lat: OBSERVER.lat + 0.0009, accuracyM: 150}],
    ['altitude', {altM: OBSERVER.altM + 30, altAccuracyM: 40}],
  ])("ignores a change of %s within the fix's own accuracy", (quantity, overrides) => {
    expect(updateObserver(OBSERVER, createFix(overrides))).toBe(OBSERVER);
  });

  it('follows a move of 100 m', () => {
    const fix = createFix({lat: OBSERVER.lat + 0.0009});

    expect(updateObserver(OBSERVER, fix)).toBe(fix);
  });

  it('takes the first fix that has an altitude', () => {
    expect(updateObserver(createFix({altM: null}), OBSERVER)).toBe(OBSERVER);
  });
});
