/**
 * Wraps a sql.js database in synchronous calls. It belongs to the device, so it outlives a process.
 *
 * @param {object} sqlJs The initialized sql.js module.
 * @param {{bytes?: Uint8Array, onWrite?: () => void}} [options] `bytes` is a database file.
 */
export function createSqlEngine(sqlJs, {bytes, onWrite = () => {}} = {}) {
  const database = new sqlJs.Database(bytes);
  const enableForeignKeys = () => database.run('PRAGMA foreign_keys = ON');

  function readRows({sql, params = []}) {
    const statement = database.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function writeRows(statement) {
    const rows = readRows(statement);
    onWrite();
    return rows;
  }

  function runTransaction(statements) {
    database.run('SAVEPOINT batch');
    try {
      statements.forEach(readRows);
      database.run('RELEASE batch');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
    onWrite();
  }

  function exportBytes() {
    const exportedBytes = database.export();
    // sql.js reopens the connection to export it, which resets every pragma.
    enableForeignKeys();
    return exportedBytes;
  }

  enableForeignKeys();
  return {readRows, writeRows, runTransaction, exportBytes};
}
