import {strToU8, unzipSync, zipSync} from 'fflate';
import {createPhoneWithTracks, editBackup} from '../../../dev/testing/backupArchives';
import {NOTHING_STORED, createTestPhone} from '../../../dev/testing/createTestPhone';
import {createTrackDocument} from '../../../dev/testing/gpxDocuments';
import {storeFinishedTrack} from '../../../dev/testing/storeFinishedTrack';
import {readFavoriteRunIds, writeFavorite} from '../database/favoriteRepository';
import {findOpenTrack, updateTrack} from '../database/trackRepository';

let oldPhone;
let backup;

beforeAll(async () => {
  oldPhone = await createPhoneWithTracks();
  await writeFavorite(oldPhone.services.database, 'sample-1', true);
  backup = await oldPhone.backUp();
});

const findAlm = manifest => manifest.tracks.find(track => track.name === 'Alm');

it('holds a manifest, one GPX file per track, and the photos', () => {
  const names = Object.keys(unzipSync(backup)).map(name => name.replace(/^tracks\/\d-/, ''));

  expect(names.sort()).toEqual([
    'Alm/Alm-1.jpg',
    'Alm/Alm-2.jpg',
    'Alm/Alm.gpx',
    'Plan/Plan.gpx',
    'manifest.json',
  ]);
});

it('restores every track, point and photo on a new phone', async () => {
  const newPhone = await createTestPhone();

  const counts = await newPhone.restore(backup);

  expect(counts).toEqual({restoredCount: 2, existingCount: 0, favoriteCount: 1});
  expect(await newPhone.readTracks()).toEqual(await oldPhone.readTracks());
});

it('adds its favorites to those of the phone', async () => {
  const phone = await createTestPhone();
  const {database} = phone.services;
  await writeFavorite(database, 'sample-2', true);

  await phone.restore(backup);

  expect((await readFavoriteRunIds(database)).sort()).toEqual(['sample-1', 'sample-2']);
});

it('leaves an open recording as it is', async () => {
  const phone = await createTestPhone();
  const {database} = phone.services;
  const {id} = await storeFinishedTrack(phone.services, {photoCount: 1});
  await updateTrack(database, id, {state: 'recording'});
  const openTrack = await findOpenTrack(database);

  await phone.restore(backup);

  expect(await findOpenTrack(database)).toEqual(openTrack);
});

it('writes no row if a restore is cancelled during extraction', async () => {
  const phone = await createTestPhone();
  const executeBatch = jest.spyOn(phone.services.database, 'executeBatch');
  const cancel = () => Promise.reject(new Error('cancelled'));

  await expect(phone.restore(backup, cancel)).rejects.toThrow('cancelled');
  expect(executeBatch).not.toHaveBeenCalled();
});

it('adds nothing when it is restored twice', async () => {
  const phone = await createTestPhone();
  await phone.restore(backup);
  const storedItems = await phone.countStoredItems();

  expect(await phone.restore(backup)).toEqual({
    restoredCount: 0,
    existingCount: 2,
    favoriteCount: 0,
  });
  expect(await phone.countStoredItems()).toEqual(storedItems);
});

it('skips a GPX file that was imported on both phones', async () => {
  const phone = await createTestPhone();
  await phone.importGpx({content: createTrackDocument({nameXml: 'Renamed'})});

  expect(await phone.restore(backup)).toEqual({
    restoredCount: 1,
    existingCount: 1,
    favoriteCount: 1,
  });
});

it('restores a track whose deletion is incomplete', async () => {
  const phone = await createTestPhone();
  await phone.restore(backup);
  const tracks = await phone.readTracks();
  await updateTrack(phone.services.database, tracks[0].id, {state: 'staged'});

  await phone.restore(backup);

  expect(await phone.readTracks()).toEqual(tracks);
});

it('keeps tracks of the same name, and a track without points', async () => {
  const phone = await createTestPhone();
  await storeFinishedTrack(phone.services, {photoCount: 1});
  await storeFinishedTrack(phone.services, {points: []});
  const newPhone = await createTestPhone();

  await newPhone.restore(await phone.backUp());

  expect(await newPhone.readTracks()).toEqual(await phone.readTracks());
});

it('changes nothing if a restore is cancelled after the first track', async () => {
  const phone = await createTestPhone();
  const cancelLate = fraction => (fraction > 0.9 ? Promise.reject(new Error('cancelled')) : null);

  await expect(phone.restore(backup, cancelLate)).rejects.toThrow('cancelled');
  expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
  expect(await readFavoriteRunIds(phone.services.database)).toEqual([]);
});

describe('a refused archive changes nothing', () => {
  async function expectRefusal(content, reason) {
    const phone = await createTestPhone();
    await expect(phone.restore(content)).rejects.toMatchObject({reason});
    expect(await phone.countStoredItems()).toEqual(NOTHING_STORED);
  }

  it.each([
    ['a text file', () => 'Milk, eggs, bread'],
    ['a truncated zip', () => backup.slice(0, backup.length / 2)],
    ['another zip', () => zipSync({'notes.txt': strToU8('notes')})],
    ['a zip with another manifest', () => zipSync({'manifest.json': strToU8('null')})],
  ])('%s', (_, createContent) => expectRefusal(createContent(), 'notBackup'));

  it.each([
    ['a newer version', 'newerBackup', ({manifest}) => (manifest.version = 2)],
    [
      'an entry outside the archive',
      'notUnpacked',
      ({entries}) => (entries['../x'] = strToU8('x')),
    ],
    ['a zip bomb', 'damagedBackup', ({entries}) => (entries.x = new Uint8Array(5_000_000))],
  ])('%s', (_, reason, edit) => expectRefusal(editBackup(backup, edit), reason));

  it.each([
    ['a path outside the archive', alm => (alm.photos[0].path = '../../../documents/a.jpg')],
    ['an id that is a path', alm => (alm.id = '..')],
    ['a photo that is listed twice', alm => alm.photos.push(alm.photos[0])],
    ['a blank name', alm => (alm.name = ' ')],
    ['a missing photo', (alm, entries) => delete entries[alm.photos[1].path]],
    ['a truncated photo', (alm, entries) => (entries[alm.photos[1].path] = strToU8('p'))],
    [
      'a truncated GPX file',
      (alm, entries) => (entries[alm.path] = entries[alm.path].slice(0, 900)),
    ],
    ['a wrong point count', alm => (alm.pointCount += 1)],
  ])('%s', (_, edit) => {
    const content = editBackup(backup, ({entries, manifest}) => edit(findAlm(manifest), entries));
    return expectRefusal(content, 'damagedBackup');
  });
});

describe('the backup file in the cache', () => {
  const listZipFiles = phone => phone.device.listFiles().filter(path => path.endsWith('.zip'));

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['stays at a launch on the same day', 20, 1],
    ['is removed at a launch on a later day', 30, 0],
  ])('%s', async (_, launchHour, expectedCount) => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 9, 12).getTime());
    const phone = await createPhoneWithTracks();
    await phone.backUp();
    clock.mockReturnValue(new Date(2027, 0, 9, launchHour).getTime());

    await phone.relaunch();

    expect(listZipFiles(phone)).toHaveLength(expectedCount);
  });
});
