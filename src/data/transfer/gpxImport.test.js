import {NOTHING_STORED, createTestPhone} from '../../../dev/testing/createTestPhone';
import {createPointsXml, createTrackDocument} from '../../../dev/testing/gpxDocuments';
import {readExternalGpx} from './gpxImport';

const TEN_MB = 10 * 1024 * 1024;

async function importPoints(pointsXml) {
  const phone = await createTestPhone();
  await phone.importGpx({content: createTrackDocument({pointsXml})});
  const [track] = await phone.readTracks();
  return track;
}

function createPaddedDocument(sizeBytes) {
  const document = createTrackDocument();
  return `${document}<!--${' '.repeat(sizeBytes - document.length - 7)}-->`;
}

it('counts the whole ascent between distant points', async () => {
  const track = await importPoints(`
    <trkpt lat="47" lon="11"><ele>1000</ele></trkpt>
    <trkpt lat="47.0045" lon="11"><ele>1050</ele></trkpt>
    <trkpt lat="47.009" lon="11"><ele>1100</ele></trkpt>`);

  expect(track.ascentM).toBe(100);
});

it('ignores a placeholder time in the duration', async () => {
  const track = await importPoints(`
    <trkpt lat="47" lon="11"><time>2027-01-09T10:00:00Z</time></trkpt>
    <trkpt lat="47.0001" lon="11"><time>0000-01-01T00:00:00Z</time></trkpt>
    <trkpt lat="47.0002" lon="11"><time>2027-01-09T10:00:10Z</time></trkpt>`);

  expect(track.durationS).toBe(10);
});

it('stores positions unfiltered', async () => {
  const track = await importPoints(`
    <trkpt lat="47" lon="11"/><trkpt lat="47" lon="11"/><trkpt lat="0" lon="0"/>`);

  expect(track.points.map(point => point.lat)).toEqual([47, 47, 0]);
});

it('imports a single point', async () => {
  const track = await importPoints('<trkpt lat="47" lon="11"/>');

  expect(track).toMatchObject({source: 'imported', pointCount: 1, distanceM: 0});
});

it('stores every point of a track that takes several batches', async () => {
  const track = await importPoints(createPointsXml(4500));

  expect([track.points.length, track.points[4499].lat]).toEqual([4500, 47.04499]);
});

it('imports a file of exactly 10 MB', async () => {
  const phone = await createTestPhone();

  await phone.importGpx({content: createPaddedDocument(TEN_MB)});

  expect(await phone.readTracks()).toHaveLength(1);
});

it('refuses a file over 10 MB without copying it', async () => {
  const {services} = await createTestPhone();
  const externalFile = {name: 'a.gpx', sizeBytes: TEN_MB + 1, copyTo: jest.fn()};

  await expect(readExternalGpx(services.files, externalFile)).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(externalFile.copyTo).not.toHaveBeenCalled();
});

it('refuses a file over 10 MB whose provider reports no size', async () => {
  const phone = await createTestPhone();
  const file = {content: createPaddedDocument(TEN_MB + 1), sizeBytes: null};

  await expect(phone.importGpx(file)).rejects.toMatchObject({reason: 'tooLarge'});
  expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
});

it('stores nothing of a file that is cut off', async () => {
  const phone = await createTestPhone();
  const content = createTrackDocument({pointsXml: createPointsXml(3000)}).slice(0, 70_000);

  await expect(phone.importGpx({content})).rejects.toMatchObject({reason: 'noTrack'});
  expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
});

it('stores nothing if it is cancelled between two batches', async () => {
  const phone = await createTestPhone();
  const content = createTrackDocument({pointsXml: createPointsXml(4500)});
  const cancel = () => Promise.reject(new Error('cancelled'));

  await expect(phone.importGpx({content}, cancel)).rejects.toThrow('cancelled');
  expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
});

it('leaves nothing after the next launch if the storage fills between two batches', async () => {
  const phone = await createTestPhone();
  const content = createTrackDocument({pointsXml: createPointsXml(4500)});
  const fillStorage = () => phone.device.setState({isStorageFull: true});

  await expect(phone.importGpx({content}, fillStorage)).rejects.toThrow(/full/);
  phone.device.setState({isStorageFull: false});
  await phone.relaunch();

  expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
});
