import AsyncStorage from '@react-native-async-storage/async-storage';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {getLocales} from 'react-native-localize';

import {createAppState} from './appState';
import {archive} from './archive';
import {createBackgroundTask} from './backgroundTask';
import {readConfig} from './config';
import {createDatabase} from './database';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {haptics} from './haptics';
import {links} from './links';
import {location} from './location';
import {NativeMapView} from './map/NativeMapView';
import {offlineMaps} from './map/offlineMaps';
import {createNetwork} from './network';
import {createPermissions} from './permissions';
import {sensors} from './sensors';
import {share} from './share';
import {BlurView} from './views/BlurView';
import {CachedImage} from './views/CachedImage';
import {CameraView} from './views/CameraView';
import {Pager} from './views/Pager';

const DATABASE_NAME = 'kufe.db';

/**
 * Call it once per process, outside React.
 *
 * @returns {import('../services/contracts').DeviceServices}
 */
export function createNativeServices() {
  const {runWithSystemDialog, ...appState} = createAppState();

  return {
    config: readConfig(),
    http: {fetch: (url, options) => fetch(url, options)},
    database: createDatabase(DATABASE_NAME),
    settingsStorage: {
      getItem: key => AsyncStorage.getItem(key),
      setItem: (key, value) => AsyncStorage.setItem(key, value),
    },
    files,
    archive,
    network: createNetwork(),
    appState,
    location,
    backgroundTask: createBackgroundTask(),
    permissions: createPermissions(runWithSystemDialog),
    sensors,
    documentPicker,
    share,
    links,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    haptics,
    locale: {getLanguageTags: () => getLocales().map(locale => locale.languageTag)},
    offlineMaps,
    views: {MapView: NativeMapView, CameraView, Pager, CachedImage, BlurView},
  };
}
