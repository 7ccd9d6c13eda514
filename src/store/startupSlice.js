import {createSlice} from '@reduxjs/toolkit';
import {migrateDatabase} from '../data/database/migrations';
import {loadCachedCatalog, refreshCatalogIfStale} from './catalogSlice';
import {loadFavorites} from './favoritesSlice';
import {initializeOffline} from './offlineSlice';
import {checkPermissions} from './permissionsSlice';
import {initializeRecording} from './recordingSlice';
import {loadSettings} from './settingsSlice';
import {initializeTracks} from './tracksSlice';

const slice = createSlice({
  name: 'startup',
  initialState: {status: 'loading'},
  reducers: {
    statusChanged: (state, {payload: status}) => ({status}),
  },
});
const {statusChanged} = slice.actions;

export const startupReducer = slice.reducer;

/** Returns 'loading', 'ready' or 'failed'. */
export const selectStartupStatus = state => state.startup.status;

/** Runs a step whose failure leaves a usable default, and so must not block access to the tracks. */
function runOptionalStep(createThunk) {
  return dispatch =>
    dispatch(createThunk()).catch(error => console.warn(`${createThunk.name} failed`, error));
}

/** Loads everything that the first screen needs from the device, then refreshes the catalog. */
export function startApp() {
  return async (dispatch, getState, {database}) => {
    dispatch(statusChanged('loading'));
    try {
      await migrateDatabase(database);
      await Promise.all([
        dispatch(runOptionalStep(loadSettings)),
        dispatch(runOptionalStep(loadCachedCatalog)),
        dispatch(runOptionalStep(checkPermissions)),
        dispatch(loadFavorites()),
        dispatch(initializeRecording()),
      ]);
      await Promise.all([
        dispatch(initializeTracks()),
        dispatch(runOptionalStep(initializeOffline)),
      ]);
    } catch (error) {
      console.error('Start-up failed', error);
      dispatch(statusChanged('failed'));
      return;
    }
    dispatch(statusChanged('ready'));
    await dispatch(refreshCatalogIfStale());
  };
}
