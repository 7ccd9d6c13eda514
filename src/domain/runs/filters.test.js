import {createRun} from '../../../dev/testing/factories';
import {countActiveFilters, countRunsHiddenAsUnknown, EMPTY_FILTERS, filterRuns} from './filters';

const runs = [
  createRun({id: 'a', lengthKm: 1.9, sleds: ['bob'], isFloodlit: true}),
  createRun({id: 'b', lengthKm: 2, difficulty: 'medium', ascentType: 'both', isFloodlit: false}),
  createRun({id: 'c', lengthKm: 4.1, difficulty: 'hard', ascentType: 'lift', sleds: []}),
];
const userLists = {favoriteRunIds: new Set(['b']), savedRunIds: new Set(['c'])};
const createFilters = overrides => ({...EMPTY_FILTERS, ...overrides});

describe('filterRuns', () => {
  it.each([
    [{}, ['a', 'b', 'c']],
    [{difficulties: ['easy', 'hard']}, ['a', 'c']],
    [{ascentTypes: ['lift']}, ['b', 'c']],
    [{ascentTypes: ['foot']}, ['a', 'b']],
    [{sleds: ['bob']}, ['a']],
    [{lengths: ['short']}, ['a']],
    [{lengths: ['medium']}, ['b']],
    [{lengths: ['long']}, ['c']],
    [{isFloodlit: true}, ['a']],
    [{isFavorite: true}, ['b']],
    [{isSavedOffline: true}, ['c']],
    [{ascentTypes: ['lift'], difficulties: ['medium']}, ['b']],
  ])('passes, for %j, the runs %j', (overrides, expectedIds) => {
    const passedRuns = filterRuns(runs, createFilters(overrides), userLists);

    expect(passedRuns.map(run => run.id)).toEqual(expectedIds);
  });
});

describe('countRunsHiddenAsUnknown', () => {
  it('counts unknown floodlights, but not missing ones', () => {
    expect(countRunsHiddenAsUnknown(runs, createFilters({isFloodlit: true}), userLists)).toBe(1);
  });

  it('counts unknown sleds', () => {
    expect(countRunsHiddenAsUnknown(runs, createFilters({sleds: ['bob']}), userLists)).toBe(1);
  });

  it('leaves out a run that a known fact excludes', () => {
    const filters = createFilters({isFloodlit: true, difficulties: ['easy']});

    expect(countRunsHiddenAsUnknown(runs, filters, userLists)).toBe(0);
  });
});

it('counts a filter with several values once', () => {
  expect(countActiveFilters(createFilters({sleds: ['sled', 'bob'], isFavorite: true}))).toBe(2);
});
