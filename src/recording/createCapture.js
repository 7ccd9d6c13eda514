import {createFixFilter} from '../domain/tracks/fixFilter';
import {createClockChangeDetector} from './clock';

/**
 * Turns location fixes into points from `start` until `stop`, which is one stretch of recording.
 * Without the background permission, it records only while the app is in the foreground.
 *
 * @param {object} services
 * @param {object} options
 * @param {() => number} options.getNextSegmentIndex
 * @param {(point: object) => void} options.onPoint
 * @param {() => void} options.onStatusChange The result of `getStatus` has changed.
 * @param {() => void} options.onPermissionLost
 * @param {() => void} options.onForeground The owner should call `updateMode`.
 */
export function createCapture(services, options) {
  const {appState, backgroundTask, locationWatch, permissions, translate} = services;
  const {clock, getNextSegmentIndex, onPoint, onStatusChange, onPermissionLost} = options;
  const checkClockChange = createClockChangeDetector(clock);
  let filter = null;
  let lastPointAtMs = null;
  let runsInBackground = false;
  let stopFixes = null;
  let stopAppState = null;

  function emitPoint(point) {
    if (point) {
      lastPointAtMs = clock.getTimeMs();
      onPoint(point);
    }
  }

  function endSegment() {
    emitPoint(filter?.flush());
    filter = null;
    lastPointAtMs = null;
  }

  function beginSegment() {
    endSegment();
    filter = createFixFilter({
      notBeforeMs: clock.getTimeMs(),
      firstSegmentIndex: getNextSegmentIndex(),
    });
  }

  function handleFix(fix) {
    // Time is counted only within segments, so a new segment keeps a clock change out of it.
    if (checkClockChange()) {
      beginSegment();
    }
    emitPoint(filter?.addFix(fix));
  }

  function handleError(reason) {
    if (reason === 'denied') {
      onPermissionLost();
    }
  }

  function handleAppStateChange(isForeground) {
    if (!isForeground && !runsInBackground) {
      endSegment();
      onStatusChange();
    }
    if (isForeground) {
      if (filter === null) {
        beginSegment();
      }
      options.onForeground();
    }
  }

  async function startBackgroundTask() {
    try {
      await backgroundTask.start({
        title: translate('recording.notification.title'),
        body: translate('recording.notification.body'),
        channelName: translate('recording.notification.channel'),
      });
      return true;
    } catch {
      // The recording continues in the foreground, and its banner says so.
      return false;
    }
  }

  // A notification that fails to close does not affect the track.
  const stopBackgroundTask = () => backgroundTask.stop().catch(() => {});

  /** Applies the current permissions, which the user can change in the system settings. */
  async function updateMode() {
    if ((await permissions.check('location')) !== 'granted') {
      onPermissionLost();
      return;
    }
    const isAllowed = (await permissions.check('backgroundLocation')) === 'granted';
    if (isAllowed && !runsInBackground) {
      runsInBackground = await startBackgroundTask();
    } else if (!isAllowed && runsInBackground) {
      runsInBackground = false;
      await stopBackgroundTask();
    }
    // Subscribing before unsubscribing keeps the shared watch running.
    const stopPreviousFixes = stopFixes;
    stopFixes = locationWatch.subscribe({onFix: handleFix, onError: handleError, runsInBackground});
    stopPreviousFixes?.();
    onStatusChange();
  }

  async function start() {
    beginSegment();
    stopAppState = appState.subscribe(handleAppStateChange);
    await updateMode();
  }

  async function stop() {
    stopFixes?.();
    stopAppState();
    endSegment();
    if (runsInBackground) {
      await stopBackgroundTask();
    }
  }

  function getStatus() {
    return {lastPointAtMs, mode: stopFixes && (runsInBackground ? 'background' : 'foreground')};
  }

  return {start, stop, updateMode, getStatus};
}
