import {expect} from '@playwright/test';
import {createRouteFixes} from '../../dev/device/createRouteFixes';

export const RECORDING_PERMISSIONS = {location: 'granted', backgroundLocation: 'granted'};

/** Returns the steps of a recording, in the language of `app`. */
export function createRecordingFlows({app, device, page}) {
  async function pressRecordNew() {
    await app.openTab(app.t('common.tabs.tracks'));
    await app.pressButton('tracks.add.title');
    await app.pressButton('tracks.add.record');
  }

  /** Needs `RECORDING_PERMISSIONS`. */
  async function startRecording() {
    await pressRecordNew();
    await expect(app.getButton('recording.pause')).toBeVisible();
  }

  /** Moves the device along `line`, a list of `{lat, lon, alt}`, and its clock forward. */
  async function followLine(line, speedMps = 5) {
    const startMs = (await device.getTimeMs()) + 1000;
    await device.emitFixes(createRouteFixes(line, {speedMps, startMs}));
  }

  /** Leaves the camera open. `number` is the photo's expected number in the track. */
  async function takePhoto(number = 1) {
    await app.pressButton('recording.camera.open');
    await app.pressButton('recording.camera.shutter');
    await expect(page.getByText(app.t('recording.camera.saved', {number}))).toBeVisible();
  }

  async function stopAndName(name) {
    await app.pressButton('recording.stop');
    await page.getByRole('textbox', {name: app.t('recording.name.label')}).fill(name);
    await app.pressButton('common.save');
  }

  return {pressRecordNew, startRecording, followLine, takePhoto, stopAndName};
}
