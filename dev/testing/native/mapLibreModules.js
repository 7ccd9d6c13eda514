import {NativeModules} from 'react-native';

function createEventEmitter() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  }
  subscribe.emit = event => listeners.forEach(listener => listener(event));
  return subscribe;
}

export const offlineModule = {
  createPack: jest.fn(),
  getPacks: jest.fn(async () => []),
  getPackStatus: jest.fn(),
  setPackObserver: jest.fn(async () => true),
  deletePack: jest.fn(async () => {}),
  onProgress: createEventEmitter(),
  onError: createEventEmitter(),
};
export const cameraModule = {setStop: jest.fn(async () => {})};
export const urlTransforms = [];
const transformRequestModule = {
  addUrlTransform: (id, match, find, replace) => urlTransforms.push({find, replace}),
};
export const sourceModule = {getClusterExpansionZoom: jest.fn()};

// MapLibre reads its native modules when it loads, so import this file first.
Object.assign(NativeModules, {
  MLRNCameraModule: cameraModule,
  MLRNGeoJSONSourceModule: sourceModule,
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: {onLog: createEventEmitter()},
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: offlineModule,
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: transformRequestModule,
  MLRNVectorSourceModule: {},
});
