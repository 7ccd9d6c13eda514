import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderTracks} from '../../../dev/testing/renderTracks';
import {selectTracks} from '../../store/tracksSlice';

const EMPTY_MESSAGE = 'No tracks yet – record one or import a GPX file.';

it('acceptance check 9: the e-mailed GPX imports with the same point count', async () => {
  const {device, runtime, pressButton, importFile} = await renderTracks({tracks: [{name: 'Alm'}]});
  await pressButton(/^Alm/);

  await pressButton('Send by e-mail');

  await waitFor(() => expect(device.getEffects().mails).toHaveLength(1));
  const [{name, bytes}] = device.getEffects().mails[0].attachments;
  await pressButton('Back');
  await importFile({name, content: bytes});
  await screen.findByText('Sat 9 Jan 2027 · Imported');
  expect(selectTracks(runtime.store.getState())).toMatchObject([
    {name: 'Alm', pointCount: 41},
    {name: 'Alm', pointCount: 41},
  ]);
});

it('acceptance check 10: a renamed text file is refused', async () => {
  const {pressButton, importFile} = await renderTracks();

  await importFile({name: 'list.gpx', content: 'Milk, eggs, bread'});

  expect(await screen.findByText('This file contains no readable track.')).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it('acceptance check 11: deleting a track removes it and its photo files', async () => {
  const {device, pressButton} = await renderTracks({tracks: [{name: 'Alm', photoCount: 2}]});
  expect(device.listFiles()).toHaveLength(2);

  fireEvent(await screen.findByRole('button', {name: /^Alm/}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await pressButton('Delete');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(device.listFiles()).toEqual([]);
});
