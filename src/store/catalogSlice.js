import {createSlice} from '@reduxjs/toolkit';
import {fetchResource} from '../data/api/fetchResource';
import {zCatalog} from '../data/api/generated/schemas';
import {
  readCatalogMeta,
  readRun,
  readRunSummaries,
  replaceCatalog,
  updateCatalogFetchedAt,
} from '../data/database/catalogRepository';
import {refreshPeaks} from './peaksSlice';

const MAX_CATALOG_AGE_MS = 24 * 60 * 60 * 1000;

const slice = createSlice({
  name: 'catalog',
  initialState: {meta: null, runs: [], isRefreshing: false},
  reducers: {
    catalogLoaded(state, {payload: {meta, runs}}) {
      state.meta = meta;
      state.runs = runs;
    },
    catalogConfirmed(state, {payload: fetchedAt}) {
      state.meta.fetchedAt = fetchedAt;
    },
    refreshingChanged(state, {payload: isRefreshing}) {
      state.isRefreshing = isRefreshing;
    },
  },
});
const {catalogLoaded, catalogConfirmed, refreshingChanged} = slice.actions;

export const catalogReducer = slice.reducer;
export const selectCatalogMeta = state => state.catalog.meta;
export const selectRegion = state => state.catalog.meta?.region ?? null;
export const selectRunSummaries = state => state.catalog.runs;
export const selectIsCatalogRefreshing = state => state.catalog.isRefreshing;

export function loadCachedCatalog() {
  return async (dispatch, getState, {database}) => {
    const [meta, runs] = await Promise.all([readCatalogMeta(database), readRunSummaries(database)]);
    dispatch(catalogLoaded({meta, runs}));
  };
}

/** Resolves with the whole run, or null if the catalog does not hold it. */
export function loadRun(runId) {
  return (dispatch, getState, {database}) => readRun(database, runId);
}

function downloadCatalog() {
  return async (dispatch, getState, services) => {
    const etag = selectCatalogMeta(getState())?.etag;
    const response = await fetchResource(services, {path: '/catalog', schema: zCatalog, etag});
    const fetchedAt = new Date().toISOString();
    if (response === null) {
      await updateCatalogFetchedAt(services.database, fetchedAt);
      dispatch(catalogConfirmed(fetchedAt));
      return;
    }
    const {version, region, runs} = response.data;
    await replaceCatalog(
      services.database,
      {version, region, fetchedAt, etag: response.etag},
      runs,
    );
    await dispatch(loadCachedCatalog());
  };
}

/** Resolves with whether the cache is now current. Any failure keeps the cache as it is. */
export function refreshCatalog() {
  return async (dispatch, getState, {network}) => {
    if (selectIsCatalogRefreshing(getState())) {
      return false;
    }
    dispatch(refreshingChanged(true));
    try {
      if (!(await network.checkIsConnected())) {
        return false;
      }
      await dispatch(downloadCatalog());
      dispatch(refreshPeaks());
      return true;
    } catch {
      // The cached catalog stays usable, and an empty one shows its own Retry button.
      return false;
    } finally {
      dispatch(refreshingChanged(false));
    }
  };
}

export function refreshCatalogIfStale() {
  return async (dispatch, getState) => {
    const meta = selectCatalogMeta(getState());
    const ageMs = meta ? Date.now() - Date.parse(meta.fetchedAt) : Infinity;
    // A negative age means that the clock was changed, so the true age is unknown.
    if (ageMs > MAX_CATALOG_AGE_MS || ageMs < 0 || selectRunSummaries(getState()).length === 0) {
      await dispatch(refreshCatalog());
    }
  };
}
