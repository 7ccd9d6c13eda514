import NetInfo from '@react-native-community/netinfo';

function getIsConnected(state) {
  return state.isConnected !== false;
}

/** The library calls a new listener with the current state, and again for every detail of it. */
function subscribeToChanges(listener) {
  let wasConnected = null;
  return NetInfo.addEventListener(state => {
    const isConnected = getIsConnected(state);
    const hasChanged = wasConnected !== null && isConnected !== wasConnected;
    wasConnected = isConnected;
    if (hasChanged) {
      listener(isConnected);
    }
  });
}

/** @returns {import('../services/contracts').Network} */
export function createNetwork() {
  // By default the library polls a Google address. The app calls only its own server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    checkIsConnected: async () => getIsConnected(await NetInfo.fetch()),
    subscribe: subscribeToChanges,
  };
}
