import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';

async function getSize(path) {
  const {size} = await fs.stat(path);
  return size;
}

async function readBytes(path, range) {
  if (range === undefined) {
    return fromBase64(await fs.readFile(path, 'base64'));
  }
  // Android rejects a read at the end of the file, and iOS reads all of it for a length of 0.
  const length = Math.min(range.length, (await getSize(path)) - range.offset);
  if (length <= 0) {
    return new Uint8Array(0);
  }
  return fromBase64(await fs.read(path, length, range.offset, 'base64'));
}

async function remove(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

// Android replaces an existing target of a copy or a move, and iOS rejects it.
async function copyFile(sourcePath, targetPath) {
  await remove(targetPath);
  await fs.copyFile(sourcePath, targetPath);
}

async function moveFile(sourcePath, targetPath) {
  await remove(targetPath);
  await fs.moveFile(sourcePath, targetPath);
}

async function listDirectory(path) {
  return (await fs.exists(path)) ? fs.readdir(path) : [];
}

function runDownloadJob(url, targetPath, signal) {
  return new Promise((resolve, reject) => {
    const job = fs.downloadFile({
      fromUrl: url,
      toFile: targetPath,
      // iOS never settles the promise of a download that it could resume.
      resumable: () => reject(new Error(`The download of ${url} was interrupted.`)),
    });

    function abortJob() {
      fs.stopDownload(job.jobId);
      reject(createAbortError(url));
    }

    signal?.addEventListener('abort', abortJob);
    job.promise.then(resolve, reject).then(() => signal?.removeEventListener('abort', abortJob));
  });
}

function createAbortError(url) {
  return Object.assign(new Error(`The download of ${url} was aborted.`), {name: 'AbortError'});
}

async function downloadFile(url, targetPath, {signal} = {}) {
  if (signal?.aborted) {
    throw createAbortError(url);
  }
  try {
    // iOS reports status 200 with no bytes written when it cannot store the file.
    const {statusCode, bytesWritten} = await runDownloadJob(url, targetPath, signal);
    if (statusCode !== 200 || bytesWritten === 0) {
      throw new Error(`GET ${url} returned status ${statusCode} and ${bytesWritten} bytes.`);
    }
  } catch (error) {
    await remove(targetPath);
    throw error;
  }
}

/** Converts an absolute path to a percent-encoded `file:` URL. */
export function convertPathToUrl(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** @type {import('../services/contracts').Files} */
export const files = {
  documentsDirectory: fs.DocumentDirectoryPath,
  cachesDirectory: fs.CachesDirectoryPath,
  exists: path => fs.exists(path),
  getSize,
  readBytes,
  readText: path => fs.readFile(path, 'utf8'),
  writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
  appendText: (path, text) => fs.appendFile(path, text, 'utf8'),
  copyFile,
  moveFile,
  remove,
  makeDirectory: path => fs.mkdir(path),
  listDirectory,
  downloadFile,
  getDisplayUri: convertPathToUrl,
};
