import {NOTHING_STORED, createTestPhone} from '../../../dev/testing/createTestPhone';
import {storeFinishedTrack} from '../../../dev/testing/storeFinishedTrack';
import {summarizeTrack} from '../../domain/tracks/summarizeTrack';
import {listPhotos} from '../database/photoRepository';
import {removePhoto} from '../photoStorage';
import {deleteTrackData} from './trackDeletion';
import {writeAttachments} from './trackExport';

const TEN_MB = 10 * 1024 * 1024;

const getFileNames = paths => paths.map(path => path.split('/').pop());

async function exportTrack(options) {
  const phone = await createTestPhone();
  const track = await storeFinishedTrack(phone.services, options);
  const attachments = await writeAttachments(phone.services, track);
  const document = await phone.services.files.readText(attachments.paths[0]);
  return {phone, track, document, ...attachments};
}

it('keeps the name and all statistics through export and import', async () => {
  const {phone, document} = await exportTrack({name: 'Max & Mia <3'});
  const [{points}] = await phone.readTracks();
  const otherPhone = await createTestPhone();

  await otherPhone.importGpx({content: document});

  expect(await otherPhone.readTracks()).toMatchObject([
    {name: 'Max & Mia <3', ...summarizeTrack(points)},
  ]);
});

it.each([
  ['Rodeln 9/1 100%', 'Rodeln-9-1-100.gpx'],
  ['../x', 'x.gpx'],
])('writes %j as one file inside the export directory', async (name, expectedFileName) => {
  const {phone, track, paths} = await exportTrack({name});

  const {cachesDirectory} = phone.services.files;
  expect(paths).toEqual([`${cachesDirectory}/scratch/export-${track.id}/${expectedFileName}`]);
  expect(phone.device.listFiles()).toEqual(paths);
});

it('writes a waypoint that links to each attached photo', async () => {
  const {document} = await exportTrack({name: 'Alm', photoCount: 1});

  expect(document).toContain(
    '<wpt lat="47.2" lon="11.4"><time>2027-01-09T09:00:00.000Z</time>' +
      '<name>Alm 1</name><link href="Alm-1.jpg"/></wpt>',
  );
});

it('attaches photos that total exactly 20 MB', async () => {
  const {paths} = await exportTrack({name: 'Alm', photoCount: 2, photoSizeBytes: TEN_MB});

  expect(getFileNames(paths)).toEqual(['Alm.gpx', 'Alm-1.jpg', 'Alm-2.jpg']);
});

it('attaches only the GPX file, with its waypoints, above 20 MB', async () => {
  const result = await exportTrack({name: 'Alm', photoCount: 2, photoSizeBytes: TEN_MB + 1});

  expect(getFileNames(result.paths)).toEqual(['Alm.gpx']);
  expect(result.omitsPhotos).toBe(true);
  expect(result.document.match(/<wpt|<link/g)).toEqual(['<wpt', '<wpt']);
});

it('leaves out a photo whose file is lost', async () => {
  const phone = await createTestPhone();
  const track = await storeFinishedTrack(phone.services, {name: 'Alm', photoCount: 2});
  await phone.services.files.remove(phone.device.listFiles()[0]);

  const {paths} = await writeAttachments(phone.services, track);

  expect(getFileNames(paths)).toEqual(['Alm.gpx', 'Alm-1.jpg']);
});

describe('deletion', () => {
  it('leaves no row, photo or export file', async () => {
    const {phone, track} = await exportTrack({photoCount: 2});

    await deleteTrackData(phone.services, track.id);

    expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
  });

  it('leaves no exported copy of a deleted photo', async () => {
    const {phone, track} = await exportTrack({photoCount: 1});
    const [photo] = await listPhotos(phone.services.database, track.id);

    await removePhoto(phone.services, photo);

    expect(phone.device.listFiles()).toEqual([]);
  });

  it('removes the photos after the documents directory has moved', async () => {
    const {phone, track} = await exportTrack({photoCount: 2});
    const {documentsDirectory} = phone.services.files;
    await phone.relaunch();

    await deleteTrackData(phone.services, track.id);

    expect(phone.services.files.documentsDirectory).not.toBe(documentsDirectory);
    expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
  });

  it('keeps the other tracks and their photos', async () => {
    const {phone} = await exportTrack({photoCount: 1});
    const keptTracks = await phone.readTracks();
    const track = await storeFinishedTrack(phone.services, {photoCount: 1});

    await deleteTrackData(phone.services, track.id);

    expect(await phone.readTracks()).toEqual(keptTracks);
  });
});
