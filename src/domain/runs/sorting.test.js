import {createRun} from '../../../dev/testing/factories';
import {sortRuns, sortRunsByName} from './sorting';

const getNames = runs => runs.map(run => run.name);
const createNamedRuns = names => names.map(name => createRun({name}));

describe('sortRunsByName', () => {
  it('sorts an umlaut with its base letter', () => {
    const runs = createNamedRuns(['Zirbe', 'Ötz', 'Axams', 'Pill']);

    expect(getNames(sortRunsByName(runs))).toEqual(['Axams', 'Ötz', 'Pill', 'Zirbe']);
  });

  it('sorts numbers in names by value', () => {
    const runs = createNamedRuns(['Alm 10', 'Alm 2']);

    expect(getNames(sortRunsByName(runs))).toEqual(['Alm 2', 'Alm 10']);
  });
});

describe('sortRuns', () => {
  it('sorts runs without a duration last, in A–Z order', () => {
    const runs = [
      createRun({name: 'A', durationMin: null}),
      createRun({name: 'B', durationMin: 90}),
      createRun({name: 'C', durationMin: null}),
      createRun({name: 'D', durationMin: 30}),
    ];

    expect(getNames(sortRuns(runs, 'duration'))).toEqual(['D', 'B', 'A', 'C']);
  });

  it('sorts by distance on the globe, not by degrees', () => {
    // At 47° N, 0.1° of latitude is 11.1 km and 0.12° of longitude is 9.1 km.
    const runs = [
      createRun({name: 'North', start: {lat: 47.1, lon: 11}}),
      createRun({name: 'West', start: {lat: 47, lon: 10.88}}),
    ];

    expect(getNames(sortRuns(runs, 'distance', {lat: 47, lon: 11}))).toEqual(['West', 'North']);
  });
});
