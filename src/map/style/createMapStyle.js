import {SLOTS_ABOVE_LABELS, SLOTS_ABOVE_RELIEF, SLOTS_BELOW_LABELS} from '../layerSlots';
import {createLineLabelLayers, createPointLabelLayers} from './labelLayers';
import {createSurfaceLayers, createTerrainLayers} from './terrainLayers';
import {createTransportLayers} from './transportLayers';

/** The highest zoom level that has its own tiles. */
export const MAX_TILE_ZOOM = 14;
const MAX_TERRAIN_ZOOM = 12;

function createSlotLayers(slots) {
  return Object.values(slots).map(id => ({id, type: 'background', layout: {visibility: 'none'}}));
}

function assignBaseSource(layers) {
  return layers.map(layer => (layer['source-layer'] ? {...layer, source: 'base'} : layer));
}

/**
 * Builds the winter topographic style. Sources list their tile URLs inline, so the style loads with
 * no request, and they do not depend on `colors`, so one offline pack serves both themes.
 */
export function createMapStyle({serverUrl, tilesetVersion, colors}) {
  return {
    version: 8,
    name: 'Kufe winter',
    glyphs: `${serverUrl}/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      base: {
        type: 'vector',
        tiles: [`${serverUrl}/tiles/{z}/{x}/{y}.pbf?v=${tilesetVersion}`],
        maxzoom: MAX_TILE_ZOOM,
      },
      terrain: {
        type: 'raster-dem',
        encoding: 'terrarium',
        tiles: [`${serverUrl}/terrain/{z}/{x}/{y}.png?v=${tilesetVersion}`],
        tileSize: 256,
        maxzoom: MAX_TERRAIN_ZOOM,
      },
    },
    layers: assignBaseSource([
      ...createTerrainLayers(colors),
      ...createSlotLayers(SLOTS_ABOVE_RELIEF),
      ...createSurfaceLayers(colors),
      ...createTransportLayers(colors),
      ...createLineLabelLayers(colors),
      ...createSlotLayers(SLOTS_BELOW_LABELS),
      ...createPointLabelLayers(colors),
      ...createSlotLayers(SLOTS_ABOVE_LABELS),
    ]),
  };
}
