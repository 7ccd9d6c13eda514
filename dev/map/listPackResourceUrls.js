import {toRadians} from '../../src/domain/geo/angles';

const ZOOM_TILE_SIZE = 512;
const GLYPHS_PER_RANGE = 256;

/** The first code point of each glyph range that the server has letters for. */
export const GLYPH_RANGE_STARTS = [0, 256, 512, 8192];

export function formatGlyphRange(start) {
  return `${start}-${start + GLYPHS_PER_RANGE - 1}`;
}

function findTile(lon, lat, zoom) {
  const tileCount = 2 ** zoom;
  return {
    x: Math.floor(((lon + 180) / 360) * tileCount),
    y: Math.floor(((1 - Math.asinh(Math.tan(toRadians(lat))) / Math.PI) / 2) * tileCount),
  };
}

function listTileUrls(source, {bounds: [west, south, east, north], minZoom, maxZoom}) {
  // A source with smaller tiles is read at a higher zoom level.
  const zoomOffset = Math.log2(ZOOM_TILE_SIZE / (source.tileSize ?? ZOOM_TILE_SIZE));
  const lastZoom = Math.min(maxZoom + zoomOffset, source.maxzoom);
  const urls = [];
  for (let zoom = minZoom + zoomOffset; zoom <= lastZoom; zoom += 1) {
    const first = findTile(west, north, zoom);
    const last = findTile(east, south, zoom);
    for (let x = first.x; x <= last.x; x += 1) {
      for (let y = first.y; y <= last.y; y += 1) {
        urls.push(source.tiles[0].replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`));
      }
    }
  }
  return urls;
}

function listGlyphUrls({glyphs, layers}) {
  const fontStacks = new Set(layers.map(layer => layer.layout?.['text-font']?.join(',')));
  fontStacks.delete(undefined);
  return [...fontStacks].flatMap(fontStack =>
    GLYPH_RANGE_STARTS.map(start =>
      encodeURI(glyphs.replace('{fontstack}/{range}', `${fontStack}/${formatGlyphRange(start)}`)),
    ),
  );
}

/** Lists the URLs of the tiles and glyphs that a style needs for an area. */
export function listPackResourceUrls(style, area) {
  const tileUrls = Object.values(style.sources).flatMap(source => listTileUrls(source, area));
  return [...tileUrls, ...listGlyphUrls(style)];
}
