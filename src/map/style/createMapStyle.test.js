import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';
import {existsSync, readFileSync} from 'node:fs';
import {createAllOverlays} from '../../../dev/map/createAllOverlays';
import {createServerStyle, MAP_ASSETS_DIRECTORY} from '../../../dev/map/createServerStyle';
import {LIGHT_MAP_COLORS, NIGHT_MAP_COLORS} from '../../theme/mapColors';
import {FONTS} from '../expressions';
import {createMapStyle} from './createMapStyle';

function createStyle(colors) {
  return createMapStyle({serverUrl: 'https://catalog.test', tilesetVersion: 'v1', colors});
}

function addOverlays(style, overlays) {
  const sources = overlays.map(({id, data}) => [id, {type: 'geojson', data}]);
  const layers = overlays.flatMap(overlay =>
    overlay.layers.map(layer => ({...layer, source: overlay.id})),
  );
  return {
    ...style,
    sources: {...style.sources, ...Object.fromEntries(sources)},
    layers: [...style.layers, ...layers],
  };
}

it.each([
  ['light', LIGHT_MAP_COLORS],
  ['night', NIGHT_MAP_COLORS],
])('is valid with every overlay in the %s colors', (name, colors) => {
  expect(validateStyleMin(addOverlays(createStyle(colors), createAllOverlays(colors)))).toEqual([]);
});

it('has the layer that each overlay layer is inserted before', () => {
  const styleLayerIds = createStyle(LIGHT_MAP_COLORS).layers.map(layer => layer.id);
  const overlayLayers = createAllOverlays(LIGHT_MAP_COLORS).flatMap(overlay => overlay.layers);
  expect(overlayLayers.filter(layer => !styleLayerIds.includes(layer.beforeId))).toEqual([]);
});

it('keeps text off every source that draws lines or circles', () => {
  const mixedOverlays = createAllOverlays(LIGHT_MAP_COLORS).filter(
    ({layers}) =>
      layers.some(layer => layer.layout?.['text-field']) &&
      layers.some(layer => layer.type !== 'symbol'),
  );
  expect(mixedOverlays).toEqual([]);
});

it('requests the same resources by day and at night', () => {
  const {sources, glyphs} = createStyle(LIGHT_MAP_COLORS);
  expect(createStyle(NIGHT_MAP_COLORS)).toMatchObject({sources, glyphs});
});

it("matches the server's copy, which `npm run generate:map-style` writes", () => {
  const serverStyle = JSON.parse(readFileSync(`${MAP_ASSETS_DIRECTORY}/style.json`, 'utf8'));
  expect(serverStyle).toEqual(createServerStyle());
});

it.each(Object.values(FONTS))('has glyphs for %s on the server', fontName => {
  expect(existsSync(`${MAP_ASSETS_DIRECTORY}/glyphs/${fontName}/0-255.pbf`)).toBe(true);
});
