import {screen} from '@testing-library/react-native';
import {renderApp} from '../../dev/testing/renderApp';
import {getRunRowLabels, openRunDetail} from '../../dev/testing/runListQueries';

async function pressSave(deviceState = {}) {
  const app = await renderApp();
  await openRunDetail(app.user, 'Zirbenweg');
  await app.device.setState(deviceState);
  await app.user.press(screen.getByRole('button', {name: 'Save offline'}));
  return app;
}

function findSavedButton() {
  return screen.findByRole('button', {name: /^Available offline, \d+\skB$/});
}

it('marks the saved run in the list', async () => {
  const {relaunch} = await pressSave();
  await findSavedButton();
  await relaunch();
  expect(getRunRowLabels().filter(label => label.endsWith('Available offline'))).toEqual([
    expect.stringMatching(/^Zirbenweg/),
  ]);
});

it('says that saving needs a connection', async () => {
  await pressSave({isConnected: false});
  expect(await screen.findByText('Saving a run needs a network connection.')).toBeOnTheScreen();
});

it('saves on a retry after a failure', async () => {
  const {device, user} = await pressSave({serverMode: 'error'});
  const retryButton = await screen.findByRole('button', {name: /^Try again/});
  await device.setState({serverMode: 'ok'});
  await user.press(retryButton);
  expect(await findSavedButton()).toBeOnTheScreen();
});

it('cancels a download', async () => {
  const {user} = await pressSave({serverMode: 'timeout'});
  await user.press(screen.getByRole('button', {name: 'Saving… 0%, Tap to cancel'}));
  expect(await screen.findByRole('button', {name: 'Save offline'})).toBeOnTheScreen();
});

it('removes a saved run in Settings', async () => {
  const {relaunch, user} = await pressSave();
  await findSavedButton();
  await relaunch();

  await user.press(screen.getByRole('button', {name: 'Settings'}));
  await user.press(screen.getByRole('button', {name: /^Zirbenweg, \d+\skB$/}));
  await user.press(screen.getByRole('button', {name: 'Remove download'}));

  expect(await screen.findByText('No saved runs yet')).toBeOnTheScreen();
});
