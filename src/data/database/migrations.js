import {catalogSchema} from './schema/catalogSchema';
import {offlineSchema} from './schema/offlineSchema';
import {peakSchema} from './schema/peakSchema';
import {trackSchema} from './schema/trackSchema';

// The entry at index N upgrades schema version N to N + 1. A released entry never changes.
const MIGRATIONS = [[...catalogSchema, ...peakSchema, ...offlineSchema, ...trackSchema]];

/** Applies each missing migration in one transaction with its version number. */
export async function migrateDatabase(database) {
  const [{user_version: storedVersion}] = await database.executeQuery('PRAGMA user_version');
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map(sql => ({sql})));
  }
}
