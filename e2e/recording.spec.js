import {offsetPosition} from '../dev/testing/simulateOuting';
import {expect, test} from './support/fixtures';
import {queryMapFeatures} from './support/mapQueries';
import {createRecordingFlows, RECORDING_PERMISSIONS} from './support/recordingFlows';

const createLine = (...offsetsM) =>
  offsetsM.map(northM => ({...offsetPosition({northM}), alt: 1200 - northM / 10}));

async function openWithRecording(fixtures) {
  await fixtures.app.open({permissions: RECORDING_PERMISSIONS, position: null});
  const flows = createRecordingFlows(fixtures);
  await flows.startRecording();
  return flows;
}

test('acceptance check 8: records 1 km with a photo as "Test"', async ({app, device, page}) => {
  const flows = await openWithRecording({app, device, page});

  await flows.followLine(createLine(0, 500));
  await flows.takePhoto();
  await app.pressButton('recording.camera.done');
  await flows.followLine(createLine(500, 1000));
  await flows.stopAndName('Test');

  await expect(page.getByRole('heading', {name: 'Test'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Photo \d/})).toHaveCount(1);
  await app.pressButton('common.back');
  await expect(page.getByRole('button', {name: /^Test/})).toContainText(/1\.0\s*km/);
});

test('draws the track while it is recorded', async ({app, device, page}) => {
  const flows = await openWithRecording({app, device, page});

  await flows.followLine(createLine(0, 500));

  await expect.poll(() => queryMapFeatures(page, 'live-track-32-line')).not.toHaveLength(0);
});

test('zooms a photo by a double tap and pans it', async ({app, device, page}) => {
  const flows = await openWithRecording({app, device, page});
  await flows.takePhoto();
  await app.pressButton('recording.camera.latest');
  const pager = page.getByTestId('pager');
  const photo = pager.getByLabel('Photo 1');
  const frame = await pager.boundingBox();

  await pager.dblclick();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(2.5 * frame.width);
  const zoomed = await photo.boundingBox();
  await app.swipe(pager, {deltaX: -100});

  await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(zoomed.x - 50);
});

test('continues a track after the system has killed the app', async ({app, device, page}) => {
  const flows = await openWithRecording({app, device, page});
  await flows.followLine(createLine(0, 500));
  await expect(page.getByRole('group', {name: 'Distance, km: 0.50'})).toBeVisible();

  await app.relaunch({position: null});
  await page.getByRole('button', {name: /^Open recording: Paused/}).click();
  await app.pressButton('recording.resume');
  await expect(app.getButton('recording.pause')).toBeVisible();
  await flows.followLine(createLine(900, 1200));

  await expect(page.getByRole('group', {name: /^Distance, km: 0\.(79|80)/})).toBeVisible();
});
