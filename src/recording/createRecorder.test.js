import {createTestRecorder, waitForPendingWork} from '../../dev/testing/createTestRecorder';
import {createExactFixes, OUTING_START_MS} from '../../dev/testing/simulateOuting';
import {listTrackPoints} from '../data/database/trackPointRepository';
import {findOpenTrack, listFinishedTracks} from '../data/database/trackRepository';
import {accumulateStats, readTrackStats} from '../domain/tracks/trackStats';

const HOUR_MS = 3_600_000;
const FOREGROUND_ONLY = {permissions: {location: 'granted'}};

/** Fixes of a ride to the north at 10 m/s, each of which becomes a point. */
function createRideFixes(count, {fromS = 0, clockOffsetMs = 0} = {}) {
  return createExactFixes(
    count,
    second => ({northM: (fromS + second) * 10, altM: 1000 - fromS - second, speedMps: 10}),
    OUTING_START_MS + fromS * 1000 + clockOffsetMs,
  );
}

async function startRecorder(options) {
  const context = await createTestRecorder(options);
  await context.recorder.start({name: 'Default name'});
  return context;
}

const getTrack = recorder => recorder.getSnapshot().track;
const readStoredPoints = ({services, recorder}) =>
  listTrackPoints(services.database, getTrack(recorder).id);

describe('states', () => {
  it('opens one track for two simultaneous starts', async () => {
    const {recorder, services} = await createTestRecorder();

    await Promise.all([recorder.start({name: 'First'}), recorder.start({name: 'Second'})]);

    const rows = await services.database.executeQuery('SELECT name FROM tracks');
    expect(rows).toEqual([{name: 'First'}]);
  });

  it('keeps a paused track when another start is requested for a run', async () => {
    const {recorder} = await startRecorder();
    await recorder.pause();

    await recorder.start({name: 'Second', runId: 'run-1'});

    expect(getTrack(recorder)).toMatchObject({name: 'Default name', runId: null, state: 'paused'});
  });

  it('counts nothing across a pause', async () => {
    const {recorder, feedFixes} = await startRecorder();

    await feedFixes(createRideFixes(11));
    await recorder.pause();
    await feedFixes(createRideFixes(199, {fromS: 11}));
    await recorder.resume();
    await feedFixes(createRideFixes(11, {fromS: 210}));

    expect(getTrack(recorder)).toMatchObject({segmentCount: 2, durationS: 20});
    expect(Math.abs(getTrack(recorder).distanceM - 200)).toBeLessThan(25);
  });

  it('stores the last position on Stop, although no sample is due', async () => {
    const {recorder, services, feedFixes} = await startRecorder();
    await feedFixes(createExactFixes(3, () => ({speedMps: 0})));

    await recorder.finish({name: 'Short'});

    const [track] = await listFinishedTracks(services.database);
    expect(track).toMatchObject({pointCount: 2, endedAtMs: OUTING_START_MS + 2000});
  });

  it('continues a reopened track after its stored points', async () => {
    const context = await startRecorder();
    const {recorder, feedFixes} = context;
    const {id} = getTrack(recorder);
    await feedFixes(createRideFixes(10));
    await recorder.finish({name: 'Stopped by accident'});

    await recorder.reopen(id);
    await recorder.resume();
    await feedFixes(createRideFixes(5, {fromS: 10}));

    expect(await readStoredPoints(context)).toHaveLength(15);
  });

  it('releases the location watch and the background task on Pause', async () => {
    const {recorder, device} = await startRecorder();

    await recorder.pause();

    expect(device.getEffects()).toMatchObject({
      backgroundNotification: null,
      activeWatches: {location: 0},
    });
  });
});

describe('storage', () => {
  it('reopens 100 points as paused after a kill', async () => {
    const {feedFixes, relaunch} = await startRecorder();
    await feedFixes(createRideFixes(100));

    const {recorder, services} = await relaunch();

    expect(recorder.getPoints()).toHaveLength(100);
    expect(await findOpenTrack(services.database)).toMatchObject({state: 'paused'});
  });

  it('gives the same statistics live, stored and from the stored points', async () => {
    const context = await startRecorder();
    await context.feedFixes(createRideFixes(450));

    const recomputedStats = readTrackStats(accumulateStats(await readStoredPoints(context)));

    expect(getTrack(context.recorder)).toMatchObject(recomputedStats);
    expect(await findOpenTrack(context.services.database)).toMatchObject(recomputedStats);
  });

  it('reports full storage and keeps the earlier points intact', async () => {
    const context = await startRecorder();
    await context.feedFixes(createRideFixes(20));
    const earlierPoints = await readStoredPoints(context);

    context.device.setState({isStorageFull: true});
    await context.feedFixes(createRideFixes(20, {fromS: 20}));

    expect(context.recorder.getSnapshot().isStorageFailing).toBe(true);
    expect(await readStoredPoints(context)).toEqual(earlierPoints);
  });

  it('stores the pending points once storage is free again', async () => {
    const context = await startRecorder();
    context.device.setState({isStorageFull: true});
    await context.feedFixes(createRideFixes(250));

    context.device.setState({isStorageFull: false});
    await context.feedFixes(createRideFixes(1, {fromS: 250}));

    expect(context.recorder.getSnapshot().isStorageFailing).toBe(false);
    expect(await readStoredPoints(context)).toHaveLength(251);
  });

  it("stores a paused track's pending points when the user returns with free storage", async () => {
    const context = await startRecorder();
    context.device.setState({isStorageFull: true});
    await context.feedFixes(createRideFixes(20));
    await context.recorder.pause();

    context.device.setForeground(false);
    context.device.setState({isStorageFull: false});
    context.device.setForeground(true);
    await waitForPendingWork();

    expect(context.recorder.getSnapshot().isStorageFailing).toBe(false);
    expect(await readStoredPoints(context)).toHaveLength(20);
  });

  it('stays paused with all points if Stop cannot be stored', async () => {
    const {recorder, device, feedFixes} = await startRecorder();
    await feedFixes(createRideFixes(20));
    device.setState({isStorageFull: true});

    await expect(recorder.finish({name: 'Full'})).rejects.toThrow('full');

    expect(getTrack(recorder)).toMatchObject({state: 'paused', pointCount: 20});
  });
});

describe('background', () => {
  async function rideThroughBackground({device, feedFixes}) {
    await feedFixes(createRideFixes(11));
    device.setForeground(false);
    await feedFixes(createRideFixes(49, {fromS: 11}));
    device.setForeground(true);
    await feedFixes(createRideFixes(11, {fromS: 60}));
  }

  it('keeps recording with the background permission', async () => {
    const context = await startRecorder();

    await rideThroughBackground(context);

    expect(getTrack(context.recorder)).toMatchObject({segmentCount: 1, durationS: 70});
  });

  it('leaves a gap without the background permission', async () => {
    const context = await startRecorder(FOREGROUND_ONLY);

    await rideThroughBackground(context);

    expect(getTrack(context.recorder)).toMatchObject({segmentCount: 2, durationS: 20});
  });

  it('starts the background task when the permission is granted in the settings', async () => {
    const {recorder, device} = await startRecorder(FOREGROUND_ONLY);

    device.setForeground(false);
    device.setPermission('backgroundLocation', 'granted');
    device.setForeground(true);
    await waitForPendingWork();

    expect(recorder.getSnapshot().mode).toBe('background');
    expect(device.getEffects().backgroundNotification).not.toBeNull();
  });

  it('records in the foreground if the background task cannot start', async () => {
    const {recorder, services} = await createTestRecorder();
    services.backgroundTask.start = () => Promise.reject(new Error('Not allowed'));

    await recorder.start({name: 'Default name'});

    expect(recorder.getSnapshot().mode).toBe('foreground');
  });

  it('pauses when the location permission is revoked', async () => {
    const {services, device, feedFixes} = await startRecorder();
    await feedFixes(createRideFixes(20));

    device.setPermission('location', 'blocked');
    await waitForPendingWork();

    expect(await findOpenTrack(services.database)).toMatchObject({state: 'paused', pointCount: 20});
  });
});

describe('clock changes', () => {
  it.each([HOUR_MS, -HOUR_MS])('keeps a change of %d ms out of the figures', async changeMs => {
    const {recorder, feedFixes, changeClock} = await startRecorder();
    await feedFixes(createRideFixes(61));

    changeClock(changeMs);
    await feedFixes(createRideFixes(61, {fromS: 61, clockOffsetMs: changeMs}));

    expect(getTrack(recorder)).toMatchObject({pointCount: 122, durationS: 120, movingTimeS: 120});
  });

  it('records although the clock is ahead of the satellite time of the fixes', async () => {
    const {recorder, feedFixes} = await startRecorder({startMs: OUTING_START_MS + HOUR_MS});

    await feedFixes(createRideFixes(60));

    expect(getTrack(recorder).pointCount).toBeGreaterThan(50);
  });
});
