export const SHORT_RUN_LIMIT_KM = 2;
export const LONG_RUN_LIMIT_KM = 4;

/** An empty list or `false` lets every run pass. A list passes runs that match any of its values. */
export const EMPTY_FILTERS = {
  difficulties: [],
  ascentTypes: [],
  sleds: [],
  lengths: [],
  isFloodlit: false,
  isFavorite: false,
  isSavedOffline: false,
};

function classifyLength(lengthKm) {
  if (lengthKm < SHORT_RUN_LIMIT_KM) {
    return 'short';
  }
  return lengthKm <= LONG_RUN_LIMIT_KM ? 'medium' : 'long';
}

function checkAnySelected(selectedValues, runValues) {
  return selectedValues.length === 0 || runValues.some(value => selectedValues.includes(value));
}

function checkRunPasses(run, filters, {favoriteRunIds, savedRunIds}) {
  const ascentTypes = run.ascentType === 'both' ? ['foot', 'lift'] : [run.ascentType];
  return (
    checkAnySelected(filters.difficulties, [run.difficulty]) &&
    checkAnySelected(filters.ascentTypes, ascentTypes) &&
    checkAnySelected(filters.sleds, run.sleds) &&
    checkAnySelected(filters.lengths, [classifyLength(run.lengthKm)]) &&
    (!filters.isFloodlit || run.isFloodlit === true) &&
    (!filters.isFavorite || favoriteRunIds.has(run.id)) &&
    (!filters.isSavedOffline || savedRunIds.has(run.id))
  );
}

/** Keeps the runs that are known to pass every filter. */
export function filterRuns(runs, filters, userLists) {
  return runs.filter(run => checkRunPasses(run, filters, userLists));
}

/** Counts the runs that the filters hide only because a fact about them is unknown. */
export function countRunsHiddenAsUnknown(runs, filters, userLists) {
  const assumeMatch = run => ({
    ...run,
    isFloodlit: run.isFloodlit ?? true,
    sleds: run.sleds.length > 0 ? run.sleds : filters.sleds,
  });
  const possibleCount = filterRuns(runs.map(assumeMatch), filters, userLists).length;
  return possibleCount - filterRuns(runs, filters, userLists).length;
}

/** Counts the filters that restrict the list. */
export function countActiveFilters(filters) {
  return Object.values(filters).filter(value => value === true || value.length > 0).length;
}
