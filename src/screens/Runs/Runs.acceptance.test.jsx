import {screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {getRunRowLabels, getRunRowNames, openRunDetail} from '../../../dev/testing/runListQueries';

it('acceptance check 1: lists the catalog A–Z after the notice', async () => {
  const {user} = await renderApp({isNoticeAcknowledged: false});

  await user.press(await screen.findByRole('button', {name: 'OK'}));

  await waitFor(() =>
    expect(getRunRowNames()).toEqual(['Älplbahn', 'Gamsleiten', 'Mühlbachweg', 'Zirbenweg']),
  );
});

it('acceptance check 2: offers Retry for an empty catalog while offline', async () => {
  await renderApp({isConnected: false});

  expect(
    await screen.findByText('No runs loaded yet – connect to download the catalog'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it('acceptance check 3: sorts by distance, nearest first', async () => {
  const {user} = await renderApp({permissions: {location: 'granted'}});

  await user.press(await screen.findByRole('radio', {name: 'Distance', disabled: false}));

  const distancesKm = getRunRowLabels().map(label => Number(label.match(/([\d.]+) km away/)[1]));
  expect(distancesKm).toEqual([1.2, 4.7, 9.6, 24]);
  expect(getRunRowNames()[0]).toBe('Zirbenweg');
});

it('acceptance check 4: sorts a run without a duration last', async () => {
  const {user} = await renderApp();

  await user.press(await screen.findByRole('radio', {name: 'Duration'}));

  expect(getRunRowNames()).toEqual(['Gamsleiten', 'Zirbenweg', 'Älplbahn', 'Mühlbachweg']);
});

it('acceptance check 5: finds a place typed in lowercase without accents', async () => {
  const {user} = await renderApp();

  await user.type(await screen.findByRole('searchbox'), 'fussen');

  await waitFor(() => expect(getRunRowNames()).toEqual(['Mühlbachweg', 'Zirbenweg']));
});

it('acceptance check 6: does not hand off directions while offline', async () => {
  const {user, device} = await renderApp();
  await openRunDetail(user, 'Zirbenweg');
  await device.setConnected(false);

  await user.press(screen.getByRole('button', {name: 'Directions'}));

  expect(await screen.findByText('Directions need a network connection')).toBeOnTheScreen();
  expect((await device.getEffects()).openedUrls).toEqual([]);
});
