import fc from 'fast-check';
import {NOTHING_STORED, createTestPhone} from '../../../dev/testing/createTestPhone';
import {createPointsXml, createTrackDocument} from '../../../dev/testing/gpxDocuments';
import {storeFinishedTrack} from '../../../dev/testing/storeFinishedTrack';
import {deleteTrackData} from './trackDeletion';
import {writeAttachments} from './trackExport';

const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 5};

async function readState(phone) {
  const tracks = await phone.readTracks();
  return {
    storedItems: await phone.countStoredItems(),
    tracks: tracks.map(({name, points, photos}) => ({name, pointCount: points.length, photos})),
  };
}

/**
 * Kills the process after each write of an operation in turn. After the next launch, the phone must
 * be as it was before the operation, or as it is after a complete one. Returns that complete state.
 *
 * @param {(phone: object) => Promise<() => Promise>} prepareOperation
 */
async function expectAllOrNothing(prepareOperation) {
  const states = [];
  let isComplete = false;
  while (!isComplete) {
    const phone = await createTestPhone();
    const runOperation = await prepareOperation(phone);
    const killed = phone.device.killAfterWrites(states.length).then(() => false);
    isComplete = await Promise.race([killed, runOperation().then(() => true)]);
    await phone.relaunch();
    states.push(await readState(phone));
  }

  const [initialState, completeState] = [states[0], states.at(-1)];
  expect(states.length).toBeGreaterThan(4);
  states.forEach(state => expect([initialState, completeState]).toContainEqual(state));
  return completeState;
}

it('imports all points or none, whichever write is the last', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({min: 1, max: 4500}), async pointCount => {
      const content = createTrackDocument({pointsXml: createPointsXml(pointCount)});

      const {tracks} = await expectAllOrNothing(async phone => () => phone.importGpx({content}));

      expect(tracks).toMatchObject([{pointCount}]);
    }),
    {...PROPERTY_OPTIONS, examples: [[4001]]},
  ));

it('deletes everything of a track or nothing, whichever write is the last', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(4), async photoCount => {
      const {storedItems} = await expectAllOrNothing(async ({services}) => {
        const track = await storeFinishedTrack(services, {photoCount});
        await writeAttachments(services, track);
        return () => deleteTrackData(services, track.id);
      });

      expect(storedItems).toEqual(NOTHING_STORED);
    }),
    PROPERTY_OPTIONS,
  ));

it('restores all tracks or none, whichever write is the last', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(2), {minLength: 1, maxLength: 3}), async photoCounts => {
      const oldPhone = await createTestPhone();
      for (const [index, photoCount] of photoCounts.entries()) {
        await storeFinishedTrack(oldPhone.services, {photoCount, createdAtMs: index});
      }
      const expectedState = await readState(oldPhone);
      const backup = await oldPhone.backUp();

      const state = await expectAllOrNothing(async phone => () => phone.restore(backup));

      expect(state).toEqual(expectedState);
    }),
    PROPERTY_OPTIONS,
  ));
