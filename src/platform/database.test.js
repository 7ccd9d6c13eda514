import {NativeModules} from 'react-native';
import initSqlJs from 'sql.js';

import {createDatabase} from './database';

const INSERT_RUN = 'INSERT INTO run (id, name) VALUES (?, ?)';

let SQL, engine, database;
let databaseCount = 0;

function executeStatement({qid, sql, params}) {
  try {
    const [{columns, values} = {values: []}] = engine.exec(sql, params);
    const rows = values.map(row => Object.fromEntries(columns.map((name, i) => [name, row[i]])));
    // Android omits `rows` from an empty result.
    return {qid, type: 'success', result: rows.length > 0 ? {rows} : {}};
  } catch (error) {
    return {qid, type: 'error', result: {message: error.message}};
  }
}

// Like both native modules, it continues a batch after a failed statement.
NativeModules.SQLite = {
  open: jest.fn((options, onSuccess) => Promise.resolve().then(onSuccess)),
  backgroundExecuteSqlBatch: ({executes}, onSuccess) =>
    Promise.resolve(executes.map(executeStatement)).then(onSuccess),
};

beforeAll(async () => {
  SQL = await initSqlJs();
});

beforeEach(() => {
  engine = new SQL.Database();
  engine.run('CREATE TABLE run (id INTEGER PRIMARY KEY, name TEXT)');
  engine.run('CREATE TABLE photo (run_id INTEGER REFERENCES run (id))');
  databaseCount += 1;
  database = createDatabase(`test-${databaseCount}.db`);
});

function selectRuns() {
  return database.executeQuery('SELECT * FROM run');
}

it('stores and returns numbers, text and null', async () => {
  await database.executeBatch([
    {sql: INSERT_RUN, params: [1, 'Älplbahn']},
    {sql: INSERT_RUN, params: [2, null]},
  ]);

  expect(await selectRuns()).toEqual([
    {id: 1, name: 'Älplbahn'},
    {id: 2, name: null},
  ]);
});

it('resolves an empty batch', async () => {
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

it('opens the location that iOS excludes from backups', async () => {
  await selectRuns();

  expect(NativeModules.SQLite.open.mock.lastCall[0].dblocation).toBe('nosync');
});

it('enforces foreign keys', async () => {
  const batch = database.executeBatch([{sql: 'INSERT INTO photo VALUES (?)', params: [7]}]);

  await expect(batch).rejects.toThrow('FOREIGN KEY constraint failed');
});

it('commits user_version with its batch', async () => {
  await database.executeBatch([{sql: 'PRAGMA user_version = 3'}]);

  expect(await database.executeQuery('PRAGMA user_version')).toEqual([{user_version: 3}]);
});

it('rolls back a failed batch, user_version included', async () => {
  const batch = database.executeBatch([
    {sql: INSERT_RUN, params: [1, 'Älplbahn']},
    {sql: 'PRAGMA user_version = 3'},
    {sql: 'INSERT INTO missing VALUES (1)'},
  ]);

  await expect(batch).rejects.toThrow('no such table');
  expect(await selectRuns()).toEqual([]);
  expect(await database.executeQuery('PRAGMA user_version')).toEqual([{user_version: 0}]);
});

it('stores nothing of a batch whose transaction ends on a full disk', async () => {
  engine.run('PRAGMA max_page_count = 5');
  const batch = database.executeBatch([
    {sql: INSERT_RUN, params: [1, 'x'.repeat(100_000)]},
    {sql: INSERT_RUN, params: [2, 'Älplbahn']},
  ]);

  await expect(batch).rejects.toThrow('database or disk is full');
  expect(await selectRuns()).toEqual([]);
});

it('rejects an invalid query with an Error', async () => {
  await expect(database.executeQuery('SELECT * FROM missing')).rejects.toBeInstanceOf(Error);
});

it('opens the database again after a failure', async () => {
  NativeModules.SQLite.open.mockImplementationOnce((options, onSuccess, onError) =>
    Promise.resolve("Can't open database.").then(onError),
  );

  await expect(selectRuns()).rejects.toThrow('Could not open database');
  expect(await selectRuns()).toEqual([]);
});
