import {createAppProcess} from './createAppProcess';
import {createDeviceControls} from './createDeviceControls';
import {createFileSystem} from './createFileSystem';
import {DEFAULT_DEVICE_STATE, mergeDeviceState} from './deviceState';
import {createDeviceServices} from './services/createDeviceServices';
import {encodeContent} from './textCodec';

const INITIAL_EFFECTS = {
  openedUrls: [],
  mails: [],
  shares: [],
  haptics: [],
  permissionRequests: [],
  requests: [],
  settingsOpenCount: 0,
  isKeptAwake: false,
  backgroundNotification: null,
};

/** Follows the wall clock, plus the time that tests skip. */
function createSensorClock() {
  let skippedMs = 0;
  const getTimeMs = () => Date.now() + skippedMs;
  function advanceTime(durationMs) {
    skippedMs += durationMs;
    return getTimeMs();
  }
  return {getTimeMs, advanceTime};
}

/** Returns `storage` with buckets that refuse to grow while the device's storage is full. */
function limitStorage(storage, getState) {
  function getBucket(bucketName) {
    const bucket = storage.getBucket(bucketName);
    function setValue(key, value) {
      if (getState().isStorageFull) {
        throw new Error(`ENOSPC: no space left on device, write '${key}'`);
      }
      bucket.set(key, value);
    }
    return {...bucket, set: setValue};
  }
  return {...storage, getBucket};
}

/**
 * Creates a phone that Jest, the browser preview and Playwright share. Callers set its state, read
 * the app's effects on it, and `launch` processes that see it through the service contracts.
 *
 * @param {object} host What differs between Node and the browser.
 * @param {object} host.initialState Overrides of `DEFAULT_DEVICE_STATE`.
 * @param {object} host.storage From `createMemoryStorage`.
 * @param {Promise<object>} host.sqlEnginePromise From `createSqlEngine`.
 * @param {string} host.serverUrl
 * @param {typeof fetch} host.fetchFromServer
 * @param {(path: string, bytes: Uint8Array|null) => string} host.createDisplayUri
 * @param {() => Promise<{name: string, bytes: Uint8Array}|null>} [host.showFileDialog]
 * @param {(services: object, device: object) => object} host.createHostServices Returns `views`
 *   and `offlineMaps`.
 */
export function createSimulatedDevice(host) {
  const listeners = new Set();
  const externalFiles = new Map();
  const sensorClock = createSensorClock();
  let state = mergeDeviceState(DEFAULT_DEVICE_STATE, host.initialState);
  let effects = INITIAL_EFFECTS;
  let nextPickedFile;
  let appProcess;
  let fileSystem;

  const getState = () => state;
  const notifyListeners = () => listeners.forEach(listener => listener());
  const emit = (eventName, value) => appProcess.emit(eventName, value);
  const storage = limitStorage(host.storage, getState);

  function setState(changes) {
    const previousState = state;
    state = mergeDeviceState(state, changes);
    emit('state', previousState);
    notifyListeners();
  }

  function setEffects(changes) {
    effects = {...effects, ...changes};
    notifyListeners();
  }

  function recordEffect(name, effect) {
    setEffects({[name]: [...effects[name], effect]});
  }

  function getEffects() {
    const activeWatches = {
      location: appProcess.countListeners('fix'),
      accelerometer: appProcess.countListeners('accelerometer'),
      orientation: appProcess.countListeners('orientation'),
      pressure: appProcess.countListeners('pressure'),
      camera: appProcess.countListeners('camera'),
    };
    return {...effects, activeWatches};
  }

  function setNextPickedFile(file) {
    nextPickedFile = file && {...file, bytes: encodeContent(file.content)};
  }

  async function chooseFile() {
    const file = nextPickedFile;
    nextPickedFile = undefined;
    return file === undefined ? host.showFileDialog?.() : file;
  }

  function createNextContainerPath() {
    const system = host.storage.getBucket('system');
    const launchCount = (system.get('launchCount') ?? 0) + 1;
    system.set('launchCount', launchCount);
    return `/containers/${launchCount}`;
  }

  function kill() {
    appProcess?.kill();
    setEffects({isKeptAwake: false, backgroundNotification: null});
  }

  /** Kills the running process, if any, and returns the `DeviceServices` of a new one. */
  function launch() {
    kill();
    appProcess = createAppProcess({onListenersChange: notifyListeners});
    fileSystem = createFileSystem(storage.getBucket('files'), createNextContainerPath());
    const services = createDeviceServices({
      ...host,
      appProcess,
      fileSystem,
      storage,
      externalFiles,
      chooseFile,
      getState,
      setState,
      getEffects,
      setEffects,
      recordEffect,
      getSensorTimeMs: sensorClock.getTimeMs,
    });
    return {...services, ...host.createHostServices(services, device)};
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function writeTemporaryFile(name, bytes) {
    const path = `${fileSystem.temporaryDirectory}/${name}`;
    fileSystem.writeFile(path, bytes);
    return path;
  }

  const controls = createDeviceControls({emit, getState, setState, sensorClock, externalFiles});
  const device = {
    ...controls,
    controlNames: Object.keys(controls),
    storage,
    getState,
    getEffects,
    subscribe,
    notifyListeners,
    setNextPickedFile,
    launch,
    kill,
    killAfterWrites: writeCount => appProcess.killAfterWrites(writeCount),
    openCamera: () => appProcess.subscribe('camera', () => {}),
    listFiles: () => fileSystem.listFiles(),
    readFile: path => fileSystem.readFile(path),
    writeFile: (path, content) => fileSystem.writeFileWithParents(path, encodeContent(content)),
    writeTemporaryFile,
  };
  return device;
}
