import fc from 'fast-check';
import {createTestRecorder} from '../../dev/testing/createTestRecorder';
import {simulateOuting} from '../../dev/testing/simulateOuting';
import {listPhotos} from '../data/database/photoRepository';
import {listTrackPoints} from '../data/database/trackPointRepository';
import {findTrack} from '../data/database/trackRepository';
import {purgeStagedPhotos, removePhoto, storePhoto} from '../data/photoStorage';
import {accumulateStats, readTrackStats} from '../domain/tracks/trackStats';

const FIXES_PER_STEP = 8;
const STEP_NAMES = ['ride', 'ride', 'pause', 'resume', 'addPhoto', 'removePhoto', 'stopAndUndo'];

/** Performs the steps on an open track, and then finishes it. */
async function performOuting(context, trackId, {stepNames, seed}) {
  const {recorder, services, device, feedFixes} = context;
  const {fixes} = simulateOuting([{durationS: 200, speedMps: 6, climbM: -150}], {seed});
  const steps = {
    ride: () => feedFixes(fixes.splice(0, FIXES_PER_STEP)),
    pause: recorder.pause,
    resume: recorder.resume,
    async addPhoto() {
      const temporaryPath = await device.writeTemporaryFile('capture.jpg', new Uint8Array([1]));
      await storePhoto(services, {trackId, temporaryPath, position: null, takenAtMs: 0});
    },
    async removePhoto() {
      const [photo] = await listPhotos(services.database, trackId);
      await (photo && removePhoto(services, photo));
    },
    async stopAndUndo() {
      await recorder.finish({name: 'Suggested'});
      await recorder.reopen(trackId);
    },
  };
  for (const stepName of stepNames) {
    await steps[stepName]();
  }
  await recorder.finish({name: 'Suggested'});
}

async function killDuringOuting({writeCount, ...outing}) {
  const context = await createTestRecorder();
  await context.recorder.start({name: 'Default'});
  const trackId = context.recorder.getSnapshot().track.id;
  let shownPoints = [];
  context.recorder.subscribe(({track}) => {
    shownPoints = track ? [...context.recorder.getPoints()] : shownPoints;
  });

  const killed = context.device.killAfterWrites(writeCount);
  await Promise.race([performOuting(context, trackId, outing), killed]);
  const {services} = await context.relaunch();
  await purgeStagedPhotos(services);
  return {services, device: context.device, trackId, shownPoints};
}

function checkAfterAnyKill(checkState) {
  const scenario = fc.record({
    stepNames: fc.array(fc.constantFrom(...STEP_NAMES), {minLength: 6, maxLength: 14}),
    seed: fc.integer({min: 1, max: 1000}),
    writeCount: fc.integer({min: 0, max: 30}),
  });
  return fc.assert(
    fc.asyncProperty(scenario, async values => checkState(await killDuringOuting(values))),
    {seed: 20270109, numRuns: 100},
  );
}

describe('after a kill that follows any write', () => {
  it('has every point that was shown', () =>
    checkAfterAnyKill(async ({services, trackId, shownPoints}) => {
      const points = await listTrackPoints(services.database, trackId);

      expect(points.slice(0, shownPoints.length)).toEqual(shownPoints);
    }));

  it('has a paused or finished track whose statistics match its points', () =>
    checkAfterAnyKill(async ({services: {database}, trackId}) => {
      const stats = readTrackStats(accumulateStats(await listTrackPoints(database, trackId)));

      expect(await findTrack(database, trackId)).toMatchObject({
        ...stats,
        state: expect.stringMatching(/^(paused|finished)$/),
      });
    }));

  it('has exactly one file for each photo', () =>
    checkAfterAnyKill(async ({services: {database, files}, device, trackId}) => {
      const photos = await listPhotos(database, trackId);
      const expectedPaths = photos.map(photo => `${files.documentsDirectory}/${photo.fileUri}`);

      const paths = device.listFiles().filter(path => path.startsWith(files.documentsDirectory));
      expect(paths.sort()).toEqual(expectedPaths.sort());
    }));
});
