import {createTrackPoints} from '../dev/testing/trackPoints';
import {expect, test} from './support/fixtures';
import {addTracks, findTrackRow, openSettings, restoreFile} from './support/trackFlows';

async function shareBackupOfTwoTracks(fixtures) {
  const {app, device} = fixtures;
  await app.open();
  await addTracks(fixtures, [
    {name: 'Alm', points: createTrackPoints(), photos: [{pointIndex: 20}]},
    {name: 'Joch', points: createTrackPoints()},
  ]);
  await openSettings(fixtures);
  await app.pressButton('tracks.backup.create.action');
  await expect.poll(async () => (await device.getEffects()).shares).toHaveLength(1);
  return (await device.getEffects()).shares[0].attachments[0];
}

test('a backup brings back a deleted track with its photo, and no duplicate', async ({
  app,
  device,
  page,
}) => {
  const fixtures = {app, device, page};
  const backup = await shareBackupOfTwoTracks(fixtures);
  expect(backup.name).toMatch(/^Kufe-backup-\d{4}-\d\d-\d\d\.zip$/);
  await app.pressButton('common.back');
  await app.openTab('My Tracks');
  await findTrackRow(page, 'Alm').click();
  await app.pressButton('tracks.delete.action');
  await app.pressButton('common.delete');
  await expect(page.getByTestId('track-row').filter({visible: true})).toHaveCount(1);

  await openSettings(fixtures);
  await restoreFile(fixtures, backup.bytes);

  await expect(page.getByText('1 track added')).toBeVisible();
  await expect(page.getByText('1 track was already on this phone.')).toBeVisible();
  await app.relaunch();
  await app.openTab('My Tracks');
  await expect(page.getByTestId('track-row')).toHaveCount(2);
  await findTrackRow(page, 'Alm').click();
  await expect(page.getByRole('button', {name: 'Photo 1', exact: true})).toBeVisible();
});

test('a truncated backup is refused', async ({app, device, page}) => {
  const backup = await shareBackupOfTwoTracks({app, device, page});

  await restoreFile({app, device, page}, backup.bytes.subarray(0, 1000));

  await expect(page.getByText('This file is not a complete Kufe backup.')).toBeVisible();
  await expect(page.getByText('2 tracks · 1 photo')).toBeVisible();
});
