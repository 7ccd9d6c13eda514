import {screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';

it('relaunches the app on the storage of the killed process', async () => {
  const {device, relaunch} = await renderApp();
  await screen.findByText('Zirbenweg');
  await device.setConnected(false);

  await relaunch();

  expect(await screen.findByText('Zirbenweg')).toBeOnTheScreen();
});
