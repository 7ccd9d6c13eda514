import {screen} from '@testing-library/react-native';
import {createFix} from '../../../dev/testing/factories';
import {renderRecording} from '../../../dev/testing/renderRecording';

const listJpegFiles = device => device.listFiles().filter(path => path.endsWith('.jpg'));

it('geotags a photo with the latest fix while the track is paused', async () => {
  const {device, press, services} = await renderRecording();
  await press('Pause');
  await press('Camera');
  await screen.findByRole('button', {name: 'Take photo'});
  await device.emitFixes([createFix({lat: 47.25, lon: 11.35, timestampMs: Date.now()})]);

  await press('Take photo');

  await screen.findByText('Photo 1 saved to your track');
  const rows = await services.database.executeQuery('SELECT lat, lon FROM photos');
  expect(rows).toEqual([{lat: 47.25, lon: 11.35}]);
});

it('takes no photo and says why if the permission is denied', async () => {
  const {press} = await renderRecording({promptAnswers: {camera: 'blocked'}});

  await press('Camera');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Take photo'})).toBeNull();
});

it('says so if the device has no working camera', async () => {
  const {press} = await renderRecording({missingSensors: ['camera']});

  await press('Camera');

  expect(await screen.findByText('The camera is not available')).toBeOnTheScreen();
});

it('reports a photo that cannot be stored, and leaves no file', async () => {
  const {device, press} = await renderRecording();
  await press('Camera');
  await device.setState({isStorageFull: true});

  await press('Take photo');

  expect(await screen.findByText(/The photo could not be saved/)).toBeOnTheScreen();
  expect(listJpegFiles(device)).toEqual([]);
});

it('disables Done until the photo is stored', async () => {
  const {press, services} = await renderRecording();
  await press('Camera');
  services.files.moveFile = () => new Promise(() => {});

  await press('Take photo');

  expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
});
