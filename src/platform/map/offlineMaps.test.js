import {offlineModule} from '../../../dev/testing/native/mapLibreModules';
import {offlineMaps} from './offlineMaps';

const AREA = {
  styleUrl: 'https://catalog.test/style.json?v=1',
  bounds: [11.1, 47.1, 11.2, 47.2],
  minZoom: 8,
  maxZoom: 14,
};
const ACTIVE = {state: 'active', percentage: 25, completedResourceCount: 10};
const COMPLETE = {state: 'complete', completedResourceCount: 40, completedResourceSize: 2_400_000};
const POLL_INTERVAL_MS = 300;

let packCount = 0;

/** Starts a download and returns once it is polling. */
async function startDownload(status = ACTIVE) {
  packCount += 1;
  const packId = `pack-${packCount}`;
  offlineModule.createPack.mockResolvedValue({id: packId, bounds: AREA.bounds, metadata: '{}'});
  offlineModule.getPackStatus.mockResolvedValue(status);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const onSettled = jest.fn();
  offlineMaps
    .downloadPack(AREA, {signal: controller.signal, onProgress})
    .then(onSettled, onSettled);
  await jest.advanceTimersByTimeAsync(0);
  return {packId, controller, onProgress, onSettled};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('creates a pack from the style URL, the bounds and the zoom range', async () => {
  await startDownload();
  expect(offlineModule.createPack).toHaveBeenCalledWith({
    mapStyle: AREA.styleUrl,
    bounds: AREA.bounds,
    minZoom: 8,
    maxZoom: 14,
    metadata: '{}',
  });
});

it('converts the percentage to a fraction', async () => {
  const {packId, onProgress} = await startDownload();
  offlineModule.onProgress.emit({id: packId, ...ACTIVE});
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('resolves with the size although no event reports the completion', async () => {
  const {packId, onSettled} = await startDownload();
  offlineModule.getPackStatus.mockResolvedValue(COMPLETE);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(onSettled).toHaveBeenCalledWith({packId, sizeBytes: 2_400_000});
});

it('keeps waiting while a pack with no resources calls itself complete', async () => {
  const {onSettled} = await startDownload({state: 'complete', completedResourceCount: 0});
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(onSettled).not.toHaveBeenCalled();
});

it('deletes the pack and rejects when a resource fails', async () => {
  const {packId, onSettled} = await startDownload();
  offlineModule.onError.emit({id: packId, message: 'HTTP status code 500'});
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(onSettled.mock.calls[0][0].message).toContain('HTTP status code 500');
  expect(offlineModule.deletePack).toHaveBeenCalledWith(packId);
});

it('deletes the pack and rejects on abort', async () => {
  const {packId, controller, onSettled} = await startDownload();
  controller.abort();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(onSettled).toHaveBeenCalledWith(expect.any(Error));
  expect(await offlineMaps.listPackIds()).not.toContain(packId);
});

it('lists a pack that is still downloading', async () => {
  const {packId} = await startDownload();
  expect(await offlineMaps.listPackIds()).toContain(packId);
});

it('ignores the deletion of a missing pack', async () => {
  await offlineMaps.deletePack('missing');
  expect(offlineModule.deletePack).not.toHaveBeenCalled();
});
