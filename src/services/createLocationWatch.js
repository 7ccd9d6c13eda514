/**
 * Shares the device's single location watch among all consumers. The watch runs only while a
 * subscriber needs it; in the background, only subscribers with `runsInBackground` count and
 * receive fixes.
 *
 * @param {import('./contracts').DeviceServices} services
 */
export function createLocationWatch({location, appState}) {
  const subscribers = new Set();
  let stopWatch = null;
  let hasFailed = false;
  let lastFix = null;

  function getActiveSubscribers() {
    const isForeground = appState.getIsForeground();
    return [...subscribers].filter(subscriber => isForeground || subscriber.runsInBackground);
  }

  function handleFix(fix) {
    hasFailed = false;
    lastFix = fix;
    getActiveSubscribers().forEach(subscriber => subscriber.onFix(fix));
  }

  function handleError(reason) {
    hasFailed = true;
    getActiveSubscribers().forEach(subscriber => subscriber.onError?.(reason));
  }

  // A failed watch does not recover when permission is granted later, so it is restarted.
  function updateWatch() {
    const isNeeded = getActiveSubscribers().length > 0;
    if (stopWatch && (!isNeeded || hasFailed)) {
      stopWatch();
      stopWatch = null;
    }
    if (isNeeded && !stopWatch) {
      hasFailed = false;
      stopWatch = location.watchFixes(handleFix, handleError);
    }
  }

  appState.subscribe(updateWatch);

  return {
    /** @param {{onFix: Function, onError?: Function, runsInBackground?: boolean}} subscriber */
    subscribe(subscriber) {
      subscribers.add(subscriber);
      updateWatch();
      return () => {
        subscribers.delete(subscriber);
        updateWatch();
      };
    },
    /** Returns the latest fix of this process, however old, or null. */
    getLastFix: () => lastFix,
  };
}
