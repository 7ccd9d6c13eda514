import {NativeModules, Platform} from 'react-native';
import Config from 'react-native-config';

import packageJson from '../../package.json';

const DEVELOPMENT_API_PORT = 8000;

/** The development API runs on the computer whose Metro server delivered the bundle. */
function getDevelopmentServerUrl() {
  const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname || 'localhost'}:${DEVELOPMENT_API_PORT}`;
}

function getServerUrl() {
  if (Config.SERVER_URL) {
    return Config.SERVER_URL.trim().replace(/\/+$/, '');
  }
  if (__DEV__) {
    return getDevelopmentServerUrl();
  }
  throw new Error('SERVER_URL is missing from the env file of this release build.');
}

/** @returns {import('../services/contracts').DeviceServices['config']} */
export function readConfig() {
  return {serverUrl: getServerUrl(), appVersion: packageJson.version, platform: Platform.OS};
}
