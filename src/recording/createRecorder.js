import {v4 as createUuid} from 'uuid';
import {listTrackPoints} from '../data/database/trackPointRepository';
import {
  buildInsertTrackStatement,
  findOpenTrack,
  findTrack,
  updateTrack,
} from '../data/database/trackRepository';
import {summarizeTrack} from '../domain/tracks/summarizeTrack';
import {systemClock} from './clock';
import {createCapture} from './createCapture';
import {createOpenTrack} from './createOpenTrack';
import {createTaskQueue} from './createTaskQueue';

/**
 * @typedef {object} RecorderSnapshot
 * @property {object|null} track The open track's id, name, runId, state and statistics.
 * @property {'background'|'foreground'|null} mode Where it records; null unless it is recording.
 * @property {number|null} lastPointAtMs When the current segment last grew, by the wall clock.
 * @property {boolean} isStorageFailing Points are waiting in memory for a write to succeed.
 */

/** A recording with fewer points is not worth keeping. */
export const MIN_RECORDED_POINT_COUNT = 2;

const NO_POINTS = [];

/**
 * Creates the process's recorder. Its commands and writes run through one queue, and a command that
 * does not apply to the current state does nothing.
 */
export function createRecorder(services, clock = systemClock) {
  const {appState, database} = services;
  const enqueueTask = createTaskQueue();
  const listeners = new Set();
  let track = null;
  let capture = null;
  let isStorageFailing = false;

  const getTrackState = () => (capture ? 'recording' : 'paused');

  /** @returns {RecorderSnapshot} */
  function getSnapshot() {
    return {
      track: track && {...track.getSummary(), state: getTrackState()},
      mode: null,
      lastPointAtMs: null,
      ...capture?.getStatus(),
      isStorageFailing,
    };
  }

  function notifyListeners() {
    const snapshot = getSnapshot();
    listeners.forEach(listener => listener(snapshot));
  }

  /** Never rejects: a failed write is reported in the snapshot and repeated later. */
  async function commitTrack() {
    try {
      await track.commit({state: getTrackState()});
      isStorageFailing = false;
    } catch {
      isStorageFailing = true;
    }
    notifyListeners();
  }

  function handlePoint(point) {
    track.addPoint(point);
    enqueueTask(() => track?.hasPendingPoints() && commitTrack());
  }

  async function startCapture() {
    capture = createCapture(services, {
      clock,
      getNextSegmentIndex: track.getNextSegmentIndex,
      onPoint: handlePoint,
      onStatusChange: notifyListeners,
      onPermissionLost: () => enqueueTask(pause),
      onForeground: () => enqueueTask(() => capture?.updateMode()),
    });
    await capture.start();
  }

  async function stopCapture() {
    await capture?.stop();
    capture = null;
  }

  function closeTrack() {
    track = null;
    isStorageFailing = false;
    notifyListeners();
  }

  async function openAsPaused(findStoredTrack) {
    const storedTrack = track ? null : await findStoredTrack();
    if (storedTrack) {
      const points = await listTrackPoints(database, storedTrack.id);
      track = createOpenTrack(database, storedTrack, points);
      await commitTrack();
    }
  }

  /** Reopens, as paused, the track that an earlier process left open. */
  function recover() {
    return openAsPaused(() => findOpenTrack(database));
  }

  async function start({name, runId = null}) {
    if (track) {
      return;
    }
    const newTrack = {id: createUuid(), name, runId, createdAtMs: clock.getTimeMs()};
    await database.executeBatch([
      buildInsertTrackStatement({...newTrack, source: 'recorded', state: 'recording'}),
    ]);
    track = createOpenTrack(database, newTrack, []);
    await startCapture();
  }

  async function pause() {
    if (capture) {
      await stopCapture();
      await commitTrack();
    }
  }

  async function resume() {
    if (track && !capture) {
      await startCapture();
      await commitTrack();
    }
  }

  /** Stores the track as finished. If that fails, it rejects and the track stays paused. */
  async function finish({name}) {
    if (track) {
      await pause();
      await track.commit({...summarizeTrack(track.points), name, state: 'finished'});
      closeTrack();
    }
  }

  /** Takes back a `finish`: the track is open again, and paused. */
  function reopen(trackId) {
    return openAsPaused(() => findTrack(database, trackId));
  }

  /** Closes the track and stages it for deletion. */
  async function discard() {
    if (track) {
      await pause();
      await updateTrack(database, track.id, {state: 'staged'});
      closeTrack();
    }
  }

  // A paused track gets no next point, and the user leaves the app to free up storage.
  appState.subscribe(() => enqueueTask(() => isStorageFailing && commitTrack()));

  const queueCommand = command => argument => enqueueTask(() => command(argument));

  return {
    recover: queueCommand(recover),
    start: queueCommand(start),
    pause: queueCommand(pause),
    resume: queueCommand(resume),
    finish: queueCommand(finish),
    reopen: queueCommand(reopen),
    discard: queueCommand(discard),
    getSnapshot,
    /** Returns the open track's points. The array keeps its identity while it grows. */
    getPoints: () => track?.points ?? NO_POINTS,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
