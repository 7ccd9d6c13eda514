import initializeSqlJs from 'sql.js';
import {SENSOR_INTERVAL_MS} from '../../device/createDeviceControls';
import {createSimulatedDevice} from '../../device/createSimulatedDevice';
import {createSqlEngine} from '../../device/createSqlEngine';
import {createIndexedDbStorage} from './createIndexedDbStorage';
import {createPreviewServices} from './createPreviewServices';
import {getObjectUrl} from '../getObjectUrl';
import {installSimulatedClock} from './installSimulatedClock';
import {showFileDialog} from '../showFileDialog';

const FIX_INTERVAL_MS = 1000;
const MISSING_FILE_URI = 'data:,';

async function openSqlEngine(storage) {
  const sqlJs = await initializeSqlJs({locateFile: name => `/static/sql.js/${name}`});
  const engine = createSqlEngine(sqlJs, {
    bytes: storage.getBucket('system').get('database'),
    onWrite: () => storage.scheduleSave(['system', 'database'], engine.exportBytes),
  });
  return engine;
}

/** Emits fixes and sensor samples at a phone's rates, and returns the controls that affect them. */
function startHardwareTimers(device, setTimeMs) {
  let isRepeatingPosition = true;

  setInterval(device.emitPose, SENSOR_INTERVAL_MS);
  setInterval(() => {
    device.emitPressure();
    if (isRepeatingPosition) {
      device.emitPosition();
    }
  }, FIX_INTERVAL_MS);

  return {
    setPosition(position) {
      isRepeatingPosition = true;
      device.setPosition(position);
    },
    emitFixes(fixes) {
      isRepeatingPosition = false;
      for (const fix of fixes) {
        setTimeMs(Math.max(Date.now(), fix.timestampMs));
        device.emitFixes([fix]);
      }
    },
  };
}

/**
 * Creates the simulated device of the browser. Its state, files and database outlive a reload.
 *
 * @param {{serverUrl: string, stateChanges: object}} options
 */
export async function createBrowserDevice({serverUrl, stateChanges}) {
  const storage = await createIndexedDbStorage();
  const system = storage.getBucket('system');
  const setTimeMs = installSimulatedClock(system);
  const device = createSimulatedDevice({
    initialState: {
      ...system.get('state'),
      isForeground: true,
      initialUrl: null,
      languageTags: [...navigator.languages],
      ...stateChanges,
    },
    storage,
    sqlEnginePromise: openSqlEngine(storage),
    serverUrl,
    fetchFromServer: (url, options) => fetch(url, options),
    createDisplayUri: (path, bytes) => (bytes ? getObjectUrl(bytes) : MISSING_FILE_URI),
    showFileDialog,
    createHostServices: createPreviewServices,
  });
  device.subscribe(() => {
    if (system.get('state') !== device.getState()) {
      system.set('state', device.getState());
    }
  });

  async function kill() {
    device.kill();
    await storage.flush();
  }

  const services = device.launch();
  const browserControls = {
    ...startHardwareTimers(device, setTimeMs),
    kill,
    erase: storage.erase,
    getTimeMs: () => Date.now(),
    setTimeMs(timeMs) {
      setTimeMs(timeMs);
      device.notifyListeners();
    },
  };
  return {services, device: {...device, ...browserControls}};
}
