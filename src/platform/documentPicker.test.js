import {copyFile} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';

import {describePlatform} from '../../dev/testing/native/describePlatform';
import {documentPicker} from './documentPicker';
import {files} from './files';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsLibrary').fsLibrary,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
  types: {allFiles: '*/*'},
}));

const CONTENT_URL = 'content://com.whatsapp.provider.media/item/5f1c-77';
const targetPath = `${files.cachesDirectory}/import.gpx`;

it('returns the name and size of the picked file', async () => {
  pick.mockResolvedValueOnce([{uri: CONTENT_URL, name: 'TOUR.GPX', size: 512}]);

  expect(await documentPicker.pickFile()).toMatchObject({name: 'TOUR.GPX', sizeBytes: 512});
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile()).toBeNull();
});

it('rejects on any other error', async () => {
  pick.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(documentPicker.pickFile()).rejects.toEqual({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
});

describePlatform('ios', () => {
  const inboxPath = `${files.documentsDirectory}/Älplbahn 100%.gpx`;
  const inboxUrl = `file://${files.documentsDirectory}/%C3%84lplbahn%20100%25.gpx`;

  beforeEach(() => files.writeText(inboxPath, '<gpx/>'));

  it('resolves a percent-encoded file URL', async () => {
    const file = await documentPicker.resolveFile(inboxUrl);

    expect(file).toMatchObject({name: 'Älplbahn 100%.gpx', sizeBytes: null});
  });

  it('moves the file out of the inbox', async () => {
    const file = await documentPicker.resolveFile(inboxUrl);
    await file.copyTo(targetPath);

    expect(await files.readText(targetPath)).toBe('<gpx/>');
    expect(await files.exists(inboxPath)).toBe(false);
  });
});

describePlatform('android', () => {
  it.each([
    [CONTENT_URL, null],
    ['content://com.example.files/document/primary%3ADownload%2FMy%20Tour.gpx', 'My Tour.gpx'],
    ['content://com.example.mail/attachment/tour.gpx?account=a.b', 'tour.gpx'],
  ])('takes the name of %s', async (url, expectedName) => {
    const file = await documentPicker.resolveFile(url);

    expect(file).toMatchObject({name: expectedName, sizeBytes: null});
  });

  it('copies from the unchanged content URL', async () => {
    copyFile.mockResolvedValueOnce(null);
    const file = await documentPicker.resolveFile(`${CONTENT_URL}%3A1`);
    await file.copyTo(targetPath);

    expect(copyFile).toHaveBeenCalledWith(`${CONTENT_URL}%3A1`, targetPath);
  });
});
