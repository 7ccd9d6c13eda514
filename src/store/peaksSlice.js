import {createSlice} from '@reduxjs/toolkit';
import bundledPeaks from '../assets/peaks.json';
import {fetchResource} from '../data/api/fetchResource';
import {zPeakList} from '../data/api/generated/schemas';
import {readCatalogMeta} from '../data/database/catalogRepository';
import {readPeakMeta, readPeaksInBounds, replacePeaks} from '../data/database/peakRepository';
import {computeBounds} from '../domain/geo/bounds';
import {mergePeaks} from '../domain/instruments/mergePeaks';
import {MAX_PEAK_DISTANCE_M} from '../domain/instruments/peakSightings';

// The peaks stay in SQLite. The store holds only a counter that tells readers to load them again.
const slice = createSlice({
  name: 'peaks',
  initialState: {revision: 0},
  reducers: {
    peaksReplaced(state) {
      state.revision += 1;
    },
  },
});
const {peaksReplaced} = slice.actions;

export const peaksReducer = slice.reducer;
export const selectPeaksRevision = state => state.peaks.revision;

/** Caches the peaks of the cached catalog's region. */
export function refreshPeaks() {
  return async (dispatch, getState, services) => {
    const {database} = services;
    try {
      const catalogMeta = await readCatalogMeta(database);
      if (catalogMeta === null) {
        return;
      }
      const etag = (await readPeakMeta(database))?.etag;
      const response = await fetchResource(services, {path: '/peaks', schema: zPeakList, etag});
      if (response !== null) {
        const meta = {etag: response.etag, bounds: catalogMeta.region.bounds};
        await replacePeaks(database, meta, response.data.peaks);
        dispatch(peaksReplaced());
      }
    } catch {
      // The cached or bundled peaks stay usable, and the next catalog refresh tries again.
    }
  };
}

/** Repeats a download that failed after the catalog's succeeded. */
export function refreshPeaksIfMissing() {
  return async (dispatch, getState, {database, network}) => {
    // An unreadable cache counts as a missing one.
    const meta = await readPeakMeta(database).catch(() => null);
    if (meta === null && (await network.checkIsConnected())) {
      await dispatch(refreshPeaks());
    }
  };
}

/** Resolves with a list that holds at least every known peak in range of `position`. */
export function loadPeaksAround(position) {
  return async (dispatch, getState, {database}) => {
    try {
      const [meta, peaks] = await Promise.all([
        readPeakMeta(database),
        readPeaksInBounds(database, computeBounds([position], MAX_PEAK_DISTANCE_M)),
      ]);
      return meta === null ? bundledPeaks : mergePeaks(bundledPeaks, peaks, meta.bounds);
    } catch {
      // An unreadable cache leaves the major summits.
      return bundledPeaks;
    }
  };
}
