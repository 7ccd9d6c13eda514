import {createSlice} from '@reduxjs/toolkit';
import {readSettings, writeSettings} from '../data/settingsRepository';

const slice = createSlice({
  name: 'settings',
  initialState: {
    noticeAcknowledged: false,
    sort: 'alpha',
    units: 'metric',
    slopeZero: null,
    selectedRunId: null,
  },
  reducers: {
    settingsChanged: (state, {payload: changes}) => ({...state, ...changes}),
  },
});
const {settingsChanged} = slice.actions;

export const settingsReducer = slice.reducer;
export const selectSettings = state => state.settings;

export function loadSettings() {
  return async (dispatch, getState, {settingsStorage}) => {
    dispatch(settingsChanged(await readSettings(settingsStorage)));
  };
}

/** Applies `changes` at once. Resolves with whether they were also stored. */
export function updateSettings(changes) {
  return async (dispatch, getState, {settingsStorage}) => {
    dispatch(settingsChanged(changes));
    try {
      await writeSettings(settingsStorage, selectSettings(getState()));
      return true;
    } catch {
      // The change holds for this process, and the next successful write stores it.
      return false;
    }
  };
}
