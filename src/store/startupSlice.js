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

/** Loads everything that the first screen needs from the device, then refreshes the catalog. */
export function startApp() {
  return async (dispatch, getState, {database}) => {
    dispatch(statusChanged('loading'));
    try {
      await migrateDatabase(database);
      await Promise.all([
        dispatch(loadSettings()),
        dispatch(loadCachedCatalog()),
        dispatch(loadFavorites()),
        dispatch(checkPermissions()),
        dispatch(initializeRecording()),
      ]);
      await Promise.all([dispatch(initializeTracks()), dispatch(initializeOffline())]);
    } catch (error) {
      console.error('Start-up failed', error);
      dispatch(statusChanged('failed'));
      return;
    }
    dispatch(statusChanged('ready'));
    await dispatch(refreshCatalogIfStale());
  };
}
