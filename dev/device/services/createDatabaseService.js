const MAX_PARAMETER_COUNT = 999;
const READ_PATTERN = /^\s*(SELECT|WITH|EXPLAIN|PRAGMA [^=]*$)/i;
const TYPED_BINDING_PATTERN = /^\s*(INSERT|UPDATE|DELETE)/i;

// Syntax that sql.js accepts and the SQLite 3.9 of Android 7 does not.
const NEWER_SYNTAX_PATTERN =
  /\bDO\s+(UPDATE|NOTHING)\b|\bOVER\s*\(|\bJSON_\w+\s*\(|\bRETURNING\b|\bNULLS\s+(FIRST|LAST)\b|\b(DROP|RENAME)\s+COLUMN\b|\bIIF\s*\(/i;

function validateStatement({sql, params = []}) {
  if (params.length > MAX_PARAMETER_COUNT) {
    throw new Error(`too many SQL variables: ${params.length}, limit ${MAX_PARAMETER_COUNT}`);
  }
  const invalidIndex = params.findIndex(
    param => !(param === null || typeof param === 'string' || Number.isFinite(param)),
  );
  if (invalidIndex >= 0) {
    throw new Error(`params[${invalidIndex}] is ${params[invalidIndex]} in: ${sql}`);
  }
  const newerSyntax = sql.match(NEWER_SYNTAX_PATTERN);
  if (newerSyntax) {
    throw new Error(`SQLite 3.9 does not support "${newerSyntax[0]}" in: ${sql}`);
  }
}

/** @returns {import('../../../src/services/contracts').Database} */
export function createDatabaseService({appProcess, getState, sqlEnginePromise}) {
  function prepareStatement({sql, params = []}) {
    validateStatement({sql, params});
    const bindsText = getState().platform === 'android' && !TYPED_BINDING_PATTERN.test(sql);
    return {sql, params: bindsText ? params.map(param => String(param ?? '')) : params};
  }

  async function getWritableEngine() {
    if (getState().isStorageFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    return sqlEnginePromise;
  }

  const readRows = appProcess.guardCall(async statement =>
    (await sqlEnginePromise).readRows(prepareStatement(statement)),
  );
  const writeRows = appProcess.guardWrite(async statement =>
    (await getWritableEngine()).writeRows(prepareStatement(statement)),
  );

  return {
    executeQuery: (sql, params) =>
      READ_PATTERN.test(sql) ? readRows({sql, params}) : writeRows({sql, params}),
    executeBatch: appProcess.guardWrite(async statements =>
      (await getWritableEngine()).runTransaction(statements.map(prepareStatement)),
    ),
  };
}
