import SQLite from 'react-native-sqlite-storage';

/** The library reports most failures as plain `{message, code}` objects. */
function convertToError(failure) {
  return failure instanceof Error ? failure : new Error(failure.message);
}

function runQuery(connection, sql, params = []) {
  return new Promise((resolve, reject) => {
    connection.executeSql(
      sql,
      params,
      result => resolve(result.rows.raw()),
      failure => reject(convertToError(failure)),
    );
  });
}

/**
 * Sends each statement after the previous one has succeeded. The library's own `sqlBatch`
 * continues after a failure, and SQLite ends the transaction when the disk is full, so the
 * remaining statements would each be committed.
 */
function runBatch(connection, statements) {
  return new Promise((resolve, reject) => {
    let statementFailure = null;

    function queueStatement(transaction, index) {
      if (index === statements.length) {
        return;
      }
      transaction.executeSql(
        statements[index].sql,
        statements[index].params ?? [],
        () => queueStatement(transaction, index + 1),
        failure => {
          statementFailure = failure;
        },
      );
    }

    connection.transaction(
      transaction => queueStatement(transaction, 0),
      transactionFailure => reject(convertToError(statementFailure ?? transactionFailure)),
      resolve,
    );
  });
}

async function openConnection(name) {
  // On iOS, the default location is Library/LocalDatabase, which is excluded from backups.
  const connection = await new Promise((resolve, reject) => {
    SQLite.openDatabase({name, location: 'default'}, resolve, reject);
  });
  await runQuery(connection, 'PRAGMA foreign_keys = ON');
  return connection;
}

/**
 * Opens the file `name` on first use. After a failure to open it, the next call tries again.
 *
 * @returns {import('../services/contracts').Database}
 */
export function createDatabase(name) {
  let connectionPromise = null;

  function getConnection() {
    connectionPromise ??= openConnection(name).catch(error => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    executeQuery: async (sql, params) => runQuery(await getConnection(), sql, params),
    executeBatch: async statements => runBatch(await getConnection(), statements),
  };
}
