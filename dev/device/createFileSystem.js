const DIRECTORY_MARKER = 'directory';
const ROOT_DIRECTORY_KEYS = ['/Documents', '/Caches', '/tmp'];

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

function resolveDotSegments(path) {
  const segments = [];
  for (const segment of path.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return `/${segments.join('/')}`;
}

/**
 * Creates a synchronous file system for the app's sandbox. Entries are stored relative to
 * `containerPath`, so they move with it, and a path from an earlier launch no longer resolves.
 *
 * @param {object} bucket A storage bucket.
 * @param {string} containerPath
 */
export function createFileSystem(bucket, containerPath) {
  function convertToKey(path) {
    const resolvedPath = resolveDotSegments(path);
    const isInContainer = path.startsWith('/') && resolvedPath.startsWith(`${containerPath}/`);
    return isInContainer ? resolvedPath.slice(containerPath.length) : null;
  }

  const isDirectoryKey = key =>
    ROOT_DIRECTORY_KEYS.includes(key) || bucket.get(key) === DIRECTORY_MARKER;
  const exists = path => isDirectoryKey(convertToKey(path)) || bucket.has(convertToKey(path));
  const isFile = path => exists(path) && !isDirectoryKey(convertToKey(path));

  function getDescendantKeys(path) {
    const prefix = `${convertToKey(path)}/`;
    return bucket.keys().filter(key => key.startsWith(prefix));
  }

  function readFile(path) {
    if (!isFile(path)) {
      throw new Error(`ENOENT: no such file, open '${path}'`);
    }
    return bucket.get(convertToKey(path));
  }

  function writeFile(path, bytes) {
    const key = convertToKey(path);
    if (key === null || !isDirectoryKey(getParentPath(key))) {
      throw new Error(`ENOENT: no parent directory, open '${path}'`);
    }
    if (isDirectoryKey(key)) {
      throw new Error(`EISDIR: illegal operation on a directory, open '${path}'`);
    }
    bucket.set(key, bytes);
  }

  function makeDirectory(path) {
    const key = convertToKey(path);
    if (key === null || isFile(path)) {
      throw new Error(`EACCES: cannot create the directory '${path}'`);
    }
    if (!isDirectoryKey(key)) {
      makeDirectory(containerPath + getParentPath(key));
      bucket.set(key, DIRECTORY_MARKER);
    }
  }

  function writeFileWithParents(path, bytes) {
    makeDirectory(getParentPath(path));
    writeFile(path, bytes);
  }

  function remove(path) {
    if (exists(path)) {
      [...getDescendantKeys(path), convertToKey(path)].forEach(key => bucket.delete(key));
    }
  }

  function listDirectory(path) {
    const directoryKey = convertToKey(path);
    return getDescendantKeys(path)
      .filter(key => getParentPath(key) === directoryKey)
      .map(key => key.slice(directoryKey.length + 1));
  }

  /** Returns the absolute paths of the files below `path`, by default of the whole sandbox. */
  function listFiles(path) {
    const keys = path === undefined ? bucket.keys() : getDescendantKeys(path);
    return keys.filter(key => !isDirectoryKey(key)).map(key => containerPath + key);
  }

  return {
    documentsDirectory: `${containerPath}/Documents`,
    cachesDirectory: `${containerPath}/Caches`,
    temporaryDirectory: `${containerPath}/tmp`,
    exists,
    isFile,
    readFile,
    writeFile,
    writeFileWithParents,
    makeDirectory,
    remove,
    listDirectory,
    listFiles,
  };
}
