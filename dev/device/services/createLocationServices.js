/** Creates the `location`, `backgroundTask` and `permissions` services. */
export function createLocationServices(context) {
  const {appProcess, getState, setState, getEffects, setEffects, recordEffect} = context;

  function getErrorReason() {
    const {permissions, isLocationAvailable} = getState();
    if (permissions.location !== 'granted') {
      return 'denied';
    }
    return isLocationAvailable ? null : 'unavailable';
  }

  function watchFixes(onFix, onError) {
    if (appProcess.countListeners('fix') > 0) {
      throw new Error('location.watchFixes supports one watch at a time.');
    }
    let isActive = true;
    let reportedReason = null;

    function deliverFix(fix) {
      const isRunning = getState().isForeground || getEffects().backgroundNotification !== null;
      if (isRunning && getErrorReason() === null) {
        onFix(fix);
      }
    }

    function reportNewError() {
      const reason = getErrorReason();
      const isNewError = reason !== null && reason !== reportedReason;
      reportedReason = reason;
      if (isNewError) {
        onError(reason);
      }
    }

    function deliverFirstResult() {
      const {position} = getState();
      if (isActive && appProcess.getIsAlive()) {
        reportNewError();
        if (position) {
          deliverFix({...position, timestampMs: Date.now()});
        }
      }
    }

    const stopFixes = appProcess.subscribe('fix', deliverFix);
    const stopErrors = appProcess.subscribe('state', reportNewError);
    Promise.resolve().then(deliverFirstResult);
    return () => {
      isActive = false;
      stopFixes();
      stopErrors();
    };
  }

  function startBackgroundTask(notification) {
    if (!getState().isForeground) {
      throw new Error('backgroundTask.start was called while the app was in the background.');
    }
    setEffects({backgroundNotification: notification});
  }

  function checkPermission(name) {
    const {permissions, platform} = getState();
    const status = permissions[name];
    return platform === 'android' && status === 'blocked' ? 'denied' : status;
  }

  function requestPermission(name) {
    recordEffect('permissionRequests', name);
    const {permissions, promptAnswers} = getState();
    if (permissions[name] === 'denied') {
      setState({permissions: {[name]: promptAnswers[name]}});
    }
    return getState().permissions[name];
  }

  const {guardCall} = appProcess;
  return {
    location: {watchFixes},
    backgroundTask: {
      start: guardCall(startBackgroundTask),
      stop: guardCall(() => setEffects({backgroundNotification: null})),
    },
    permissions: {
      check: guardCall(checkPermission),
      request: guardCall(requestPermission),
      openSettings: guardCall(() =>
        setEffects({settingsOpenCount: getEffects().settingsOpenCount + 1}),
      ),
    },
  };
}
