import {randomUUID} from 'node:crypto';
import {strToU8, zipSync} from 'fflate';
import {PLACEHOLDER_JPEG} from '../../dev/fixtureServer/placeholderJpeg';
import {formatGpx} from '../../dev/testing/gpxDocuments';
import {formatManifest} from '../../src/domain/backup/backupManifest';

export function findTrackRow(page, name) {
  return page.getByTestId('track-row').filter({has: page.getByText(name, {exact: true})});
}

/** Imports `file` through the button on My Tracks. */
export async function importFile({app, device}, file) {
  await app.openTab(app.t('common.tabs.tracks'));
  await device.setNextPickedFile(file);
  await app.pressButton('tracks.add.title');
  await app.pressButton('tracks.import.action');
}

export async function openSettings({app}) {
  await app.openTab(app.t('common.tabs.runs'));
  await app.pressButton('settings.title');
}

/** Starts a restore from Settings, which must be open. */
export async function restoreFile({app, device}, content) {
  await device.setNextPickedFile({name: 'backup.zip', content: new Uint8Array(content)});
  await app.pressButton('tracks.backup.restore.action');
}

async function describeTrack({name, points, source = 'recorded', photos = []}, directory) {
  const files = {[`${directory}/track.gpx`]: strToU8(await formatGpx({name, points}))};
  const photoEntries = photos.map(({pointIndex, bytes = PLACEHOLDER_JPEG}, index) => {
    const {lat, lon, timeMs} = points[pointIndex];
    const path = `${directory}/${index}.jpg`;
    files[path] = bytes;
    return {path, sizeBytes: bytes.length, lat, lon, takenAtMs: timeMs};
  });
  const entry = {
    id: randomUUID(),
    name,
    source,
    runId: null,
    fingerprint: null,
    createdAtMs: points[0].timeMs ?? Date.UTC(2027, 0, 4),
    path: `${directory}/track.gpx`,
    pointCount: points.length,
    photos: photoEntries,
  };
  return {entry, files};
}

/**
 * Puts finished tracks on the phone by restoring a backup of them, and opens My Tracks.
 *
 * @param {{name: string, points: object[], source?: string,
 *   photos?: {pointIndex: number, bytes?: Uint8Array}[]}[]} tracks
 */
export async function addTracks(fixtures, tracks) {
  const {app, page} = fixtures;
  const descriptions = await Promise.all(
    tracks.map((track, index) => describeTrack(track, `tracks/${index}`)),
  );
  const manifest = formatManifest(
    {favoriteRunIds: [], tracks: descriptions.map(({entry}) => entry)},
    0,
  );
  const files = Object.assign({}, ...descriptions.map(description => description.files));

  await openSettings(fixtures);
  await restoreFile(fixtures, zipSync({...files, 'manifest.json': strToU8(manifest)}));
  await page.getByText(app.t('tracks.backup.restore.doneTitle')).waitFor();
  await app.pressButton('common.ok');
  await app.pressButton('common.back');
  await app.openTab(app.t('common.tabs.tracks'));
}
