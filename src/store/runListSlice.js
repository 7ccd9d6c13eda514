import {createSelector, createSlice} from '@reduxjs/toolkit';
import {EMPTY_FILTERS, filterRuns} from '../domain/runs/filters';
import {addSearchText} from '../domain/runs/search';
import {sortRunsByName} from '../domain/runs/sorting';
import {selectRunSummaries} from './catalogSlice';
import {selectFavoriteRunIds} from './favoritesSlice';
import {selectSavedRunIds} from './offlineSlice';

const slice = createSlice({
  name: 'runList',
  initialState: {filters: EMPTY_FILTERS},
  reducers: {
    changeFilters(state, {payload: changes}) {
      Object.assign(state.filters, changes);
    },
    clearFilters(state) {
      state.filters = EMPTY_FILTERS;
    },
  },
});

export const runListReducer = slice.reducer;
export const {changeFilters, clearFilters} = slice.actions;
export const selectFilters = state => state.runList.filters;

/** All runs in A–Z order with their search text, computed once per catalog. */
export const selectIndexedRuns = createSelector([selectRunSummaries], runs =>
  sortRunsByName(runs).map(addSearchText),
);

export const selectUserLists = createSelector(
  [selectFavoriteRunIds, selectSavedRunIds],
  (favoriteRunIds, savedRunIds) => ({
    favoriteRunIds: new Set(favoriteRunIds),
    savedRunIds: new Set(savedRunIds),
  }),
);

/** The runs that pass the filters, in A–Z order. */
export const selectFilteredRuns = createSelector(
  [selectIndexedRuns, selectFilters, selectUserLists],
  filterRuns,
);
