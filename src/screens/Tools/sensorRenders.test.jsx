import {screen} from '@testing-library/react-native';
import {createPeak} from '../../../dev/testing/peakFactories';
import {renderTool} from '../../../dev/testing/renderTool';

const PEAKS = [createPeak({name: 'Nordspitze', bearingDeg: 0})];

// The pages check the age of their fix on an interval, and a tick would also render them.
jest.useFakeTimers();

// React gives an element a new props object whenever its parent renders, so an unchanged object
// shows that the parent did not render.
function listSurroundingProps(title) {
  const elements = [
    screen.getByRole('heading', {name: title}),
    screen.getByRole('tab', {name: 'Tools'}),
    screen.getByText('Your position and 112', {includeHiddenElements: true}),
  ];
  return elements.map(element => element.props);
}

it.each([
  ['Compass', {headingDeg: 12}, '12°'],
  ['Peak finder', {headingDeg: 12}, '12° N'],
  ['Slope meter', {pitchDeg: 32}, '32°'],
])('a sample renders only the instrument on the %s page', async (title, pose, expectedText) => {
  const {device, runtime} = await renderTool(title, {
    peaks: PEAKS,
    pose: {pitchDeg: 90},
    permissions: {location: 'granted', camera: 'granted'},
  });
  await device.holdPose({});
  const previousProps = listSurroundingProps(title);
  const previousState = runtime.store.getState();

  await device.holdPose(pose);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  listSurroundingProps(title).forEach((props, index) => expect(props).toBe(previousProps[index]));
  expect(runtime.store.getState()).toBe(previousState);
});
