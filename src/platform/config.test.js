import {NativeModules} from 'react-native';
import Config from 'react-native-config';

import {readConfig} from './config';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  delete Config.SERVER_URL;
});

afterEach(() => jest.restoreAllMocks());

it('removes the trailing slash of SERVER_URL', () => {
  Config.SERVER_URL = 'https://kufe.example.org/';

  expect(readConfig().serverUrl).toBe('https://kufe.example.org');
});

it("defaults to the API on Metro's host in a debug build", () => {
  const scriptURL = 'http://192.168.1.20:8081/index.bundle?platform=ios';
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({scriptURL});

  expect(readConfig().serverUrl).toBe('http://192.168.1.20:8000');
});

it('has no default in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(readConfig).toThrow('SERVER_URL');
});
