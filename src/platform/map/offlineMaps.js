import {OfflineManager} from '@maplibre/maplibre-react-native';

// Both platforms throttle progress events and can drop the last one, so the status is polled.
const STATUS_POLL_INTERVAL_MS = 300;

function waitForPollInterval() {
  return new Promise(resolve => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
}

async function listPackIds() {
  const packs = await OfflineManager.getPacks();
  return packs.map(pack => pack.id);
}

async function deletePack(packId) {
  const packIds = await listPackIds();
  if (packIds.includes(packId)) {
    await OfflineManager.deletePack(packId);
  }
}

async function downloadPack({styleUrl, bounds, minZoom, maxZoom}, {signal, onProgress}) {
  let errorMessage = null;
  const pack = await OfflineManager.createPack(
    {mapStyle: styleUrl, bounds, minZoom, maxZoom},
    (_pack, status) => onProgress((status.percentage || 0) / 100),
    (_pack, error) => {
      errorMessage = error.message;
    },
  );

  try {
    while (!signal.aborted && errorMessage === null) {
      const status = await pack.status();
      // Android calls a pack with no known resources complete.
      if (status.state === 'complete' && status.completedResourceCount > 0) {
        return {packId: pack.id, sizeBytes: status.completedResourceSize};
      }
      await waitForPollInterval();
    }
    throw new Error(`Offline pack download stopped: ${errorMessage ?? 'aborted'}`);
  } catch (error) {
    // MapLibre retries a failed resource forever unless the pack is deleted.
    await deletePack(pack.id);
    throw error;
  } finally {
    OfflineManager.removeListener(pack.id);
  }
}

/** @type {import('../../services/mapContracts').OfflineMaps} */
export const offlineMaps = {downloadPack, listPackIds, deletePack};
