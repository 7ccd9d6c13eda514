import {createStoredOfflineMaps} from '../dev/map/createStoredOfflineMaps';
import {computeOfflineArea} from '../src/map/offlineArea';
import {expect, test} from './support/fixtures';

const MAX_MEDIAN_SIZE_BYTES = 5_000_000;

test('a saved run takes under 5 MB at the median', async ({app}) => {
  const serverUrl = process.env.E2E_API_URL;
  const {runs, region} = await app.fetchCatalog();
  const styleUrl = `${serverUrl}/style.json?v=${region.tilesetVersion}`;
  // The stand-in keeps tiles and glyphs uncompressed, so a phone needs less than this.
  const offlineMaps = createStoredOfflineMaps({fetch, bucket: new Map(), flush: async () => {}});
  const options = {signal: new AbortController().signal, onProgress: () => {}};

  const sizesBytes = [];
  for (const run of runs) {
    const pack = await offlineMaps.downloadPack({...computeOfflineArea(run), styleUrl}, options);
    let sizeBytes = pack.sizeBytes;
    for (const imageUrl of [run.thumbnailUrl, ...run.imageUrls]) {
      sizeBytes += (await (await fetch(`${serverUrl}${imageUrl}`)).arrayBuffer()).byteLength;
    }
    sizesBytes.push(sizeBytes);
  }

  sizesBytes.sort((first, second) => first - second);
  const medianBytes = sizesBytes[Math.floor(sizesBytes.length / 2)];
  console.log(`${runs.length} runs: median ${medianBytes} bytes, largest ${sizesBytes.at(-1)}`);
  expect(medianBytes).toBeLessThan(MAX_MEDIAN_SIZE_BYTES);
});
