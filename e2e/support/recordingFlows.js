import {expect} from '@playwright/test';
import {createRouteFixes} from '../../dev/device/createRouteFixes';

export const RECORDING_PERMISSIONS = {location: 'granted', backgroundLocation: 'granted'};

/** Returns the steps of a recording, in the language of `app`. */
export function createRecordingFlows({app, device, page}) {
  const getButton = key =>
    page.getByRole('button', {name: app.t(key), exact: true}).filter({visible: true});

  async function pressRecordNew() {
    await app.openTab(app.t('common.tabs.tracks'));
    await getButton('tracks.add.title').click();
    await getButton('tracks.add.record').click();
  }

  /** Needs `RECORDING_PERMISSIONS`. */
  async function startRecording() {
    await pressRecordNew();
    await expect(getButton('recording.pause')).toBeVisible();
  }

  /** Moves the device along `line`, a list of `{lat, lon, alt}`, and its clock forward. */
  async function followLine(line, speedMps = 5) {
    const startMs = (await device.getTimeMs()) + 1000;
    await device.emitFixes(createRouteFixes(line, {speedMps, startMs}));
  }

  /** Leaves the camera open. `number` is the photo's expected number in the track. */
  async function takePhoto(number = 1) {
    await getButton('recording.camera.open').click();
    await getButton('recording.camera.shutter').click();
    await expect(page.getByText(app.t('recording.camera.saved', {number}))).toBeVisible();
  }

  async function stopAndName(name) {
    await getButton('recording.stop').click();
    await page.getByRole('textbox', {name: app.t('recording.name.label')}).fill(name);
    await getButton('common.save').click();
  }

  return {getButton, pressRecordNew, startRecording, followLine, takePhoto, stopAndName};
}
