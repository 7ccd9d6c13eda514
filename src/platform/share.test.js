import {NativeModules} from 'react-native';

import {describePlatform} from '../../dev/testing/native/describePlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));

const nativeModule = {
  getConstants: () => ({EMAIL: 'email'}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({success: true, message: 'com.example.mail'})),
  shareSingle: jest.fn(async () => [true, '']),
};
NativeModules.RNShare = nativeModule;
// The library reads its native module when it loads.
const {share} = require('./share');

const MAIL = {subject: 'Älplbahn', body: 'My track', paths: ['/caches/a.gpx', '/caches/1.jpg']};
const EXPECTED_MAIL_OPTIONS = {
  subject: 'Älplbahn',
  message: 'My track',
  urls: ['file:///caches/a.gpx', 'file:///caches/1.jpg'],
};

it('shares files by their URLs', async () => {
  await share.shareFiles({title: 'Backup', paths: ['/caches/backup.zip']});

  expect(nativeModule.open.mock.lastCall[0].urls).toEqual(['file:///caches/backup.zip']);
});

it('shares text as the message', async () => {
  await share.shareText('47.2692, 11.4041');

  expect(nativeModule.open.mock.lastCall[0].message).toBe('47.2692, 11.4041');
});

it('resolves when the user cancels', async () => {
  nativeModule.open.mockResolvedValueOnce({success: false, message: 'CANCELED'});

  await expect(share.shareText('47.2692, 11.4041')).resolves.toBeUndefined();
});

describePlatform('ios', () => {
  it('opens the mail composer with the attachments', async () => {
    expect(await share.composeEmail(MAIL)).toBe('opened');
    expect(nativeModule.shareSingle).toHaveBeenCalledWith({
      ...EXPECTED_MAIL_OPTIONS,
      social: 'email',
    });
  });

  it('reports a missing mail account', async () => {
    nativeModule.shareSingle.mockRejectedValueOnce({code: 'com.rnshare'});

    expect(await share.composeEmail(MAIL)).toBe('noAccount');
  });

  it('rejects when an attachment is unreadable', async () => {
    nativeModule.shareSingle.mockRejectedValueOnce({code: 'no data'});

    await expect(share.composeEmail(MAIL)).rejects.toEqual({code: 'no data'});
  });
});

describePlatform('android', () => {
  it('opens the chooser with the mail and its attachments', async () => {
    expect(await share.composeEmail(MAIL)).toBe('opened');
    expect(nativeModule.open.mock.lastCall[0]).toMatchObject(EXPECTED_MAIL_OPTIONS);
  });
});
