import {refreshCatalogIfStale} from './catalogSlice';
import {checkPermissions} from './permissionsSlice';
import {selectStartupStatus} from './startupSlice';

/** Keeps the store current, for the life of the process, when the network or the app returns. */
export function observeDevice() {
  return (dispatch, getState, {appState, network}) => {
    const checkIsReady = () => selectStartupStatus(getState()) === 'ready';

    network.subscribe(isConnected => {
      if (isConnected && checkIsReady()) {
        dispatch(refreshCatalogIfStale());
      }
    });
    appState.subscribe(isForeground => {
      if (isForeground && checkIsReady()) {
        dispatch(checkPermissions());
        dispatch(refreshCatalogIfStale());
      }
    });
  };
}
