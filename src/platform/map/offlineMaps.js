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
    for (;;) {
      const status = await pack.status();
      if (errorMessage !== null) {
        throw new Error(`Offline pack download failed: ${errorMessage}`);
      }
      // Android calls a pack with no known resources complete.
      if (status.state === 'complete' && status.completedResourceCount > 0) {
        return {packId: pack.id, sizeBytes: status.completedResourceSize};
      }
      // Checked last, because a timeout can expire while the pack completes in the background.
      if (signal.aborted) {
        throw new Error('Offline pack download was aborted');
      }
      await waitForPollInterval();
    }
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
