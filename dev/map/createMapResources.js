import {getAssetByID} from 'react-native-web/dist/modules/AssetRegistry';

import {MAP_ICONS} from '../../src/map/mapIcons';

const PROTOCOL = 'kufe';
const PROTOCOL_PREFIX = `${PROTOCOL}://`;

/** Marks the failure of a request, which a map without reception expects. */
export const REQUEST_ERROR_PREFIX = 'Map request failed';

async function loadIcon([name, assetId]) {
  const {httpServerLocation, name: fileName, type, scales} = getAssetByID(assetId);
  const pixelRatio = Math.max(...scales);
  const image = new Image();
  image.src = `${httpServerLocation}/${fileName}@${pixelRatio}x.${type}`;
  await image.decode();
  return {name, image, pixelRatio};
}

/**
 * Loads maplibre-gl and the icons, which a phone has in its bundle, and routes the map's requests
 * through the offline packs and the simulated network.
 */
export async function createMapResources({offlineMaps, fetch}) {
  const [maplibre, icons] = await Promise.all([
    window.maplibreReady,
    Promise.all(Object.entries(MAP_ICONS).map(loadIcon)),
  ]);

  // Stands in for MapLibre Native's ambient cache, until the next launch.
  const viewedResources = new Map();

  async function fetchBytes(url, signal) {
    const response = await fetch(url, {signal}).catch(error => {
      throw signal.aborted ? error : new Error(`${REQUEST_ERROR_PREFIX}: ${error.message}`);
    });
    if (!response.ok) {
      throw new Error(`${REQUEST_ERROR_PREFIX} with status ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  }

  maplibre.addProtocol(PROTOCOL, async (request, {signal}) => {
    const url = new URL(request.url.slice(PROTOCOL_PREFIX.length)).href;
    const bytes =
      offlineMaps.readResource(url) ?? viewedResources.get(url) ?? (await fetchBytes(url, signal));
    viewedResources.set(url, bytes);
    // maplibre-gl transfers the buffer to its worker, so it gets a copy.
    return {data: bytes.slice().buffer};
  });

  return {maplibre, icons, transformRequest: url => ({url: `${PROTOCOL_PREFIX}${url}`})};
}
