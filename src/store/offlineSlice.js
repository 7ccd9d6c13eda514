import {createSelector, createSlice} from '@reduxjs/toolkit';
import {
  clearPendingDownload,
  deleteSavedRunRow,
  listPendingRunIds,
  listSavedRuns,
  markDownloadPending,
} from '../data/database/savedRunRepository';
import {downloadRun, listPictureUrls} from '../data/offline/runDownload';
import {deleteStoredData, reconcileSavedRuns} from '../data/offline/savedRunCleanup';
import {isInsideBounds} from '../domain/geo/bounds';
import {loadRun, selectRegion, selectRunSummaries} from './catalogSlice';

const STALL_TIMEOUT_MS = 30_000;
const FAILED_DOWNLOAD = {status: 'failed', percent: 0};

// The cancel function of each running download, by run id.
const cancelFunctions = new Map();

const slice = createSlice({
  name: 'offline',
  initialState: {savedRuns: {}, downloads: {}},
  reducers: {
    offlineLoaded(state, {payload: {savedRuns, interruptedRunIds}}) {
      state.savedRuns = Object.fromEntries(savedRuns.map(savedRun => [savedRun.runId, savedRun]));
      state.downloads = Object.fromEntries(interruptedRunIds.map(id => [id, FAILED_DOWNLOAD]));
    },
    downloadProgressed(state, {payload: {runId, percent}}) {
      state.downloads[runId] = {status: 'running', percent};
    },
    downloadFailed(state, {payload: runId}) {
      state.downloads[runId] = FAILED_DOWNLOAD;
    },
    downloadCancelled(state, {payload: runId}) {
      delete state.downloads[runId];
    },
    runSaved(state, {payload: savedRun}) {
      state.savedRuns[savedRun.runId] = savedRun;
      delete state.downloads[savedRun.runId];
    },
    runRemoved(state, {payload: runId}) {
      delete state.savedRuns[runId];
      delete state.downloads[runId];
    },
  },
});
const {offlineLoaded, downloadProgressed, downloadFailed, downloadCancelled, runSaved, runRemoved} =
  slice.actions;

export const offlineReducer = slice.reducer;

export const selectSavedRun = (state, runId) => state.offline.savedRuns[runId] ?? null;

/** Returns `{status: 'running'|'failed', percent}`, or null if no download is under way. */
export const selectDownload = (state, runId) => state.offline.downloads[runId] ?? null;

export const selectSavedRuns = createSelector([state => state.offline.savedRuns], savedRuns =>
  Object.values(savedRuns).sort((first, second) => first.name.localeCompare(second.name)),
);

export const selectSavedRunIds = createSelector([selectSavedRuns], savedRuns =>
  savedRuns.map(savedRun => savedRun.runId),
);

/** Maps image URLs to paths relative to the documents directory. */
export const selectSavedImagePaths = createSelector([selectSavedRuns], savedRuns =>
  Object.assign({}, ...savedRuns.map(savedRun => savedRun.imagePaths)),
);

/** Returns the path of the saved picture that a newer catalog has replaced with `imageUrl`. */
export function selectOutdatedImagePath(state, imageUrl) {
  const run = selectRunSummaries(state).find(summary =>
    listPictureUrls(summary).includes(imageUrl),
  );
  const savedRun = run && selectSavedRun(state, run.id);
  if (!savedRun) {
    return undefined;
  }
  const paths = Object.values(savedRun.imagePaths);
  return paths[Math.min(listPictureUrls(run).indexOf(imageUrl), paths.length - 1)];
}

/** Returns whether the catalog has a newer map or other pictures than the saved run. */
export function selectIsUpdateAvailable(state, runId) {
  const savedRun = selectSavedRun(state, runId);
  const run = savedRun && selectRunSummaries(state).find(({id}) => id === runId);
  if (!run) {
    return false;
  }
  return (
    savedRun.tilesetVersion !== selectRegion(state).tilesetVersion ||
    run.imageUrls.some(imageUrl => !(imageUrl in savedRun.imagePaths))
  );
}

/**
 * Returns the tileset version for a map of `runId` or around `position`. Packs are looked up by
 * URL, so a saved area must keep the version that it was saved with.
 */
export function selectTilesetVersion(state, {runId, position}) {
  const savedRun =
    selectSavedRun(state, runId) ??
    selectSavedRuns(state).find(({bounds}) => position && isInsideBounds(position, bounds));
  return savedRun?.tilesetVersion ?? selectRegion(state)?.tilesetVersion ?? '';
}

export function initializeOffline() {
  return async (dispatch, getState, services) => {
    // Orphaned files only use storage, so a failure must not stop the launch. The next one retries.
    await reconcileSavedRuns(services).catch(() => {});
    const savedRuns = await listSavedRuns(services.database);
    const interruptedRunIds = await listPendingRunIds(services.database);
    dispatch(offlineLoaded({savedRuns, interruptedRunIds}));
  };
}

/** Downloads and publishes a run. It aborts `controller` if the download stops making progress. */
function downloadWithProgress(runId, controller) {
  return async (dispatch, getState, services) => {
    let stallTimeoutId;
    function reportProgress(fraction) {
      clearTimeout(stallTimeoutId);
      stallTimeoutId = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
      const percent = Math.floor(fraction * 100);
      if (percent > selectDownload(getState(), runId)?.percent) {
        dispatch(downloadProgressed({runId, percent}));
      }
    }

    try {
      reportProgress(0);
      await markDownloadPending(services.database, runId);
      return await downloadRun(services, await dispatch(loadRun(runId)), {
        tilesetVersion: selectRegion(getState()).tilesetVersion,
        signal: controller.signal,
        onProgress: reportProgress,
      });
    } finally {
      clearTimeout(stallTimeoutId);
    }
  };
}

/**
 * Saves or updates a run. An earlier download stays in use until this one is complete.
 * Resolves with 'saved', 'cancelled', 'offline' or 'failed', or 'running' if it is under way.
 */
export function saveRun(runId) {
  return async (dispatch, getState, services) => {
    if (selectDownload(getState(), runId)?.status === 'running') {
      return 'running';
    }
    const previousRun = selectSavedRun(getState(), runId);
    const controller = new AbortController();
    let isCancelled = false;
    cancelFunctions.set(runId, () => {
      isCancelled = true;
      controller.abort();
    });
    dispatch(downloadProgressed({runId, percent: 0}));

    try {
      dispatch(runSaved(await dispatch(downloadWithProgress(runId, controller))));
    } catch {
      if (isCancelled) {
        // If this write fails, the next launch merely offers to retry.
        await clearPendingDownload(services.database, runId).catch(() => {});
        dispatch(downloadCancelled(runId));
        return 'cancelled';
      }
      dispatch(downloadFailed(runId));
      return (await services.network.checkIsConnected()) ? 'failed' : 'offline';
    } finally {
      cancelFunctions.delete(runId);
    }

    if (previousRun) {
      await deleteStoredData(services, previousRun);
    }
    return 'saved';
  };
}

export function cancelDownload(runId) {
  return () => cancelFunctions.get(runId)?.();
}

/** Removes a saved run with its map and pictures. Rejects if the row cannot be deleted. */
export function removeSavedRun(runId) {
  return async (dispatch, getState, services) => {
    const savedRun = selectSavedRun(getState(), runId);
    if (savedRun) {
      await deleteSavedRunRow(services.database, runId);
      dispatch(runRemoved(runId));
      await deleteStoredData(services, savedRun);
    }
  };
}
