import {listPackResourceUrls} from './listPackResourceUrls';

const PACK_PREFIX = 'pack:';
const CONCURRENT_REQUEST_COUNT = 6;

/**
 * Implements `OfflineMaps` on a persistent key-value bucket. As in MapLibre's own database, packs
 * share resources by URL. `readResource` is how the browser's map reads them.
 */
export function createStoredOfflineMaps({fetch, bucket, flush}) {
  const listPackKeys = () => [...bucket.keys()].filter(key => key.startsWith(PACK_PREFIX));

  async function fetchResource(url, signal) {
    const response = await fetch(url, {signal});
    if (!response.ok) {
      throw new Error(`Request for ${url} failed with status ${response.status}`);
    }
    return response;
  }

  async function storeResource(url, signal) {
    if (bucket.get(url) === undefined) {
      const response = await fetchResource(url, signal);
      bucket.set(url, new Uint8Array(await response.arrayBuffer()));
    }
    return bucket.get(url).byteLength;
  }

  async function deletePack(packId) {
    const urls = bucket.get(packId) ?? [];
    bucket.delete(packId);
    const sharedUrls = new Set(listPackKeys().flatMap(key => bucket.get(key)));
    urls.filter(url => !sharedUrls.has(url)).forEach(url => bucket.delete(url));
    await flush();
  }

  async function downloadPack(area, {signal, onProgress}) {
    const styleResponse = await fetchResource(area.styleUrl, signal);
    const urls = listPackResourceUrls(await styleResponse.json(), area);
    const packId = `${PACK_PREFIX}${Math.random().toString(36).slice(2)}`;
    bucket.set(packId, urls);

    const pendingUrls = [...urls];
    let completedCount = 0;
    let sizeBytes = 0;
    async function storePendingResources() {
      while (pendingUrls.length > 0 && !signal.aborted) {
        const resourceSizeBytes = await storeResource(pendingUrls.pop(), signal);
        sizeBytes += resourceSizeBytes;
        completedCount += 1;
        onProgress(completedCount / urls.length);
      }
    }

    const outcomes = await Promise.allSettled(
      Array.from({length: CONCURRENT_REQUEST_COUNT}, storePendingResources),
    );
    if (completedCount < urls.length) {
      await deletePack(packId);
      const failure = outcomes.find(outcome => outcome.status === 'rejected');
      throw failure?.reason ?? new Error('Offline pack download was aborted');
    }
    await flush();
    return {packId, sizeBytes};
  }

  return {
    downloadPack,
    deletePack,
    listPackIds: async () => listPackKeys(),
    readResource: url => bucket.get(url),
  };
}
