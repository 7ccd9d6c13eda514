import {createTestServices} from '../../dev/testing/createTestServices';
import {createCatalog, createRun} from '../../dev/testing/factories';
import {replaceCatalog} from '../data/database/catalogRepository';
import {migrateDatabase} from '../data/database/migrations';
import {loadCachedCatalog} from './catalogSlice';
import {createStore} from './createStore';
import {
  cancelDownload,
  initializeOffline,
  removeSavedRun,
  saveRun,
  selectDownload,
  selectIsUpdateAvailable,
  selectOutdatedImagePath,
  selectSavedImagePaths,
  selectSavedRunIds,
  selectTilesetVersion,
} from './offlineSlice';

const RUN_ID = 'zirbenweg';
const NOTHING_STORED = {packCount: 0, pictureCount: 0};
const ONE_RUN_STORED = {packCount: 1, pictureCount: 3};
// The pending row, the directory, three pictures and the saved run's row.
const WRITE_COUNT = 6;

async function launchStore(device) {
  const services = device.launch();
  const store = createStore(services);
  await migrateDatabase(services.database);
  await store.dispatch(loadCachedCatalog());
  await store.dispatch(initializeOffline());
  return {
    device,
    services,
    dispatch: store.dispatch,
    subscribe: store.subscribe,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    countStoredItems: async () => ({
      packCount: (await services.offlineMaps.listPackIds()).length,
      pictureCount: device.listFiles().length,
    }),
  };
}

async function storeCatalog({services, dispatch}, tilesetVersion, runs = createCatalog().runs) {
  const {version, region} = createCatalog({region: {tilesetVersion}});
  const meta = {version, region, etag: null, fetchedAt: new Date().toISOString()};
  await replaceCatalog(services.database, meta, runs);
  await dispatch(loadCachedCatalog());
}

async function installApp() {
  const app = await launchStore(createTestServices().device);
  await storeCatalog(app, 'tileset-1');
  return app;
}

async function installAppWithOutdatedRun() {
  const app = await installApp();
  await app.dispatch(saveRun(RUN_ID));
  await storeCatalog(app, 'tileset-2');
  return app;
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('keeps the pictures readable after the documents directory has moved', async () => {
    const {device, dispatch} = await installApp();
    await dispatch(saveRun(RUN_ID));

    const {services, select} = await launchStore(device);

    const path = select(selectSavedImagePaths)['/images/zirbenweg-valley.jpg'];
    expect(await services.files.exists(`${services.files.documentsDirectory}/${path}`)).toBe(true);
  });

  it('reports rising progress and lists the run only at the end', async () => {
    const {dispatch, select, subscribe} = await installApp();
    const steps = new Set();
    subscribe(() =>
      steps.add(select(selectSavedRunIds)[0] ?? select(selectDownload, RUN_ID)?.percent),
    );

    await dispatch(saveRun(RUN_ID));

    expect([...steps]).toEqual([0, 6, 13, 20, RUN_ID]);
  });

  it('stores one copy after two presses', async () => {
    const {dispatch, countStoredItems} = await installApp();
    await Promise.all([dispatch(saveRun(RUN_ID)), dispatch(saveRun(RUN_ID))]);
    expect(await countStoredItems()).toEqual(ONE_RUN_STORED);
  });

  it.each([
    ['offline', {isConnected: false}],
    ['failed', {serverMode: 'error'}],
    ['failed', {serverMode: 'loginPage'}],
    ['failed', {isStorageFull: true}],
  ])('ends as %s and stores nothing with %j', async (expectedOutcome, deviceState) => {
    const {device, dispatch, countStoredItems} = await installApp();
    device.setState(deviceState);
    expect(await dispatch(saveRun(RUN_ID))).toBe(expectedOutcome);
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  });

  it("refuses a style whose tiles are not on the app's server", async () => {
    const {dispatch, services} = await installApp();
    const style = {sources: {base: {tiles: ['http://origin.test/tiles/{z}/{x}/{y}.pbf']}}};
    jest.spyOn(services.http, 'fetch').mockImplementation(async () => Response.json(style));
    expect(await dispatch(saveRun(RUN_ID))).toBe('failed');
  });

  it('removes the pictures when the map fails', async () => {
    const {dispatch, services, countStoredItems} = await installApp();
    services.offlineMaps.downloadPack = () => Promise.reject(new Error('Connection lost'));
    expect(await dispatch(saveRun(RUN_ID))).toBe('failed');
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  });

  it('fails after 30 s without progress', async () => {
    const {dispatch, services} = await installApp();
    services.offlineMaps.downloadPack = (area, {signal}) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        jest.advanceTimersByTime(30_000);
      });
    expect(await dispatch(saveRun(RUN_ID))).toBe('failed');
  });

  it('can be cancelled while the server is silent', async () => {
    const {device, dispatch} = await installApp();
    device.setState({serverMode: 'timeout'});
    const outcome = dispatch(saveRun(RUN_ID));

    dispatch(cancelDownload(RUN_ID));

    expect(await outcome).toBe('cancelled');
    expect((await launchStore(device)).select(selectDownload, RUN_ID)).toBeNull();
  });
});

describe('a killed process', () => {
  async function saveUntilKilled({device, dispatch}, writeCount) {
    await Promise.race([device.killAfterWrites(writeCount), dispatch(saveRun(RUN_ID))]);
    return launchStore(device);
  }

  it.each([1, 2, 3, 4, 5])('leaves only a retry after write %i', async writeCount => {
    const {select, countStoredItems} = await saveUntilKilled(await installApp(), writeCount);
    expect(select(selectSavedRunIds)).toEqual([]);
    expect(select(selectDownload, RUN_ID).status).toBe('failed');
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  });

  it.each([1, 3, 5, WRITE_COUNT])(
    'leaves one whole copy after write %i of an update',
    async count => {
      const {select, countStoredItems} = await saveUntilKilled(
        await installAppWithOutdatedRun(),
        count,
      );
      expect(select(selectSavedRunIds)).toEqual([RUN_ID]);
      expect(await countStoredItems()).toEqual(ONE_RUN_STORED);
    },
  );
});

describe('a newer tileset', () => {
  it('is offered as an update', async () => {
    const {select} = await installAppWithOutdatedRun();
    expect(select(selectIsUpdateAvailable, RUN_ID)).toBe(true);
  });

  it.each([
    ['tileset-1', {runId: RUN_ID}],
    ['tileset-1', {position: {lat: 47.285, lon: 11.4}}],
    ['tileset-2', {runId: 'gamsleiten', position: {lat: 47.2, lon: 11.1}}],
  ])('leaves %s in use for %j', async (expectedVersion, mapSubject) => {
    const {select} = await installAppWithOutdatedRun();
    expect(select(selectTilesetVersion, mapSubject)).toBe(expectedVersion);
  });

  it('is not used after a failed update', async () => {
    const {device, dispatch, select} = await installAppWithOutdatedRun();
    device.setState({serverMode: 'error'});
    await dispatch(saveRun(RUN_ID));
    expect(select(selectTilesetVersion, {runId: RUN_ID})).toBe('tileset-1');
  });

  it('replaces the old copy once the update is complete', async () => {
    const {dispatch, select, countStoredItems} = await installAppWithOutdatedRun();
    await dispatch(saveRun(RUN_ID));
    expect(select(selectTilesetVersion, {runId: RUN_ID})).toBe('tileset-2');
    expect(await countStoredItems()).toEqual(ONE_RUN_STORED);
  });
});

describe('a newer catalog', () => {
  async function installAppWithRuns(runs) {
    const app = await installApp();
    await app.dispatch(saveRun(RUN_ID));
    await storeCatalog(app, 'tileset-1', runs);
    return app;
  }

  it('leaves the saved picture as the fallback for its replacement', async () => {
    const run = createRun({id: RUN_ID, imageUrls: ['/images/new-1', '/images/new-2']});
    const {select} = await installAppWithRuns([run]);
    expect(select(selectOutdatedImagePath, '/images/new-2')).toMatch(/^saved-runs\/.+\/2\.jpg$/);
  });

  it('lets the user remove a saved run that it no longer lists', async () => {
    const {dispatch, countStoredItems} = await installAppWithRuns([createRun()]);
    await dispatch(removeSavedRun(RUN_ID));
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  });
});

it('removes a saved run with its map and pictures', async () => {
  const {dispatch, countStoredItems} = await installApp();
  await dispatch(saveRun(RUN_ID));
  await dispatch(removeSavedRun(RUN_ID));
  expect(await countStoredItems()).toEqual(NOTHING_STORED);
});

it('stops calling a run saved when its pack is gone', async () => {
  const {device, dispatch, services} = await installApp();
  await dispatch(saveRun(RUN_ID));
  const [packId] = await services.offlineMaps.listPackIds();
  await services.offlineMaps.deletePack(packId);

  expect((await launchStore(device)).select(selectSavedRunIds)).toEqual([]);
});
