import {decodeText, encodeContent} from '../textCodec';

/** @returns {import('../../../src/services/contracts').Files} */
export function createFilesService({appProcess, fileSystem, createDisplayUri}, http) {
  const {guardCall, guardWrite} = appProcess;
  const {readFile, writeFile} = fileSystem;

  function readBytes(path, range) {
    const bytes = readFile(path);
    return range ? bytes.slice(range.offset, range.offset + range.length) : bytes.slice();
  }

  function appendText(path, text) {
    const head = fileSystem.exists(path) ? readFile(path) : new Uint8Array();
    const tail = encodeContent(text);
    const bytes = new Uint8Array(head.length + tail.length);
    bytes.set(head);
    bytes.set(tail, head.length);
    writeFile(path, bytes);
  }

  function copyFile(sourcePath, targetPath) {
    writeFile(targetPath, readFile(sourcePath));
  }

  function moveFile(sourcePath, targetPath) {
    copyFile(sourcePath, targetPath);
    fileSystem.remove(sourcePath);
  }

  async function downloadFile(url, targetPath, {signal} = {}) {
    const response = await http.fetch(url, {signal});
    if (response.status !== 200) {
      throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    writeFile(targetPath, new Uint8Array(await response.arrayBuffer()));
  }

  return {
    documentsDirectory: fileSystem.documentsDirectory,
    cachesDirectory: fileSystem.cachesDirectory,
    exists: guardCall(fileSystem.exists),
    getSize: guardCall(path => readFile(path).length),
    readBytes: guardCall(readBytes),
    readText: guardCall(path => decodeText(readFile(path))),
    listDirectory: guardCall(fileSystem.listDirectory),
    writeText: guardWrite((path, text) => writeFile(path, encodeContent(text))),
    appendText: guardWrite(appendText),
    copyFile: guardWrite(copyFile),
    moveFile: guardWrite(moveFile),
    remove: guardWrite(fileSystem.remove),
    makeDirectory: guardWrite(fileSystem.makeDirectory),
    downloadFile: guardWrite(downloadFile),
    getDisplayUri: path => createDisplayUri(path, fileSystem.isFile(path) ? readFile(path) : null),
  };
}
