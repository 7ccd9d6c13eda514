import {buildTrackListItems} from './trackList';

function createTrack(date, overrides) {
  const timeMs = Date.parse(`${date}T12:00:00Z`);
  return {
    id: date,
    source: 'recorded',
    startedAtMs: timeMs,
    createdAtMs: timeMs,
    rideCount: 2,
    rideDistanceM: 3000,
    rideDropM: 400,
    ...overrides,
  };
}

const listKeys = tracks => buildTrackListItems(tracks).map(item => item.key);

it('totals a winter across the turn of the year', () => {
  const [totals] = buildTrackListItems([createTrack('2027-01-09'), createTrack('2026-12-27')]);

  expect(totals).toMatchObject({
    year: 2026,
    trackCount: 2,
    rideCount: 4,
    rideDistanceM: 6000,
    rideDropM: 800,
  });
});

it('puts a heading before each month and totals before each winter', () => {
  const tracks = ['2027-01-09', '2027-01-02', '2026-02-01'].map(date => createTrack(date));

  expect(listKeys(tracks)).toEqual([
    ...['winter-2026', 'month-2027-0', '2027-01-09', '2027-01-02'],
    ...['winter-2025', 'month-2026-1', '2026-02-01'],
  ]);
});

it('lists a route without times by its import, below the latest totals', () => {
  const tracks = [createTrack('2027-02-01', {startedAtMs: null}), createTrack('2027-01-09')];

  expect(listKeys(tracks).slice(0, 3)).toEqual(['winter-2026', 'month-2027-1', '2027-02-01']);
});

it('counts an imported summer tour toward no winter', () => {
  const tracks = [createTrack('2026-08-01', {source: 'imported'})];

  expect(listKeys(tracks)).toEqual(['month-2026-7', '2026-08-01']);
});
