import {screen, within} from '@testing-library/react-native';
import {renderRecording} from '../../../dev/testing/renderRecording';

it('acceptance check 8: records 1 km with a photo as "Test"', async () => {
  const {press, rideNorth, user} = await renderRecording();

  await rideNorth(500);
  await press('Camera');
  await press('Take photo');
  await screen.findByText('Photo 1 saved to your track');
  await press('Done');
  await rideNorth(500);
  await press('Stop');
  await press('Clear name');
  await user.type(screen.getByLabelText('Track name'), 'Test');
  await press('Save');

  expect(await screen.findByRole('heading', {name: 'Test'})).toBeOnTheScreen();
  const map = await screen.findByTestId('map-view');
  expect(await within(map).findAllByRole('button', {name: /^Photo/})).toHaveLength(1);
  await press('Back');
  expect(await screen.findByRole('button', {name: /^Test/})).toHaveTextContent(/1\.0\s?km/);
});
