import {errorCodes, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {files} from './files';

const FILE_URL_PREFIX = 'file://';
const FILE_NAME_PATTERN = /[^/:]+\.\w{2,4}$/;

function convertUrlToPath(url) {
  return decodeURIComponent(url.slice(FILE_URL_PREFIX.length));
}

async function copyExternalFile(url, targetPath) {
  const source = url.startsWith(FILE_URL_PREFIX) ? convertUrlToPath(url) : url;
  // iOS has already copied the file into the app's inbox, where it would otherwise remain.
  const transferFile = Platform.OS === 'ios' ? files.moveFile : files.copyFile;
  await transferFile(source, targetPath);
}

function createExternalFile(url, name, sizeBytes) {
  return {name, sizeBytes, copyTo: targetPath => copyExternalFile(url, targetPath)};
}

async function pickFile() {
  try {
    // Providers disagree on the type of a GPX file, so a type filter would hide valid files.
    const [{uri, name, size}] = await pick({mode: 'import', type: [types.allFiles]});
    return createExternalFile(uri, name ?? null, size ?? null);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function resolveFile(url) {
  if (url.startsWith(FILE_URL_PREFIX)) {
    // With a size, a file that is too large would be refused unmoved, and stay in the inbox.
    return createExternalFile(url, convertUrlToPath(url).split('/').pop(), null);
  }
  // A `content:` URL ends in the file's name for some providers, and in an id for others.
  const [urlWithoutQuery] = url.split('?');
  const name = decodeURIComponent(urlWithoutQuery).match(FILE_NAME_PATTERN)?.[0] ?? null;
  return createExternalFile(url, name, null);
}

/** @type {import('../services/contracts').DocumentPicker} */
export const documentPicker = {pickFile, resolveFile};
