import {screen} from '@testing-library/react-native';
import {createPhoneWithTracks, editBackup} from '../../../dev/testing/backupArchives';
import {renderTracks} from '../../../dev/testing/renderTracks';

async function openSettings(options) {
  const app = await renderTracks(options);
  await app.user.press(screen.getByRole('tab', {name: 'Runs'}));
  await app.pressButton('Settings');
  return app;
}

async function restoreFile(content) {
  const {device, pressButton} = await openSettings();
  device.setNextPickedFile({name: 'backup.zip', content});
  await pressButton('Restore a backup');
}

it('reports how many tracks a restore has added', async () => {
  await restoreFile(await (await createPhoneWithTracks()).backUp());

  expect(await screen.findByText('2 tracks added')).toBeOnTheScreen();
});

it('offers a backup once a restore has added only a favorite', async () => {
  const backup = await (await createPhoneWithTracks()).backUp();
  const content = {tracks: [], favoriteRunIds: ['sample-1']};

  await restoreFile(editBackup(backup, ({manifest}) => Object.assign(manifest, content)));

  expect(await screen.findByText('1 favorite was added.')).toBeOnTheScreen();
  expect(screen.getByText('Back up tracks', {includeHiddenElements: true})).toBeOnTheScreen();
});

it('asks for an update when a backup is from a newer version', async () => {
  const backup = await (await createPhoneWithTracks()).backUp();

  await restoreFile(editBackup(backup, ({manifest}) => (manifest.version = 2)));

  expect(await screen.findByText(/from a newer Kufe\. Update the app/)).toBeOnTheScreen();
});

it('shares nothing when the storage is too full for a backup', async () => {
  const {device, pressButton} = await openSettings({tracks: [{}]});
  await device.setState({isStorageFull: true});

  await pressButton('Back up tracks');

  expect(await screen.findByText(/^The backup could not be created/)).toBeOnTheScreen();
  expect(device.getEffects().shares).toEqual([]);
});
