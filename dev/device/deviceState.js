export const DEFAULT_POSITION = {
  lat: 47.2692,
  lon: 11.4041,
  altM: 574,
  accuracyM: 5,
  altAccuracyM: 8,
  speedMps: 0,
};

const PERMISSION_NAMES = ['location', 'backgroundLocation', 'camera', 'notifications'];

const NESTED_KEYS = ['pose', 'compass', 'permissions', 'promptAnswers'];

function mapPermissionsTo(status) {
  return Object.fromEntries(PERMISSION_NAMES.map(name => [name, status]));
}

export const DEFAULT_DEVICE_STATE = {
  platform: 'ios',
  position: DEFAULT_POSITION,
  isLocationAvailable: true,
  pose: {headingDeg: 0, pitchDeg: 0, rollDeg: 0},
  compass: {calibrationLevel: 'high', headingAccuracyDeg: 5, fieldScale: 1},
  pressureHpa: null,
  missingSensors: [],
  isConnected: true,
  serverMode: 'ok',
  isForeground: true,
  isStorageFull: false,
  hasMailAccount: true,
  canOpenUrls: true,
  languageTags: ['en-US'],
  initialUrl: null,
  permissions: mapPermissionsTo('denied'),
  promptAnswers: mapPermissionsTo('granted'),
};

/** Returns `state` with `changes` applied. Throws on a key that the device does not have. */
export function mergeDeviceState(state, changes) {
  const unknownKey = Object.keys(changes).find(key => !(key in DEFAULT_DEVICE_STATE));
  if (unknownKey) {
    throw new Error(`The simulated device has no state named "${unknownKey}".`);
  }
  const mergedState = {...state, ...changes};
  for (const key of NESTED_KEYS.filter(nestedKey => nestedKey in changes)) {
    mergedState[key] = {...state[key], ...changes[key]};
  }
  if (changes.position) {
    const {lat, lon, altM, accuracyM, altAccuracyM, speedMps} = {
      ...DEFAULT_POSITION,
      ...changes.position,
    };
    mergedState.position = {lat, lon, altM, accuracyM, altAccuracyM, speedMps};
  }
  return mergedState;
}
