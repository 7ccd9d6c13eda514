import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {createTestPhone} from '../../dev/testing/createTestPhone';
import {readCatalogMeta, readRun} from './database/catalogRepository';
import {readFavoriteRunIds} from './database/favoriteRepository';
import {readPeaksInBounds} from './database/peakRepository';
import {listPhotos} from './database/photoRepository';
import {listSavedRuns} from './database/savedRunRepository';
import {listTrackPoints} from './database/trackPointRepository';
import {findOpenTrack, listFinishedTracks} from './database/trackRepository';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../dev/testing/fixtures');

const ALM = {name: 'Alm', source: 'recorded', runId: 'sample-1', pointCount: 41, rideCount: 1};
const PLAN = {name: 'Plan', source: 'imported', pointCount: 2, startedAtMs: null, ascentM: null};
const FIRST_ALM_POINT = {lat: 47.2, lon: 11.4, altM: 1200, timeMs: Date.UTC(2027, 0, 9, 9)};

const sortByName = tracks => [...tracks].sort((a, b) => a.name.localeCompare(b.name));

function listColumns(database) {
  return database.executeQuery(
    `SELECT tables.name AS tableName, columns.name, columns.type, columns."notnull"
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     ORDER BY tableName, columns.name`,
  );
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('the files of version %s', version => {
  const readFixture = name =>
    new Uint8Array(readFileSync(path.join(FIXTURES_DIRECTORY, version, name)));
  let database;

  beforeAll(async () => {
    const phone = await createTestPhone({databaseBytes: readFixture('database.sqlite')});
    database = phone.services.database;
  });

  it('migrate to the schema of a new installation', async () => {
    const newPhone = await createTestPhone();

    expect(await listColumns(database)).toEqual(await listColumns(newPhone.services.database));
  });

  it('keep the finished tracks with their points and photos', async () => {
    const [alm, plan] = sortByName(await listFinishedTracks(database));

    expect([alm, plan]).toMatchObject([ALM, PLAN]);
    expect((await listTrackPoints(database, alm.id))[0]).toMatchObject(FIRST_ALM_POINT);
    expect(await listPhotos(database, alm.id)).toHaveLength(2);
  });

  it('keep the paused recording', async () => {
    expect(await findOpenTrack(database)).toMatchObject({name: 'Paused ride', pointCount: 41});
  });

  it('keep the catalog and its peaks', async () => {
    const {region} = await readCatalogMeta(database);

    expect(await readRun(database, 'sample-1')).toMatchObject({name: 'Almbahn'});
    expect(await readPeaksInBounds(database, region.bounds)).toMatchObject([{name: 'Hochspitze'}]);
  });

  it('keep the favorites and the saved runs', async () => {
    expect(await readFavoriteRunIds(database)).toEqual(['sample-1']);
    expect(await listSavedRuns(database)).toMatchObject([{runId: 'sample-1', packId: 'pack-1'}]);
  });

  it('include a backup that restores', async () => {
    const phone = await createTestPhone();

    await phone.restore(readFixture('backup.zip'));

    const [alm, plan] = sortByName(await phone.readTracks());
    expect([alm, plan]).toMatchObject([ALM, PLAN]);
    expect(alm.points[0]).toMatchObject(FIRST_ALM_POINT);
    expect(alm.photos.map(photo => photo.text)).toEqual(['photo 0', 'photo 1']);
    expect(await readFavoriteRunIds(phone.services.database)).toEqual(['sample-1']);
  });
});
