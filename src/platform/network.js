import NetInfo from '@react-native-community/netinfo';

function getIsConnected(state) {
  return state.isConnected !== false;
}

/** @returns {import('../services/contracts').Network} */
export function createNetwork() {
  // By default the library polls a Google address. The app calls only its own server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    checkIsConnected: async () => getIsConnected(await NetInfo.fetch()),
    subscribe: listener => NetInfo.addEventListener(state => listener(getIsConnected(state))),
  };
}
