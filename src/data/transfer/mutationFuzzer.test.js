import fc from 'fast-check';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {createPhoneWithTracks} from '../../../dev/testing/backupArchives';
import {NOTHING_STORED, createTestPhone} from '../../../dev/testing/createTestPhone';
import {createGpxDocument, createPointsXml, formatGpx} from '../../../dev/testing/gpxDocuments';
import {createTrackPoints} from '../../../dev/testing/trackPoints';
import {RefusedFileError} from '../../domain/RefusedFileError';
import {deleteTrackData} from './trackDeletion';

// The environment variables select a longer campaign; see docs/files.md.
const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 20270109),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 250),
};

const TOKENS = [
  ...['<', '>', '/>', '"', '&', '&#0;', '&#xD800;', '&#x110000;', '\u0000', '\uFEFF', '-', '9e999'],
  ...[
    '<!--',
    '-->',
    '<![CDATA[',
    ']]>',
    '<?x',
    '<!DOCTYPE a [',
    '<__proto__>',
    '<kufe-slice-end/>',
  ],
  ...['<trkseg>', '</trkseg>', '<trkpt lat="1" lon="1">', '</gpx>', 'null', '{', '[]', '../'],
];

const mutationArbitrary = fc.record({
  position: fc.integer({min: 0, max: 99_999}).noBias(),
  removedLength: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(200), fc.nat(50_000)),
  insertion: fc.oneof(
    fc.constantFrom(...TOKENS).map(token => strToU8(token)),
    fc.stringMatching(/^\d{0,3}$/).map(digits => strToU8(digits)),
    fc.uint8Array({maxLength: 4}),
  ),
});
const mutationsArbitrary = fc.array(mutationArbitrary, {minLength: 1, maxLength: 3});

function applyMutations(original, mutations) {
  return mutations.reduce((bytes, {position, removedLength, insertion}) => {
    const index = Math.floor((position / 100_000) * bytes.length);
    const parts = [bytes.subarray(0, index), insertion, bytes.subarray(index + removedLength)];
    return new Uint8Array(Buffer.concat(parts));
  }, original);
}

/** `operation` must be refused or store sound tracks. Either way the phone is empty afterwards. */
async function expectRefusalOrSoundTracks(phone, operation) {
  const error = await operation.then(
    () => null,
    rejection => rejection,
  );
  if (error !== null && !(error instanceof RefusedFileError)) {
    throw error;
  }

  const tracks = await phone.readTracks();
  expect(tracks.length === 0).toBe(error !== null);
  for (const {points, photos, ...track} of tracks) {
    expect(points).toHaveLength(track.pointCount);
    expect(points.every(({lat, lon}) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)).toBe(true);
    expect(Object.values(track).join()).not.toMatch(/NaN|Infinity/);
    expect(photos).toHaveLength(track.photoCount);
    await deleteTrackData(phone.services, track.id);
  }
  expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
}

it('imports or cleanly refuses mutated GPX files', async () => {
  const phone = await createTestPhone();
  const content = '<ele>900</ele><extensions><x:hr>99</x:hr></extensions>';
  const routeXml = createPointsXml(400, {tagName: 'rtept', content});
  const documents = [
    await formatGpx({name: 'Max & Mia', points: createTrackPoints()}),
    createGpxDocument(`<!-- a --><rte><name><![CDATA[Plan]]></name>${routeXml}</rte>`),
  ].map(document => strToU8(document));

  await fc.assert(
    fc.asyncProperty(fc.nat(1), mutationsArbitrary, (documentIndex, mutations) => {
      const file = {content: applyMutations(documents[documentIndex], mutations)};
      return expectRefusalOrSoundTracks(phone, phone.importGpx(file));
    }),
    FUZZ_OPTIONS,
  );
});

describe('restore', () => {
  let backup;

  beforeAll(async () => {
    backup = await (await createPhoneWithTracks()).backUp();
  });

  it('restores or cleanly refuses an archive with mutated bytes', async () => {
    const phone = await createTestPhone();

    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, mutations =>
        expectRefusalOrSoundTracks(phone, phone.restore(applyMutations(backup, mutations))),
      ),
      FUZZ_OPTIONS,
    );
  });

  it('restores or cleanly refuses an intact archive with a mutated entry', async () => {
    const phone = await createTestPhone();
    const entries = unzipSync(backup);
    const nameArbitrary = fc.constantFrom('manifest.json', ...Object.keys(entries).sort());

    await fc.assert(
      fc.asyncProperty(nameArbitrary, mutationsArbitrary, (name, mutations) => {
        const content = zipSync({...entries, [name]: applyMutations(entries[name], mutations)});
        return expectRefusalOrSoundTracks(phone, phone.restore(content));
      }),
      FUZZ_OPTIONS,
    );
  });
});
