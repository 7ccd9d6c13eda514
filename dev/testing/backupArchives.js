import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {createTestPhone} from './createTestPhone';
import {createTrackDocument} from './gpxDocuments';
import {storeFinishedTrack} from './storeFinishedTrack';

/** Returns a phone with the imported track "Plan" and the recorded track "Alm" with two photos. */
export async function createPhoneWithTracks() {
  const phone = await createTestPhone();
  await storeFinishedTrack(phone.services, {name: 'Alm', runId: 'sample-1', photoCount: 2});
  await phone.importGpx({content: createTrackDocument({nameXml: 'Plan'})});
  return phone;
}

/** Returns a copy of a backup after `edit` has changed its `entries` or its parsed `manifest`. */
export function editBackup(backup, edit) {
  const {'manifest.json': manifestBytes, ...entries} = unzipSync(backup);
  const manifest = JSON.parse(strFromU8(manifestBytes));
  edit({entries, manifest});
  return zipSync({'manifest.json': strToU8(JSON.stringify(manifest)), ...entries});
}
