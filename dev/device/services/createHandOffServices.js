const ATTACHMENT_NAME_PATTERN = /^[\x21-\x7e]+$/;

/** Creates the services that exchange data with other apps: `documentPicker`, `share`, `links`. */
export function createHandOffServices(context) {
  const {appProcess, fileSystem, getState, recordEffect, externalFiles, chooseFile} = context;
  const {guardCall, guardWrite} = appProcess;

  function describeExternalFile({name, bytes, sizeBytes = bytes.length}) {
    let isCopied = false;
    function copyTo(targetPath) {
      if (isCopied) {
        throw new Error('ExternalFile.copyTo can be called once.');
      }
      isCopied = true;
      fileSystem.writeFile(targetPath, bytes);
    }
    return {name, sizeBytes, copyTo: guardWrite(copyTo)};
  }

  async function pickFile() {
    const file = await chooseFile();
    return file ? describeExternalFile(file) : null;
  }

  function resolveFile(url) {
    if (!externalFiles.has(url)) {
      throw new Error(`No app provides a file at ${url}.`);
    }
    return describeExternalFile(externalFiles.get(url));
  }

  function readAttachment(path) {
    const name = path.slice(path.lastIndexOf('/') + 1);
    if (!fileSystem.listFiles(fileSystem.cachesDirectory).includes(path)) {
      throw new Error(`The attachment ${path} is not a file in cachesDirectory.`);
    }
    if (!ATTACHMENT_NAME_PATTERN.test(name)) {
      throw new Error(`The attachment name "${name}" is not ASCII without spaces.`);
    }
    return {name, path, bytes: fileSystem.readFile(path)};
  }

  function composeEmail({subject, body, paths}) {
    const attachments = paths.map(readAttachment);
    if (!getState().hasMailAccount) {
      return 'noAccount';
    }
    recordEffect('mails', {subject, body, attachments});
    return 'opened';
  }

  function openUrl(url) {
    if (!getState().canOpenUrls) {
      throw new Error(`No app handles ${url}.`);
    }
    recordEffect('openedUrls', url);
  }

  return {
    documentPicker: {pickFile: guardCall(pickFile), resolveFile: guardCall(resolveFile)},
    share: {
      composeEmail: guardCall(composeEmail),
      shareFiles: guardCall(({title, paths}) =>
        recordEffect('shares', {title, attachments: paths.map(readAttachment)}),
      ),
      shareText: guardCall(text => recordEffect('shares', {text})),
    },
    links: {
      openUrl: guardCall(openUrl),
      getInitialUrl: guardCall(() => getState().initialUrl),
      subscribe: listener => appProcess.subscribe('link', listener),
    },
  };
}
