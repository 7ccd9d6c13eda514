import {createTestServices} from '../../dev/testing/createTestServices';
import {createCatalog, createFix} from '../../dev/testing/factories';
import {createPeak, createPeakField} from '../../dev/testing/peakFactories';
import bundledPeaks from '../assets/peaks.json';
import {zPeakList} from '../data/api/generated/schemas';
import {replaceCatalog} from '../data/database/catalogRepository';
import {migrateDatabase} from '../data/database/migrations';
import {createStore} from './createStore';
import {loadPeaksAround, refreshPeaks} from './peaksSlice';

const REGION_PEAK = createPeak({name: 'Nordspitze', bearingDeg: 0});

async function createStoreWithPeaks(peaks) {
  const {services, device} = createTestServices({peaks});
  const {version, region} = createCatalog();
  await migrateDatabase(services.database);
  await replaceCatalog(services.database, {version, region, etag: null, fetchedAt: ''}, []);
  const store = createStore(services);
  await store.dispatch(refreshPeaks());

  async function loadNames() {
    return (await store.dispatch(loadPeaksAround(createFix()))).map(peak => peak.name);
  }
  return {store, device, loadNames};
}

describe('the cached peaks', () => {
  it('replace the bundled ones inside the region', async () => {
    const {loadNames} = await createStoreWithPeaks([REGION_PEAK]);

    expect(await loadNames()).toContain('Nordspitze');
    expect(await loadNames()).not.toContain('Serles');
  });

  it('leave the bundled ones outside the region', async () => {
    const {loadNames} = await createStoreWithPeaks([REGION_PEAK]);

    expect(await loadNames()).toContain('Zugspitze');
  });

  it('are stored completely when they need several statements', async () => {
    const {loadNames} = await createStoreWithPeaks(createPeakField(500, 20_000));

    expect((await loadNames()).filter(name => name.startsWith('Peak '))).toHaveLength(500);
  });

  it("follow the server's list", async () => {
    const {store, device, loadNames} = await createStoreWithPeaks([REGION_PEAK]);
    device.server.setPeaks([{...REGION_PEAK, name: "D'Spitz"}]);

    await store.dispatch(refreshPeaks());

    expect(await loadNames()).toContain("D'Spitz");
    expect(await loadNames()).not.toContain('Nordspitze');
  });

  it('are not downloaded again while they are current', async () => {
    const {store, device} = await createStoreWithPeaks([REGION_PEAK]);

    await store.dispatch(refreshPeaks());

    expect(device.getEffects().requests.map(request => request.status)).toEqual([200, 304]);
  });

  it.each([
    {serverMode: 'error'},
    {serverMode: 'truncated'},
    {serverMode: 'loginPage'},
    {isStorageFull: true},
  ])('survive a refresh with %j', async fault => {
    const {store, device, loadNames} = await createStoreWithPeaks([REGION_PEAK]);
    device.server.setPeaks([]);
    device.setState(fault);

    await store.dispatch(refreshPeaks());

    expect(await loadNames()).toContain('Nordspitze');
  });
});

describe('the bundled peaks', () => {
  it("have the API's shape", () => {
    expect(zPeakList.safeParse({version: '', peaks: bundledPeaks}).error).toBeUndefined();
  });

  it('have at least 150 distinct ids', () => {
    expect(new Set(bundledPeaks.map(peak => peak.id)).size).toBe(bundledPeaks.length);
    expect(bundledPeaks.length).toBeGreaterThanOrEqual(150);
  });
});
