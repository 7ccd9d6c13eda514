import {createMapStyle} from '../../src/map/style/createMapStyle';
import {LIGHT_MAP_COLORS} from '../../src/theme/mapColors';

export const MAP_ASSETS_DIRECTORY = 'server/kufe_server/map_assets';

/** Builds the style that the server completes and serves for offline packs. */
export function createServerStyle() {
  return createMapStyle({
    serverUrl: '__SERVER_URL__',
    tilesetVersion: '__TILESET_VERSION__',
    colors: LIGHT_MAP_COLORS,
  });
}
