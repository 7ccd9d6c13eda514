import {unzipSync, zipSync} from 'fflate';

function getIsOutsideTarget(entryName) {
  return entryName.startsWith('/') || entryName.split('/').includes('..');
}

/** @returns {import('../../../src/services/contracts').Archive} */
export function createArchiveService({appProcess, fileSystem}) {
  function createZip(sourceDirectory, zipPath) {
    const entries = fileSystem
      .listFiles(sourceDirectory)
      .map(path => [path.slice(sourceDirectory.length + 1), fileSystem.readFile(path)]);
    fileSystem.writeFile(zipPath, zipSync(Object.fromEntries(entries)));
  }

  // Like the phone's library, it leaves the entries before a rejected one on disk.
  function extractZip(zipPath, targetDirectory) {
    const entries = Object.entries(unzipSync(fileSystem.readFile(zipPath)));
    fileSystem.makeDirectory(targetDirectory);
    for (const [entryName, bytes] of entries) {
      if (getIsOutsideTarget(entryName)) {
        throw new Error(`The zip entry "${entryName}" points outside ${targetDirectory}.`);
      }
      if (entryName.endsWith('/')) {
        fileSystem.makeDirectory(`${targetDirectory}/${entryName}`);
      } else {
        fileSystem.writeFileWithParents(`${targetDirectory}/${entryName}`, bytes);
      }
    }
  }

  function getUncompressedSize(zipPath) {
    let sizeBytes = 0;
    unzipSync(fileSystem.readFile(zipPath), {
      filter(entry) {
        sizeBytes += entry.originalSize;
        return false;
      },
    });
    return sizeBytes;
  }

  return {
    createZip: appProcess.guardWrite(createZip),
    extractZip: appProcess.guardWrite(extractZip),
    getUncompressedSize: appProcess.guardCall(getUncompressedSize),
  };
}
