import {NativeModules, Platform} from 'react-native';

import {IS_IOS, describePlatform} from '../../dev/testing/native/describePlatform';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

const nativeModule = {
  check: jest.fn(async () => 'denied'),
  request: jest.fn(async () => 'granted'),
  requestMultiple: jest.fn(),
  openSettings: jest.fn(),
};
NativeModules.RNPermissions = nativeModule;
const getVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
// The library reads its native module and the platform version when it loads.
const {createPermissions} = require('./permissions');

const runWithSystemDialog = jest.fn(operation => operation());
const permissions = createPermissions(runWithSystemDialog);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['location', 'ios.permission.LOCATION_WHEN_IN_USE', FINE_LOCATION],
  [
    'backgroundLocation',
    'ios.permission.LOCATION_ALWAYS',
    'android.permission.ACCESS_BACKGROUND_LOCATION',
  ],
  ['camera', 'ios.permission.CAMERA', 'android.permission.CAMERA'],
])('checks the permission for %s', async (name, iosPermission, androidPermission) => {
  await permissions.check(name);

  expect(nativeModule.check).toHaveBeenCalledWith(IS_IOS ? iosPermission : androidPermission);
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the result %s as %s', async (result, expectedStatus) => {
  nativeModule.request.mockResolvedValueOnce(result);

  expect(await permissions.request('camera')).toBe(expectedStatus);
});

it('marks a request as a system dialog', async () => {
  await permissions.request('camera');

  expect(runWithSystemDialog).toHaveBeenCalledTimes(1);
});

it("opens the app's settings", async () => {
  await permissions.openSettings();

  expect(nativeModule.openSettings).toHaveBeenCalledWith('application');
});

describePlatform('ios', () => {
  it('grants notifications without a dialog', async () => {
    expect(await permissions.request('notifications')).toBe('granted');
    expect(nativeModule.request).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  it('requests precise and approximate location together, and needs precise', async () => {
    const results = {[FINE_LOCATION]: 'denied', [COARSE_LOCATION]: 'granted'};
    nativeModule.requestMultiple.mockResolvedValueOnce(results);

    expect(await permissions.request('location')).toBe('denied');
    expect(nativeModule.requestMultiple).toHaveBeenCalledWith([FINE_LOCATION, COARSE_LOCATION]);
  });

  it('requests the notification permission', async () => {
    expect(await permissions.request('notifications')).toBe('granted');
    expect(nativeModule.request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  });

  it('takes the location permission for background location before Android 10', async () => {
    getVersion.mockReturnValueOnce(28);
    await createPermissions(runWithSystemDialog).check('backgroundLocation');

    expect(nativeModule.check).toHaveBeenCalledWith(FINE_LOCATION);
  });
});
