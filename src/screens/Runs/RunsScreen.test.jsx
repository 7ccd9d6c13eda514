import {act, screen, waitFor} from '@testing-library/react-native';
import {createCatalog, createRun} from '../../../dev/testing/factories';
import {renderApp} from '../../../dev/testing/renderApp';
import {getRunRowLabels, getRunRowNames} from '../../../dev/testing/runListQueries';

const pressButton = async (user, name) => user.press(await screen.findByRole('button', {name}));

describe('the catalog', () => {
  it('loads on Retry', async () => {
    const {user, device} = await renderApp({serverMode: 'error'});
    await device.setState({serverMode: 'ok'});

    await pressButton(user, 'Retry');

    expect(await screen.findByText('4 runs')).toBeOnTheScreen();
  });

  it('loads when the network returns', async () => {
    const {device} = await renderApp({isConnected: false});

    await device.setConnected(true);

    expect(await screen.findByText('4 runs')).toBeOnTheScreen();
  });

  it('comes from the cache on an offline launch', async () => {
    const {device, relaunch} = await renderApp();
    await screen.findByText('4 runs');
    await device.setConnected(false);

    await relaunch();

    expect(await screen.findByText('4 runs')).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    const {device} = await renderApp();
    await screen.findByText('4 runs');
    device.server.setCatalog(createCatalog({version: '2', runs: [createRun({name: 'Neu'})]}));

    await act(() => screen.UNSAFE_getByProps({refreshing: false}).props.onRefresh());

    expect(getRunRowNames()).toEqual(['Neu']);
  });

  it('says when it is sample data', async () => {
    await renderApp({catalog: createCatalog({region: {isSample: true}})});

    expect(await screen.findByText(/^Sample data/)).toBeOnTheScreen();
  });
});

it('shows a run’s name, place, length, duration and difficulty', async () => {
  await renderApp();

  await waitFor(() =>
    expect(getRunRowLabels()).toContain('Gamsleiten, St. Sigmund, 2.0 km, 45 min, Hard'),
  );
});

it('quotes a query that matches nothing', async () => {
  const {user} = await renderApp();

  await user.type(await screen.findByRole('searchbox'), 'a<b');

  expect(await screen.findByText("No runs match 'a<b'")).toBeOnTheScreen();
});

describe('sorting', () => {
  it('keeps the chosen sort across launches', async () => {
    const {user, relaunch} = await renderApp();
    await user.press(await screen.findByRole('radio', {name: 'Duration'}));

    await relaunch();

    expect(await screen.findByRole('radio', {name: 'Duration'})).toBeChecked();
  });

  it('disables Distance, with a hint, until there is a fix', async () => {
    await renderApp({permissions: {location: 'granted'}, position: null});

    expect(await screen.findByRole('radio', {name: 'Distance'})).toBeDisabled();
    expect(screen.getByText(/^Waiting for your position/)).toBeOnTheScreen();
  });

  it('enables Distance once the location is allowed', async () => {
    const {user} = await renderApp();

    await pressButton(user, 'Allow location to sort by distance');
    await pressButton(user, 'Allow location');

    expect(await screen.findByRole('radio', {name: 'Distance', disabled: false})).toBeOnTheScreen();
  });

  it('links to the settings when the location is refused', async () => {
    const {user, device} = await renderApp({promptAnswers: {location: 'blocked'}});
    await pressButton(user, 'Allow location to sort by distance');
    await pressButton(user, 'Allow location');

    await pressButton(user, 'Open settings');

    expect((await device.getEffects()).settingsOpenCount).toBe(1);
  });
});

describe('filters', () => {
  it('count the result and narrow the list', async () => {
    const {user} = await renderApp();
    await pressButton(user, 'Filters');

    await user.press(screen.getByRole('checkbox', {name: 'Lift'}));
    await pressButton(user, 'Show 2 runs');

    expect(getRunRowNames()).toEqual(['Älplbahn', 'Gamsleiten']);
  });

  it('say how many runs are hidden because a fact is unknown', async () => {
    const {user} = await renderApp();
    await pressButton(user, 'Filters');

    await user.press(screen.getByRole('checkbox', {name: 'Floodlit'}));

    expect(screen.getByText(/^3 more runs may fit/)).toBeOnTheScreen();
  });

  it('can be cleared from an empty list', async () => {
    const {user} = await renderApp();
    await pressButton(user, 'Filters');
    await user.press(screen.getByRole('checkbox', {name: 'Favorites'}));
    await pressButton(user, 'No runs match');

    await pressButton(user, 'Clear filters');

    expect(getRunRowNames()).toHaveLength(4);
  });
});
