import {screen} from '@testing-library/react-native';
import {renderApp} from '../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

it('shows the first launch notice only once', async () => {
  const {user, relaunch} = await renderApp({isNoticeAcknowledged: false});
  await user.press(await screen.findByRole('button', {name: 'OK'}));

  await relaunch();

  expect(await screen.findByRole('heading', {name: 'Runs'})).toBeOnTheScreen();
});

it('starts on Retry after the database could not be created', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const prepare = async ({device}) => device.setState({isStorageFull: true});
  const {user, device} = await renderApp({prepare});
  await screen.findByText('Kufe could not open its data');
  await device.setState({isStorageFull: false});

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('4 runs')).toBeOnTheScreen();
});

describe('with an unreadable stored value', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('starts with the default settings', async () => {
    await renderApp({prepare: ({services}) => services.settingsStorage.setItem('settings', '{')});

    expect(await screen.findByText('Welcome to Kufe')).toBeOnTheScreen();
  });

  it('downloads the catalog again', async () => {
    const {services, relaunch} = await renderApp();
    await screen.findByText('4 runs');
    await services.database.executeBatch([{sql: "UPDATE runs SET summary_json = '{'"}]);

    await relaunch();

    expect(await screen.findByText('4 runs')).toBeOnTheScreen();
  });
});

it('offers a way out of a screen that fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {user, runtime} = await renderApp();
  runtime.services.views.Pager = () => {
    throw new Error('Pager failed to render');
  };
  await user.press(await screen.findByRole('button', {name: /^Zirbenweg,/}));

  await user.press(await screen.findByRole('button', {name: 'Start again'}));

  expect(await screen.findByText('4 runs')).toBeOnTheScreen();
});
