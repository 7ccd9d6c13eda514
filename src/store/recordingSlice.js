import {createSlice} from '@reduxjs/toolkit';
import {purgeStagedPhotos} from '../data/photoStorage';
import {findRunOfTrack, getDayPart} from '../domain/tracks/nameSuggestion';
import {normalizeTrackName} from '../domain/tracks/trackName';
import {MIN_RECORDED_POINT_COUNT} from '../recording/createRecorder';
import {selectRunSummaries} from './catalogSlice';
import {checkPermissions} from './permissionsSlice';
import {deleteTrack, loadTracks} from './tracksSlice';

const initialState = {
  // The fields of the recorder's snapshot
  track: null,
  mode: null,
  lastPointAtMs: null,
  isStorageFailing: false,

  /** 'pending' until the session's first background start, then 'visible', then 'done'. */
  batteryNotice: 'pending',
  hasExplainedBackground: false,
  /** Holds for the open track only. */
  isForegroundNoticeDismissed: false,
  /** The open track comes from an earlier process and has not been resumed yet. */
  isRecovered: false,
};

const slice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recorderChanged(state, {payload: snapshot}) {
      Object.assign(state, snapshot);
      state.isForegroundNoticeDismissed &&= snapshot.track !== null;
      state.isRecovered &&= snapshot.track?.state === 'paused';
      if (snapshot.mode === 'background' && state.batteryNotice === 'pending') {
        state.batteryNotice = 'visible';
      } else if (snapshot.track === null && state.batteryNotice === 'visible') {
        state.batteryNotice = 'done';
      }
    },
    recoveryCompleted(state) {
      state.isRecovered = state.track !== null;
    },
    batteryNoticeDismissed(state) {
      state.batteryNotice = 'done';
    },
    foregroundNoticeDismissed(state) {
      state.isForegroundNoticeDismissed = true;
    },
    backgroundExplained(state) {
      state.hasExplainedBackground = true;
    },
  },
});
const {recorderChanged, recoveryCompleted} = slice.actions;

export const recordingReducer = slice.reducer;
export const {backgroundExplained, batteryNoticeDismissed, foregroundNoticeDismissed} =
  slice.actions;

export const selectRecording = state => state.recording;

/** Returns the track that is recording or paused, with its live statistics, or null. */
export const selectOpenTrack = state => state.recording.track;

export function initializeRecording() {
  return async (dispatch, getState, services) => {
    services.recorder.subscribe(snapshot => {
      dispatch(recorderChanged(snapshot));
      // The recorder also pauses by itself, when the location permission is revoked.
      if (snapshot.track?.state === 'paused') {
        dispatch(checkPermissions());
      }
    });
    await services.recorder.recover();
    dispatch(recoveryCompleted());
    // Staged photos are invisible, so a failed clean-up can wait for the next launch.
    await purgeStagedPhotos(services).catch(() => {});
  };
}

function suggestName(state, {recorder, translate}, {runId, createdAtMs}) {
  const run = findRunOfTrack(selectRunSummaries(state), runId, recorder.getPoints());
  const dayPart = getDayPart(createdAtMs);
  return normalizeTrackName(
    run
      ? translate(`recording.suggestedName.withRun.${dayPart}`, {run: run.name})
      : translate(`recording.suggestedName.plain.${dayPart}`),
  );
}

/** Starts a track, linked to `runId` if given, unless one is open. */
export function startRecording({runId = null} = {}) {
  return (dispatch, getState, services) => {
    const name = suggestName(getState(), services, {runId, createdAtMs: Date.now()});
    return services.recorder.start({name, runId});
  };
}

export function pauseRecording() {
  return (dispatch, getState, {recorder}) => recorder.pause();
}

export function resumeRecording() {
  return (dispatch, getState, {recorder}) => recorder.resume();
}

/**
 * Finishes the open track under a suggested name and resolves with that name. A track that is too short to
 * keep is only paused, and the result is null.
 */
export function stopRecording() {
  return async (dispatch, getState, services) => {
    await services.recorder.pause();
    const track = selectOpenTrack(getState());
    if (track === null || track.pointCount < MIN_RECORDED_POINT_COUNT) {
      return null;
    }
    const name = suggestName(getState(), services, track);
    await services.recorder.finish({name});
    await dispatch(loadTracks());
    return name;
  };
}

/** Takes back `stopRecording`. The track is then paused. */
export function reopenRecording(trackId) {
  return async (dispatch, getState, {recorder}) => {
    await recorder.reopen(trackId);
    await dispatch(loadTracks());
  };
}

export function discardRecording() {
  return async (dispatch, getState, {recorder}) => {
    const {id} = selectOpenTrack(getState());
    await recorder.discard();
    await dispatch(deleteTrack(id));
  };
}
