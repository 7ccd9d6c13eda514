import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';
import {describePlatform} from '../../dev/testing/native/describePlatform';
import {renderApp} from '../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

it('dismisses an open keyboard when it appears', async () => {
  const {user} = await renderApp();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await user.press(await screen.findByRole('button', {name: 'Filters'}));

  expect(dismiss).toHaveBeenCalledTimes(1);
});

describePlatform('android', () => {
  it('closes on the back button', async () => {
    const {user} = await renderApp();
    await user.press(await screen.findByRole('button', {name: 'Filters'}));
    await screen.findByText('Find your run');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Find your run')).not.toBeOnTheScreen();
  });
});
