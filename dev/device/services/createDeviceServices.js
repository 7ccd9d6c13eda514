import {version as appVersion} from '../../../package.json';
import {createArchiveService} from './createArchiveService';
import {createDatabaseService} from './createDatabaseService';
import {createFilesService} from './createFilesService';
import {createHandOffServices} from './createHandOffServices';
import {createHttpService} from './createHttpService';
import {createLocationServices} from './createLocationServices';
import {createSensorsService} from './createSensorsService';

/** Creates one process's `DeviceServices`, without `views` and `offlineMaps`. */
export function createDeviceServices(context) {
  const {appProcess, serverUrl, storage, getState, setEffects, recordEffect} = context;
  const settings = storage.getBucket('settings');
  const http = createHttpService(context);

  function subscribeToStateKey(key, listener) {
    return appProcess.subscribe('state', previousState => {
      if (getState()[key] !== previousState[key]) {
        listener(getState()[key]);
      }
    });
  }

  function setKeptAwake(isKeptAwake) {
    if (appProcess.getIsAlive()) {
      setEffects({isKeptAwake});
    }
  }

  return {
    config: {serverUrl, appVersion, platform: getState().platform},
    http,
    database: createDatabaseService(context),
    settingsStorage: {
      getItem: appProcess.guardCall(key => settings.get(key) ?? null),
      setItem: appProcess.guardWrite(settings.set),
    },
    files: createFilesService(context, http),
    archive: createArchiveService(context),
    network: {
      checkIsConnected: appProcess.guardCall(() => getState().isConnected),
      subscribe: listener => subscribeToStateKey('isConnected', listener),
    },
    appState: {
      getIsForeground: () => getState().isForeground,
      subscribe: listener => subscribeToStateKey('isForeground', listener),
    },
    ...createLocationServices(context),
    sensors: createSensorsService(context),
    ...createHandOffServices(context),
    keepAwake: {activate: () => setKeptAwake(true), deactivate: () => setKeptAwake(false)},
    haptics: {trigger: kind => recordEffect('haptics', kind)},
    locale: {getLanguageTags: () => getState().languageTags},
  };
}
