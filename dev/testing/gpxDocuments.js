import {readGpx} from '../../src/domain/gpx/readGpx';
import {writeGpx} from '../../src/domain/gpx/writeGpx';

/** Wraps `body` in an XML declaration and a GPX root element. */
export function createGpxDocument(body, {encoding = 'UTF-8'} = {}) {
  return `<?xml version="1.0" encoding="${encoding}"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

/** Returns a GPX document with one track segment. `nameXml` and `pointsXml` are inserted as is. */
export function createTrackDocument({
  nameXml = 'Evening ride',
  pointsXml = '<trkpt lat="47" lon="11"/><trkpt lat="47.01" lon="11"/>',
  encoding,
} = {}) {
  const body = `<trk><name>${nameXml}</name><trkseg>${pointsXml}</trkseg></trk>`;
  return createGpxDocument(body, {encoding});
}

/** Returns `pointCount` elements whose latitudes are 47, 47.00001, 47.00002 and so on. */
export function createPointsXml(pointCount, {tagName = 'trkpt', content = ''} = {}) {
  return Array.from({length: pointCount}, (_, index) => {
    const lat = (47 + index / 1e5).toFixed(5);
    return `<${tagName} lat="${lat}" lon="11">${content}</${tagName}>\n`;
  }).join('');
}

/** Runs `readGpx` on a string or on bytes. */
export function readGpxContent(content, {name = null, onProgress} = {}) {
  const buffer = typeof content === 'string' ? Buffer.from(content) : content;
  const bytes = new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
  const readBytes = async ({offset, length}) => bytes.subarray(offset, offset + length);
  return readGpx({name, sizeBytes: bytes.length, readBytes}, onProgress);
}

/** Runs `writeGpx` and returns the whole document. */
export async function formatGpx({name = 'Evening ride', points, waypoints = []}) {
  const chunks = [];
  await writeGpx({name, points, waypoints}, chunk => {
    chunks.push(chunk);
  });
  return chunks.join('');
}
