import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {renderRecorderApp} from '../../../dev/testing/renderRecording';
import {storeFinishedTrack} from '../../../dev/testing/storeFinishedTrack';

async function openPhoto(number, photoCount) {
  const app = await renderRecorderApp({
    prepare: ({services}) => storeFinishedTrack(services, {name: 'Outing', photoCount}),
  });
  await app.press('My Tracks', 'tab');
  await app.press(/^Outing/);
  await app.press(`Photo ${number}`);
  await screen.findByText(`Photo ${number} of ${photoCount}`);
  return app;
}

it('pages through the photos of the track', async () => {
  await openPhoto(2, 3);

  fireEvent(screen.getByTestId('pager'), 'indexChange', 2);

  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
});

it('stops paging while a photo is zoomed by a pinch', async () => {
  await openPhoto(1, 1);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('pinch'), [
      {scale: 1},
      {scale: 1},
      {scale: 2},
      {scale: 2},
    ]),
  );

  await waitFor(() => expect(screen.getByTestId('pager')).toHaveProp('isScrollEnabled', false));
});

it('shows a photo from the current documents directory after that has moved', async () => {
  const {device, press, relaunch} = await openPhoto(1, 1);

  await relaunch();
  await press('My Tracks', 'tab');
  await press(/^Outing/);
  await press('Photo 1');

  await screen.findByText('Photo 1 of 1');
  const {uri} = screen.getByLabelText('Photo 1').props.source;
  expect(device.listFiles()).toContain(decodeURI(uri.replace('file://', '')));
});

it('deletes the file of the shown photo only', async () => {
  const {device, press} = await openPhoto(2, 2);

  await press('Delete photo');
  await press('Delete');

  await screen.findByText('Photo 1 of 1');
  const photoPaths = device.listFiles().filter(path => path.includes('/photos/'));
  expect(photoPaths.map(path => Buffer.from(device.readFile(path)).toString())).toEqual([
    'photo 0',
  ]);
});

it('returns to the track, without the pin, after its only photo is deleted', async () => {
  const {press} = await openPhoto(1, 1);

  await press('Delete photo');
  await press('Delete');

  expect(await screen.findByRole('heading', {name: 'Outing'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Photo 1'})).toBeNull();
});

it('says so if a photo cannot be decoded', async () => {
  await openPhoto(1, 1);

  fireEvent(screen.getByLabelText('Photo 1'), 'error');

  expect(screen.getByText('This photo cannot be shown')).toBeOnTheScreen();
});
