// Runs on the sample region in `npm test`, and on Innsbruck in `npm run test:external`.
import {expect, test} from './support/fixtures';
import {queryMapFeatures} from './support/mapQueries';
import {createRecordingFlows, RECORDING_PERMISSIONS} from './support/recordingFlows';
import {findTrackRow, importFile, openSettings, restoreFile} from './support/trackFlows';

const WALK_SPEED_MPS = 1.2;
const MIN_DESCENT_M = 100;
const TRACK_NAME = 'Max & Mia <3';

function chooseShortRun(runs) {
  const candidates = runs.filter(run => run.descentM >= MIN_DESCENT_M);
  return candidates.sort((first, second) => first.lengthKm - second.lengthKm)[0];
}

async function readFigure(page, caption) {
  const figure = page.getByRole('group', {name: new RegExp(`^${caption}: `)});
  return Number((await figure.getAttribute('aria-label')).split(': ')[1].replace(',', ''));
}

test('a day of sledding, from choosing a run to restoring a backup', async ({
  app,
  device,
  page,
}) => {
  test.slow();
  const fixtures = {app, device, page};
  const flows = createRecordingFlows(fixtures);
  const trackRows = page.getByTestId('track-row').filter({visible: true});
  const run = chooseShortRun((await app.fetchCatalog()).runs);

  await test.step('choose a run and save it', async () => {
    await app.open({
      isNoticeAcknowledged: false,
      permissions: RECORDING_PERMISSIONS,
      position: null,
      time: '2027-01-09T10:00:00+01:00',
    });
    await app.pressButton('common.ok');
    await app.openRun(run.name);
    await app.pressButton('map.offline.save');
    await expect(page.getByRole('button', {name: /^Available offline/})).toBeVisible();
  });

  await test.step('climb without reception, recording', async () => {
    await page.route(`${process.env.E2E_API_URL}/**`, route => route.abort());
    await app.relaunch({isConnected: false, position: null});
    await app.openRun(run.name);
    await app.pressButton('runs.start');
    await expect.poll(() => queryMapFeatures(page, 'contour')).not.toHaveLength(0);
    await app.pressButton('recording.record');
    await expect(app.getButton('recording.record')).toBeHidden();
    await flows.followLine([...run.geometry].reverse(), WALK_SPEED_MPS);
  });

  await test.step('take two photos at the top', async () => {
    await page.getByRole('button', {name: /^Open recording/}).click();
    for (const photoNumber of [1, 2]) {
      await flows.takePhoto(photoNumber);
      await app.pressButton('recording.camera.done');
    }
  });

  await test.step('get killed by the system, resume and ride down', async () => {
    await app.relaunch({position: null});
    await page.getByRole('button', {name: /^Open recording: Paused/}).click();
    await app.pressButton('recording.resume');
    await expect(app.getButton('recording.pause')).toBeVisible();
    await flows.followLine(run.geometry);
    await flows.stopAndName(TRACK_NAME);

    await expect(page.getByRole('heading', {name: TRACK_NAME})).toBeVisible();
    await expect(page.getByRole('button', {name: /^Descent \d/})).toHaveCount(1);
    const distanceKm = await readFigure(page, 'Distance, km');
    expect(Math.abs(distanceKm - 2 * run.lengthKm)).toBeLessThan(0.15);
    expect(Math.abs((await readFigure(page, 'Ascent, m')) - run.ascentM)).toBeLessThan(20);
  });

  await test.step('e-mail the track and import the attachment', async () => {
    await app.pressButton('tracks.email.action');
    await expect.poll(async () => (await device.getEffects()).mails).toHaveLength(1);
    const [{attachments}] = (await device.getEffects()).mails;
    expect(attachments).toHaveLength(3);
    await app.pressButton('common.back');

    await importFile(fixtures, {name: attachments[0].name, content: attachments[0].bytes});
    await expect(page.getByText('Sat 9 Jan 2027 · Imported')).toBeVisible();
    await app.pressButton('common.back');
    await expect(findTrackRow(page, TRACK_NAME)).toHaveCount(2);
  });

  await test.step('back up, lose both tracks and restore them', async () => {
    await openSettings(fixtures);
    await app.pressButton('tracks.backup.create.action');
    await expect.poll(async () => (await device.getEffects()).shares).toHaveLength(1);
    const [backup] = (await device.getEffects()).shares[0].attachments;
    await app.pressButton('common.back');
    await app.openTab('My Tracks');
    for (const remainingCount of [1, 0]) {
      await trackRows.first().click();
      await app.pressButton('tracks.delete.action');
      await app.pressButton('common.delete');
      await expect(page.getByRole('heading', {name: 'My Tracks'})).toBeVisible();
      await expect(trackRows).toHaveCount(remainingCount);
    }

    await openSettings(fixtures);
    await restoreFile(fixtures, backup.bytes);

    await expect(page.getByText('2 tracks added')).toBeVisible();
    await expect(page.getByText('2 tracks · 2 photos')).toBeVisible();
  });
});
