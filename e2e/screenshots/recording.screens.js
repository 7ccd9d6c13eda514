import {expect, test} from '../support/fixtures';
import {waitForMapIdle} from '../support/mapQueries';
import {createRecordingFlows, RECORDING_PERMISSIONS} from '../support/recordingFlows';

const TIME = '2027-01-09T14:00:00+01:00';

async function openApp(fixtures, state) {
  await fixtures.app.open({time: TIME, position: null, ...state});
  const {runs} = await fixtures.app.fetchCatalog();
  const [run] = runs.sort((first, second) => second.lengthKm - first.lengthKm);
  const flows = createRecordingFlows(fixtures);
  const wayUp = [...run.geometry].reverse();

  /** Walks up the run between two fractions of its length. */
  async function climbStretch(startFraction, endFraction) {
    const getIndex = fraction => Math.floor(fraction * wayUp.length);
    const line = wayUp.slice(getIndex(startFraction), getIndex(endFraction) + 1);
    await flows.followLine(line, 1.2);
  }

  /** Emits one fix in place. A stream of them would keep the camera from coming to rest. */
  async function repeatFix(changes) {
    const {device} = fixtures;
    const {position} = await device.getState();
    if (position) {
      const timestampMs = await device.getTimeMs();
      await device.emitFixes([{...position, speedMps: 0, ...changes, timestampMs}]);
    }
  }

  async function captureMap(name, fixChanges) {
    await repeatFix(fixChanges);
    await waitForMapIdle(fixtures.page);
    await repeatFix(fixChanges);
    await fixtures.capture(name);
  }

  return {...flows, climbStretch, captureMap};
}

test('recording', async ({app, device, page, capture}) => {
  const flows = await openApp({app, device, page, capture}, {permissions: RECORDING_PERMISSIONS});
  await flows.startRecording();
  await flows.captureMap('recording-searching');

  await app.pressButton('common.close');
  await flows.climbStretch(0, 0.35);
  await flows.takePhoto();
  await capture('camera');
  await app.pressButton('recording.camera.latest');
  await expect(app.getButton('recording.photo.delete')).toBeVisible();
  await capture('photo');
  await app.pressButton('recording.photo.delete');
  await capture('photo-delete');
  await app.pressButton('common.cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.pressButton('common.close');
  await app.pressButton('recording.camera.done');
  await flows.climbStretch(0.35, 0.42);
  await flows.captureMap('recording');

  await app.pressButton('recording.stop');
  await page.getByRole('dialog').waitFor();
  await capture('recording-name');
  await app.pressButton('recording.name.clear');
  await app.pressButton('common.save');
  await capture('recording-name-missing');
  await app.pressButton('recording.finish.continue');

  await app.pressButton('recording.minimize');
  await capture('recording-bar');
});

test('recording faults', async ({app, device, page, capture}) => {
  const flows = await openApp({app, device, page, capture}, {permissions: RECORDING_PERMISSIONS});
  await flows.startRecording();
  await flows.climbStretch(0, 0.2);
  await flows.captureMap('recording-weak-signal', {accuracyM: 120});

  await app.relaunch();
  await page.getByRole('button', {name: app.t('recording.open')}).click();
  await flows.captureMap('recording-recovered', {accuracyM: 22});

  await app.pressButton('recording.resume');
  await expect(app.getButton('recording.pause')).toBeVisible();
  await device.setState({isStorageFull: true});
  await flows.climbStretch(0.2, 0.22);
  await flows.captureMap('recording-storage-full', {accuracyM: 5});

  await device.setState({isStorageFull: false});
  await device.setPermission('location', 'blocked');
  await page.getByText(app.t('recording.banner.locationDenied')).waitFor();
  await flows.captureMap('recording-location-revoked');
});

test('recording without permissions', async ({app, device, page, capture}) => {
  const flows = await openApp({app, device, page, capture}, {promptAnswers: {camera: 'blocked'}});
  await flows.pressRecordNew();
  await app.getButton('recording.background.decline').waitFor();
  await capture('recording-background-permission');

  await app.pressButton('recording.background.decline');
  await app.pressButton('recording.stop');
  await app.getButton('recording.tooShort.discard').waitFor();
  await capture('recording-too-short');

  await app.pressButton('recording.finish.continue');
  await expect(app.getButton('recording.pause')).toBeVisible();
  await flows.climbStretch(0, 0.1);
  await flows.captureMap('recording-foreground-only');

  await app.pressButton('recording.camera.open');
  await page.getByText(app.t('recording.camera.deniedTitle')).waitFor();
  await capture('camera-denied');

  await device.setState({missingSensors: ['camera'], permissions: {camera: 'granted'}});
  await app.relaunch();
  await page.getByRole('button', {name: app.t('recording.open')}).click();
  await app.pressButton('recording.camera.open');
  await page.getByText(app.t('recording.camera.unavailableTitle')).waitFor();
  await capture('camera-unavailable');
});
