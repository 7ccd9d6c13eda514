import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {computeOfflineArea} from '../../map/offlineArea';
import {fetchResource} from '../api/fetchResource';
import {writeSavedRun} from '../database/savedRunRepository';
import {deleteStoredData, SAVED_RUNS_DIRECTORY} from './savedRunCleanup';

// The share of the progress that the pictures account for.
const PICTURES_FRACTION = 0.2;

/**
 * MapLibre would store a Wi-Fi login page as a style with no tiles and call the pack complete. A
 * style with another server address would store tiles under URLs that the app never asks for.
 */
function createStyleSchema(serverUrl) {
  const tileUrl = z.string().startsWith(`${serverUrl}/`);
  return z.object({sources: z.record(z.string(), z.object({tiles: z.array(tileUrl)}))});
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The run download was aborted'));
    signal.addEventListener('abort', rejectAsAborted);
    if (signal.aborted) {
      rejectAsAborted();
    }
  });
}

/** Lists a run's image URLs in the order in which a saved run stores them. */
export function listPictureUrls({thumbnailUrl, imageUrls}) {
  return [...new Set([thumbnailUrl, ...imageUrls])];
}

async function downloadPictures({config, files}, run, directory, {signal, onProgress}) {
  const imageUrls = listPictureUrls(run);
  const imagePaths = {};
  let sizeBytes = 0;
  await files.makeDirectory(`${files.documentsDirectory}/${directory}`);
  for (const [index, imageUrl] of imageUrls.entries()) {
    imagePaths[imageUrl] = `${directory}/${index}.jpg`;
    const path = `${files.documentsDirectory}/${imagePaths[imageUrl]}`;
    await files.downloadFile(`${config.serverUrl}${imageUrl}`, path, {signal});
    sizeBytes += await files.getSize(path);
    onProgress((PICTURES_FRACTION * (index + 1)) / imageUrls.length);
  }
  return {imagePaths, sizeBytes};
}

/**
 * Stores a run's pictures and map, then publishes them with one write. It leaves an earlier
 * download of the run untouched, and removes its own data if it fails or is aborted.
 *
 * @param {{tilesetVersion: string, signal: AbortSignal, onProgress: (fraction: number) => void}} options
 * @returns {Promise<import('../database/savedRunRepository').SavedRun>}
 */
export async function downloadRun(services, run, {tilesetVersion, signal, onProgress}) {
  const stylePath = `/style.json?v=${tilesetVersion}`;
  const schema = createStyleSchema(services.config.serverUrl);
  const styleRequest = fetchResource(services, {path: stylePath, schema});
  await Promise.race([styleRequest, rejectOnAbort(signal)]);

  const area = computeOfflineArea(run);
  const directory = `${SAVED_RUNS_DIRECTORY}/${createUuid()}`;
  let pack = null;
  try {
    const pictures = await downloadPictures(services, run, directory, {signal, onProgress});
    pack = await services.offlineMaps.downloadPack(
      {...area, styleUrl: `${services.config.serverUrl}${stylePath}`},
      {
        signal,
        onProgress: fraction => onProgress(PICTURES_FRACTION + (1 - PICTURES_FRACTION) * fraction),
      },
    );
    const savedRun = {
      runId: run.id,
      name: run.name,
      tilesetVersion,
      packId: pack.packId,
      bounds: area.bounds,
      directory,
      imagePaths: pictures.imagePaths,
      sizeBytes: pictures.sizeBytes + pack.sizeBytes,
    };
    await writeSavedRun(services.database, savedRun);
    return savedRun;
  } catch (error) {
    await deleteStoredData(services, {directory, packId: pack?.packId});
    throw error;
  }
}
