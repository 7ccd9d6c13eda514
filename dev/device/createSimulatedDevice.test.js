import {strToU8, zipSync} from 'fflate';
import {createTestServices} from '../testing/createTestServices';
import {createFix} from '../testing/factories';

const CREATE_TABLE = 'CREATE TABLE notes (id INTEGER PRIMARY KEY)';
const insertNote = id => ({sql: 'INSERT INTO notes VALUES (?)', params: [id]});
const NOTIFICATION = {title: 'Recording', body: '', channelName: 'Recording'};

describe('database', () => {
  it('rolls back a batch in which one statement fails', async () => {
    const {database} = createTestServices().services;
    await database.executeQuery(CREATE_TABLE);

    await expect(database.executeBatch([insertNote(1), insertNote(1)])).rejects.toThrow('UNIQUE');

    expect(await database.executeQuery('SELECT id FROM notes')).toEqual([]);
  });

  it('rejects a statement with 1,000 parameters', async () => {
    const {database} = createTestServices().services;
    const params = Array(1000).fill(1);

    await expect(database.executeQuery(`SELECT ${params.map(() => '?')}`, params)).rejects.toThrow(
      'too many SQL variables',
    );
  });

  it('rejects an upsert, which Android 7 lacks', async () => {
    const {database} = createTestServices().services;

    await expect(
      database.executeQuery('INSERT INTO notes VALUES (1) ON CONFLICT DO NOTHING'),
    ).rejects.toThrow('SQLite 3.9');
  });

  it('binds the parameters of a SELECT as text on Android', async () => {
    const {database} = createTestServices({platform: 'android'}).services;

    expect(await database.executeQuery('SELECT typeof(?) AS type', [1])).toEqual([{type: 'text'}]);
  });

  it('enforces foreign keys after an export', async () => {
    const {services, device} = createTestServices();

    await device.exportDatabase();

    expect(await services.database.executeQuery('PRAGMA foreign_keys')).toEqual([
      {foreign_keys: 1},
    ]);
  });
});

describe('files', () => {
  it('rejects a write whose parent directory is missing', async () => {
    const {files} = createTestServices().services;

    await expect(files.writeText(`${files.cachesDirectory}/a/b.txt`, '')).rejects.toThrow('ENOENT');
  });

  it('removes a directory without its sibling of the same prefix', async () => {
    const {services, device} = createTestServices();
    const {cachesDirectory} = services.files;
    device.writeFile(`${cachesDirectory}/track/1.jpg`, '');
    device.writeFile(`${cachesDirectory}/track-2/1.jpg`, '');

    await services.files.remove(`${cachesDirectory}/track`);

    expect(device.listFiles()).toEqual([`${cachesDirectory}/track-2/1.jpg`]);
  });

  it('rejects a write while the storage is full', async () => {
    const {files} = createTestServices({isStorageFull: true}).services;

    await expect(files.writeText(`${files.cachesDirectory}/a.txt`, '')).rejects.toThrow('ENOSPC');
  });

  it('rejects a zip entry that points outside the target directory', async () => {
    const {services, device} = createTestServices();
    const zipPath = `${services.files.cachesDirectory}/backup.zip`;
    device.writeFile(zipPath, zipSync({'../escaped.txt': strToU8('text')}));

    await expect(services.archive.extractZip(zipPath, `${zipPath}.d`)).rejects.toThrow('outside');
  });

  it('rejects an attachment outside the caches directory', async () => {
    const {services, device} = createTestServices();
    const path = `${services.files.documentsDirectory}/photo.jpg`;
    device.writeFile(path, '');

    await expect(services.share.shareFiles({title: '', paths: [path]})).rejects.toThrow(
      'cachesDirectory',
    );
  });
});

describe('launch', () => {
  it('moves the documents directory together with its files', async () => {
    const {services, device} = createTestServices();
    const previousPath = `${services.files.documentsDirectory}/a.txt`;
    await services.files.writeText(previousPath, 'Füssen');

    const {files} = device.launch();

    expect(await files.exists(previousPath)).toBe(false);
    expect(await files.readText(`${files.documentsDirectory}/a.txt`)).toBe('Füssen');
  });

  it('keeps the writes before a kill and none after it', async () => {
    const {services, device} = createTestServices();
    await services.database.executeQuery(CREATE_TABLE);
    async function insertNotes() {
      for (const id of [1, 2, 3]) {
        await services.database.executeBatch([insertNote(id)]);
      }
    }

    await Promise.race([device.killAfterWrites(2), insertNotes()]);

    const rows = await device.launch().database.executeQuery('SELECT id FROM notes');
    expect(rows).toEqual([{id: 1}, {id: 2}]);
  });
});

describe('location', () => {
  function startWatch() {
    const {services, device} = createTestServices({
      permissions: {location: 'granted'},
      position: null,
    });
    const [onFix, onError] = [jest.fn(), jest.fn()];
    services.location.watchFixes(onFix, onError);
    return {services, device, onFix, onError};
  }

  it('delivers no fix in the background without the background task', () => {
    const {device, onFix} = startWatch();
    device.setForeground(false);

    device.emitFixes([createFix()]);

    expect(onFix).not.toHaveBeenCalled();
  });

  it('delivers fixes in the background while the background task runs', async () => {
    const {services, device, onFix} = startWatch();
    await services.backgroundTask.start(NOTIFICATION);
    device.setForeground(false);
    const fix = createFix();

    device.emitFixes([fix]);

    expect(onFix).toHaveBeenCalledWith(fix);
  });

  it('reports a revoked permission once', () => {
    const {device, onError} = startWatch();

    device.setPermission('location', 'blocked');
    device.setConnected(false);

    expect(onError.mock.calls).toEqual([['denied']]);
  });
});

describe('http', () => {
  it('answers 304 to the ETag of an unchanged catalog', async () => {
    const {http, config} = createTestServices().services;
    const url = `${config.serverUrl}/catalog`;
    const etag = (await http.fetch(url)).headers.get('ETag');

    const response = await http.fetch(url, {headers: {'If-None-Match': etag}});

    expect(response.status).toBe(304);
  });

  it('ends a request to a silent server when the caller aborts', async () => {
    const {http, config} = createTestServices({serverMode: 'timeout'}).services;
    const controller = new AbortController();
    const responsePromise = http.fetch(`${config.serverUrl}/catalog`, {signal: controller.signal});

    controller.abort();

    await expect(responsePromise).rejects.toMatchObject({name: 'AbortError'});
  });
});
