const NEVER_SETTLED = new Promise(() => {});

/**
 * Models one run of the app, from launch until the system kills it. After `kill` no listener is
 * called and no call settles, so the code of the killed process stops where it was.
 *
 * @param {{onListenersChange: () => void}} options
 */
export function createAppProcess({onListenersChange}) {
  const subscriptions = new Set();
  let isAlive = true;
  let scheduledKill = null;

  const getSubscriptions = eventName =>
    [...subscriptions].filter(subscription => subscription.eventName === eventName);

  function kill() {
    isAlive = false;
    subscriptions.clear();
    scheduledKill?.resolve();
  }

  function subscribe(eventName, listener) {
    const subscription = {eventName, listener};
    if (isAlive) {
      subscriptions.add(subscription);
      onListenersChange();
    }
    return () => {
      subscriptions.delete(subscription);
      onListenersChange();
    };
  }

  function emit(eventName, value) {
    for (const subscription of getSubscriptions(eventName)) {
      if (subscriptions.has(subscription)) {
        subscription.listener(value);
      }
    }
  }

  /** Turns `operation` into an asynchronous call that only a living process can make. */
  function guardCall(operation) {
    return async (...args) => {
      if (!isAlive) {
        return NEVER_SETTLED;
      }
      const [outcome] = await Promise.allSettled([(async () => operation(...args))()]);
      if (!isAlive) {
        return NEVER_SETTLED;
      }
      if (outcome.status === 'rejected') {
        throw outcome.reason;
      }
      return outcome.value;
    };
  }

  /** Like `guardCall`, and counts the call for `killAfterWrites`. */
  function guardWrite(operation) {
    return guardCall(async (...args) => {
      const result = await operation(...args);
      if (scheduledKill) {
        scheduledKill.writeCount -= 1;
        if (scheduledKill.writeCount === 0) {
          kill();
        }
      }
      return result;
    });
  }

  function killAfterWrites(writeCount) {
    return new Promise(resolve => {
      scheduledKill = {writeCount, resolve};
      if (writeCount === 0) {
        kill();
      }
    });
  }

  return {
    getIsAlive: () => isAlive,
    countListeners: eventName => getSubscriptions(eventName).length,
    subscribe,
    emit,
    guardCall,
    guardWrite,
    kill,
    killAfterWrites,
  };
}
