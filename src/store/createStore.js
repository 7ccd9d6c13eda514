import {configureStore} from '@reduxjs/toolkit';
import {catalogReducer} from './catalogSlice';
import {favoritesReducer} from './favoritesSlice';
import {offlineReducer} from './offlineSlice';
import {peaksReducer} from './peaksSlice';
import {permissionsReducer} from './permissionsSlice';
import {photosReducer} from './photosSlice';
import {recordingReducer} from './recordingSlice';
import {runListReducer} from './runListSlice';
import {settingsReducer} from './settingsSlice';
import {startupReducer} from './startupSlice';
import {tracksReducer} from './tracksSlice';

/** Creates the store. Thunks receive `services` as their third argument. */
export function createStore(services) {
  return configureStore({
    reducer: {
      catalog: catalogReducer,
      favorites: favoritesReducer,
      offline: offlineReducer,
      peaks: peaksReducer,
      permissions: permissionsReducer,
      photos: photosReducer,
      recording: recordingReducer,
      runList: runListReducer,
      settings: settingsReducer,
      startup: startupReducer,
      tracks: tracksReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks walk the whole state on every location fix.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
