import initializeSqlJs from 'sql.js';
import {createMemoryStorage} from '../device/createMemoryStorage';
import {createSimulatedDevice} from '../device/createSimulatedDevice';
import {createSqlEngine} from '../device/createSqlEngine';
import {createFixtureApi} from '../fixtureServer/createFixtureApi';
import {createStoredOfflineMaps} from '../map/createStoredOfflineMaps';
import {createTestViews} from './createTestViews';

const SERVER_URL = 'https://catalog.test';

/**
 * Launches a process on a new simulated device that lives in memory. It imports no React Native
 * module, so scripts and benchmarks use it too.
 *
 * @param {object} [options] The device's initial state, and:
 * @param {object} [options.catalog] The body of `GET /catalog`.
 * @param {object[]} [options.peaks] The peaks of `GET /peaks`.
 * @param {Uint8Array} [options.databaseBytes] A database file to start from.
 * @param {React.ComponentType} [options.MapView] `renderApp` passes the map's stand-in.
 * @returns {{services: import('../../src/services/contracts').DeviceServices, device: object}}
 */
export function createTestServices({catalog, peaks, databaseBytes, MapView, ...initialState} = {}) {
  const server = createFixtureApi({catalog, peaks});
  const sqlEnginePromise = initializeSqlJs().then(sqlJs =>
    createSqlEngine(sqlJs, {bytes: databaseBytes}),
  );
  const device = createSimulatedDevice({
    initialState,
    storage: createMemoryStorage(),
    sqlEnginePromise,
    serverUrl: SERVER_URL,
    fetchFromServer: server.fetch,
    createDisplayUri: path => `file://${encodeURI(path)}`,
    createHostServices: ({http}, launchedDevice) => ({
      views: {...createTestViews(launchedDevice), MapView},
      offlineMaps: createStoredOfflineMaps({
        fetch: http.fetch,
        bucket: launchedDevice.storage.getBucket('offlineMaps'),
        flush: launchedDevice.storage.flush,
      }),
    }),
  });
  const exportDatabase = async () => (await sqlEnginePromise).exportBytes();
  const waitForDatabase = () => sqlEnginePromise;
  return {services: device.launch(), device: {...device, server, exportDatabase, waitForDatabase}};
}
