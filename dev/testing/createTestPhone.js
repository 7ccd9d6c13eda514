import {migrateDatabase} from '../../src/data/database/migrations';
import {listPhotos} from '../../src/data/database/photoRepository';
import {listTrackPoints} from '../../src/data/database/trackPointRepository';
import {listFinishedTracks} from '../../src/data/database/trackRepository';
import {createBackup} from '../../src/data/transfer/backupCreation';
import {restoreBackup} from '../../src/data/transfer/backupRestoration';
import {readExternalGpx, storeImportedTrack} from '../../src/data/transfer/gpxImport';
import {initializeTracks} from '../../src/store/tracksSlice';
import {createTestServices} from './createTestServices';

const ignoreProgress = () => {};

/** Creates a simulated phone with a migrated database, and the file operations that run on it. */
export async function createTestPhone(options) {
  const {services, device} = createTestServices(options);
  await migrateDatabase(services.database);

  function pickFile(file) {
    device.setNextPickedFile({name: null, ...file});
    return phone.services.documentPicker.pickFile();
  }

  async function readTrackContent(track) {
    const {database, files} = phone.services;
    const photos = [];
    for (const {fileUri, lat, lon, takenAtMs} of await listPhotos(database, track.id)) {
      const text = await files.readText(`${files.documentsDirectory}/${fileUri}`);
      photos.push({lat, lon, takenAtMs, text});
    }
    return {...track, photos, points: await listTrackPoints(database, track.id)};
  }

  const phone = {
    services,
    device,

    async importGpx(file, reportProgress = ignoreProgress) {
      const content = await readExternalGpx(
        phone.services.files,
        await pickFile(file),
        ignoreProgress,
      );
      return storeImportedTrack(phone.services, content, reportProgress);
    },

    async backUp() {
      return device.readFile(await createBackup(phone.services, ignoreProgress));
    },

    async restore(content, reportProgress = ignoreProgress) {
      return restoreBackup(phone.services, await pickFile({content}), reportProgress);
    },

    /** Starts a new process and runs the clean-up of a launch. */
    async relaunch() {
      phone.services = device.launch();
      await initializeTracks()(() => {}, null, phone.services);
    },

    /** Returns the finished tracks with their points and the text of their photo files. */
    async readTracks() {
      return Promise.all((await listFinishedTracks(phone.services.database)).map(readTrackContent));
    },

    /** Counts all that is stored, hidden rows and temporary files included. */
    async countStoredItems() {
      const [rowCounts] = await phone.services.database.executeQuery(
        `SELECT (SELECT COUNT(*) FROM tracks) AS trackCount,
                (SELECT COUNT(*) FROM track_point_chunks) AS chunkCount,
                (SELECT COUNT(*) FROM photos) AS photoCount`,
      );
      return {...rowCounts, fileCount: device.listFiles().length};
    },
  };
  return phone;
}

export const NOTHING_STORED = {trackCount: 0, chunkCount: 0, photoCount: 0, fileCount: 0};
