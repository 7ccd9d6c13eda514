import {computeDistanceM} from '../geo/distance';

// One collator for the device's locale: on Hermes, `localeCompare` creates one per comparison.
const collator = new Intl.Collator(undefined, {numeric: true});

/** Returns the runs in A–Z order. */
export function sortRunsByName(runs) {
  return [...runs].sort((first, second) => collator.compare(first.name, second.name));
}

function sortAscending(runs, getValue) {
  return runs
    .map((run, index) => ({run, index, value: getValue(run)}))
    .sort((first, second) => first.value - second.value || first.index - second.index)
    .map(entry => entry.run);
}

/**
 * Orders runs that are already A–Z, which stays the order among equal values. Runs without a
 * duration sort last. `position` is needed only for 'distance'.
 *
 * @param {'alpha'|'distance'|'duration'} sort
 */
export function sortRuns(runsByName, sort, position) {
  if (sort === 'distance') {
    return sortAscending(runsByName, run => computeDistanceM(position, run.start));
  }
  if (sort === 'duration') {
    return sortAscending(runsByName, run => run.durationMin ?? Number.MAX_SAFE_INTEGER);
  }
  return runsByName;
}
