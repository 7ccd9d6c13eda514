import '../../dev/testing/native/sensorModules';

import {createTestServices} from '../../dev/testing/createTestServices';
import {createNativeServices} from './createNativeServices';

// These libraries throw on import without their native modules.
jest.mock('@d11/react-native-fast-image', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  TransformRequestManager: {addUrlTransform: jest.fn()},
}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-config', () => ({SERVER_URL: 'https://kufe.example.org'}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'de', countryCode: 'AT', languageTag: 'de-AT', isRTL: false},
    {languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false},
  ],
}));
jest.mock('react-native-permissions', () => ({PERMISSIONS: {ANDROID: {}, IOS: {}}, RESULTS: {}}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({CommonResolutions: {}}));

function listMemberPaths(services) {
  return Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map(memberName => `${serviceName}.${memberName}`),
  );
}

it('has every member that the stand-ins have', async () => {
  const {services: standIns, device} = createTestServices();
  await device.waitForDatabase();
  const nativePaths = listMemberPaths(createNativeServices());
  // The browser's map reads stored tiles through this member, which is not in the contract.
  nativePaths.push('offlineMaps.readResource');

  expect(listMemberPaths(standIns).filter(path => !nativePaths.includes(path))).toEqual([]);
});

it("lists the device's languages in order of preference", () => {
  expect(createNativeServices().locale.getLanguageTags()).toEqual(['de-AT', 'en-GB']);
});

it('stores a setting', async () => {
  const {settingsStorage} = createNativeServices();
  await settingsStorage.setItem('sort', 'distance');

  expect(await settingsStorage.getItem('sort')).toBe('distance');
});
