import {createSlice} from '@reduxjs/toolkit';
import {listTrackPoints} from '../data/database/trackPointRepository';
import {listFinishedTracks, updateTrack} from '../data/database/trackRepository';
import {removeOldBackup} from '../data/transfer/backupCreation';
import {getScratchDirectory} from '../data/transfer/cacheDirectories';
import {deleteTrackData, purgeStagedTracks} from '../data/transfer/trackDeletion';

const slice = createSlice({
  name: 'tracks',
  initialState: {summaries: [], hasLoadFailed: false},
  reducers: {
    tracksLoaded: (state, {payload: summaries}) => ({summaries, hasLoadFailed: false}),
    loadFailed: state => ({...state, hasLoadFailed: true}),
  },
});
const {tracksLoaded, loadFailed} = slice.actions;

export const tracksReducer = slice.reducer;

/** Returns the finished tracks without their points, newest first. */
export const selectTracks = state => state.tracks.summaries;
export const selectHasTracksLoadFailed = state => state.tracks.hasLoadFailed;

/** Returns null unless `trackId` is a finished track. */
export const selectTrack = (state, trackId) =>
  selectTracks(state).find(track => track.id === trackId) ?? null;

/** Reloads the list. A failure is kept in the state, so it never rejects. */
export function loadTracks() {
  return async (dispatch, getState, {database}) => {
    try {
      dispatch(tracksLoaded(await listFinishedTracks(database)));
    } catch {
      dispatch(loadFailed());
    }
  };
}

/** Removes what the last process left unfinished, and loads the list. */
export function initializeTracks() {
  return async (dispatch, getState, services) => {
    const {files} = services;
    // What cannot be removed now is invisible, and the next launch tries again.
    await Promise.allSettled([
      files.remove(getScratchDirectory(files)).finally(() => purgeStagedTracks(services)),
      removeOldBackup(files),
    ]);
    await dispatch(loadTracks());
  };
}

export function loadTrackPoints(trackId) {
  return (dispatch, getState, {database}) => listTrackPoints(database, trackId);
}

/** `name` is a normalized track name. */
export function renameTrack(trackId, name) {
  return async (dispatch, getState, {database}) => {
    await updateTrack(database, trackId, {name});
    await dispatch(loadTracks());
  };
}

/** Deletes a track in any state, with its points, photos and export files. */
export function deleteTrack(trackId) {
  return async (dispatch, getState, services) => {
    await deleteTrackData(services, trackId);
    await dispatch(loadTracks());
  };
}
