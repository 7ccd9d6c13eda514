import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION = 29;

const STATUSES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'blocked',
};

function createHandler(permission) {
  return {check: () => check(permission), request: () => request(permission)};
}

function createIosHandlers() {
  return {
    location: createHandler(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
    backgroundLocation: createHandler(PERMISSIONS.IOS.LOCATION_ALWAYS),
    camera: createHandler(PERMISSIONS.IOS.CAMERA),
    // The app shows no notification on iOS, so there is nothing to ask for.
    notifications: {check: async () => RESULTS.GRANTED, request: async () => RESULTS.GRANTED},
  };
}

function createAndroidHandlers() {
  const {ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA} =
    PERMISSIONS.ANDROID;
  // Android 12 requires both permissions in one request. Approximate location alone is accurate
  // to about 2 km, which cannot follow a run, so it does not count as granted.
  const location = {
    check: () => check(ACCESS_FINE_LOCATION),
    async request() {
      const results = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      return results[ACCESS_FINE_LOCATION];
    },
  };
  const hasBackgroundPermission = Platform.Version >= FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION;

  return {
    location,
    backgroundLocation: hasBackgroundPermission
      ? createHandler(ACCESS_BACKGROUND_LOCATION)
      : location,
    camera: createHandler(CAMERA),
    notifications: {
      check: async () => (await checkNotifications()).status,
      request: async () => (await requestNotifications()).status,
    },
  };
}

/**
 * @param {(operation: () => Promise<*>) => Promise<*>} runWithSystemDialog See `createAppState`.
 * @returns {import('../services/contracts').Permissions}
 */
export function createPermissions(runWithSystemDialog) {
  const handlers = Platform.OS === 'ios' ? createIosHandlers() : createAndroidHandlers();
  return {
    check: async name => STATUSES[await handlers[name].check()],
    request: async name => STATUSES[await runWithSystemDialog(handlers[name].request)],
    openSettings: () => openSettings('application'),
  };
}
