import {createTestServices} from '../../dev/testing/createTestServices';
import {createCatalog, createRun} from '../../dev/testing/factories';
import {migrateDatabase} from '../data/database/migrations';
import {
  loadCachedCatalog,
  refreshCatalog,
  refreshCatalogIfStale,
  selectCatalogMeta,
  selectRunSummaries,
} from './catalogSlice';
import {createStore} from './createStore';
import {loadFavorites, selectFavoriteRunIds, setFavorite} from './favoritesSlice';

const HOUR_MS = 3_600_000;
const createCatalogOf = (version, ids) =>
  createCatalog({version, runs: ids.map(id => createRun({id}))});

/** Returns a store that has cached the run "old", while the server now offers the run "new". */
async function setUpCachedCatalog() {
  const {services, device} = createTestServices({catalog: createCatalogOf('1', ['old'])});
  await migrateDatabase(services.database);
  const store = createStore(services);
  await store.dispatch(refreshCatalog());
  device.server.setCatalog(createCatalogOf('2', ['new']));

  async function readCachedIds() {
    await store.dispatch(loadCachedCatalog());
    return selectRunSummaries(store.getState()).map(run => run.id);
  }
  return {store, device, readCachedIds};
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));
afterEach(() => jest.useRealTimers());

describe('refreshCatalog', () => {
  it('replaces the cache', async () => {
    const {store, readCachedIds} = await setUpCachedCatalog();

    await store.dispatch(refreshCatalog());

    expect(await readCachedIds()).toEqual(['new']);
  });

  it.each([
    ['an error status', {serverMode: 'error'}],
    ['a truncated body', {serverMode: 'truncated'}],
    ['a Wi-Fi login page', {serverMode: 'loginPage'}],
    ['no network', {isConnected: false}],
    ['full storage', {isStorageFull: true}],
  ])('keeps the cache on %s', async (_, deviceState) => {
    const {store, device, readCachedIds} = await setUpCachedCatalog();
    device.setState(deviceState);

    await store.dispatch(refreshCatalog());

    expect(await readCachedIds()).toEqual(['old']);
  });

  it.each([
    ['a run of the wrong shape', [createRun({difficulty: 'extreme'})]],
    ['a write that fails halfway', [createRun({id: 'twin'}), createRun({id: 'twin'})]],
  ])('keeps the cache on %s', async (_, runs) => {
    const {store, device, readCachedIds} = await setUpCachedCatalog();
    device.server.setCatalog(createCatalog({version: '3', runs}));

    await store.dispatch(refreshCatalog());

    expect(await readCachedIds()).toEqual(['old']);
  });

  it('gives up after 10 s', async () => {
    const {store, device} = await setUpCachedCatalog();
    device.setState({serverMode: 'timeout'});
    const onSettled = jest.fn();

    store.dispatch(refreshCatalog()).then(onSettled);
    await jest.advanceTimersByTimeAsync(9_999);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onSettled).toHaveBeenCalledWith(false);
  });

  it('revalidates with the ETag, and counts a 304 as fresh', async () => {
    const {store, device} = await setUpCachedCatalog();
    await store.dispatch(refreshCatalog());
    jest.setSystemTime(Date.now() + HOUR_MS);

    await store.dispatch(refreshCatalog());

    const catalogRequests = device
      .getEffects()
      .requests.filter(({url}) => url.endsWith('/catalog'));
    expect(catalogRequests.map(request => request.status)).toEqual([200, 200, 304]);
    expect(selectCatalogMeta(store.getState()).fetchedAt).toBe(new Date().toISOString());
  });

  it('keeps favorites', async () => {
    const {store} = await setUpCachedCatalog();
    await store.dispatch(setFavorite('old', true));

    await store.dispatch(refreshCatalog());
    await store.dispatch(loadFavorites());

    expect(selectFavoriteRunIds(store.getState())).toEqual(['old']);
  });
});

describe('refreshCatalogIfStale', () => {
  it.each([
    [23, 'old'],
    [25, 'new'],
    [-48, 'new'],
  ])('%d hours after the last download has the run "%s"', async (ageHours, expectedId) => {
    const {store, readCachedIds} = await setUpCachedCatalog();
    jest.setSystemTime(Date.now() + ageHours * HOUR_MS);

    await store.dispatch(refreshCatalogIfStale());

    expect(await readCachedIds()).toEqual([expectedId]);
  });
});

it('holds no geometry in the store', async () => {
  const {store} = await setUpCachedCatalog();

  expect(selectRunSummaries(store.getState())[0]).not.toHaveProperty('geometry');
});
