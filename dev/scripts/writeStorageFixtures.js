// Usage: npm run fixtures:storage -- NAME
//
// Writes a database and a backup in the current formats to dev/testing/fixtures/NAME/. Run it for
// each release that changes either format. storageFixtures.test.js opens all of them.
import {mkdir, writeFile} from 'node:fs/promises';
import {replaceCatalog} from '../../src/data/database/catalogRepository';
import {writeFavorite} from '../../src/data/database/favoriteRepository';
import {replacePeaks} from '../../src/data/database/peakRepository';
import {writeSavedRun} from '../../src/data/database/savedRunRepository';
import {updateTrack} from '../../src/data/database/trackRepository';
import {createPhoneWithTracks} from '../testing/backupArchives';
import {createCatalog, createRun} from '../testing/factories';
import {storeFinishedTrack} from '../testing/storeFinishedTrack';

const RUN = createRun({id: 'sample-1', name: 'Almbahn'});
const PEAK = {id: 'peak-1', name: 'Hochspitze', lat: 47.25, lon: 11.45, altM: 2400};

async function storeGuideData(database) {
  const {version, region} = createCatalog({runs: [RUN]});
  const {bounds, tilesetVersion} = region;
  const meta = {version, etag: null, fetchedAt: '2027-01-09T08:00:00.000Z', region};
  await replaceCatalog(database, meta, [RUN]);
  await replacePeaks(database, {etag: null, bounds}, [PEAK]);
  await writeFavorite(database, RUN.id, true);
  await writeSavedRun(database, {
    runId: RUN.id,
    name: RUN.name,
    tilesetVersion,
    packId: 'pack-1',
    bounds,
    directory: 'runs/pack-1',
    imagePaths: {},
    sizeBytes: 1_000_000,
  });
}

async function writeFixtures(name) {
  if (!name) {
    throw new Error('Usage: npm run fixtures:storage -- NAME');
  }
  const phone = await createPhoneWithTracks();
  const {database} = phone.services;
  const openTrack = await storeFinishedTrack(phone.services, {name: 'Paused ride'});
  await updateTrack(database, openTrack.id, {state: 'paused'});
  await storeGuideData(database);

  const directory = `dev/testing/fixtures/${name}`;
  await mkdir(directory, {recursive: true});
  await writeFile(`${directory}/backup.zip`, await phone.backUp());
  await writeFile(`${directory}/database.sqlite`, await phone.device.exportDatabase());
}

writeFixtures(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
