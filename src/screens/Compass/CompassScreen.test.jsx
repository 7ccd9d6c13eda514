import {act, screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {createCatalog, createRun} from '../../../dev/testing/factories';
import {renderApp} from '../../../dev/testing/renderApp';
import {openTool, renderTool} from '../../../dev/testing/renderTool';

jest.useFakeTimers();

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getDialRotationDeg() {
  const dials = screen.getAllByTestId('compass-dial', {includeHiddenElements: true});
  return parseFloat(getAnimatedStyle(dials.at(-1)).transform[0].rotate);
}

it.each([
  ['flat', 0],
  ['upright', 90],
])('reads 90° E from true north with the phone %s', async (posture, pitchDeg) => {
  const {device} = await renderTool('Compass');

  await device.holdPose({headingDeg: 90, pitchDeg});

  expect(screen.getByText('90°')).toBeOnTheScreen();
  expect(screen.getByText('E')).toBeOnTheScreen();
  expect(screen.getByLabelText('North: True')).toBeOnTheScreen();
});

it('turns the rose by 2° from 359° to 1°', async () => {
  const {device} = await renderTool('Compass', {pose: {headingDeg: 359}});
  await device.holdPose({headingDeg: 359});
  await advanceTime(2000);
  const previousDeg = getDialRotationDeg();

  await device.holdPose({headingDeg: 1});
  await advanceTime(2000);

  expect(getDialRotationDeg() - previousDeg).toBeCloseTo(-2);
});

it('shows the calibration hint only while the accuracy is worse than 30°', async () => {
  const {device} = await renderTool('Compass', {compass: {headingAccuracyDeg: 31}});
  expect(await screen.findByText('Compass needs calibrating')).toBeOnTheScreen();

  await device.setState({compass: {headingAccuracyDeg: 30}});
  await device.holdPose({});

  expect(screen.queryByText('Compass needs calibrating')).toBeNull();
});

it('keeps the calibration hint while the accuracy fluctuates around 30°', async () => {
  const {device} = await renderTool('Compass', {compass: {headingAccuracyDeg: 32}});
  await device.holdPose({});

  await device.setState({compass: {headingAccuracyDeg: 28}});
  await device.holdPose({}, 200);

  expect(screen.getByText('Compass needs calibrating')).toBeOnTheScreen();
});

it('drops the old heading if no reading follows a return from the background', async () => {
  const {device} = await renderTool('Compass', {pose: {headingDeg: 95}});
  await device.setForeground(false);
  await device.setState({compass: {fieldScale: 0}});

  await device.setForeground(true);
  await advanceTime(2000);

  expect(screen.queryByText('95°')).toBeNull();
});

it('shows how to calibrate while the magnetometer gives no field', async () => {
  await renderTool('Compass', {compass: {fieldScale: 0}});

  await advanceTime(1000);

  expect(screen.getByText('Waiting for the compass')).toBeOnTheScreen();
  expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
});

it('marks the heading as magnetic without the location permission', async () => {
  await renderTool('Compass', {permissions: {location: 'denied'}});

  expect(await screen.findByText(/This is magnetic north/)).toBeOnTheScreen();
});

it('marks the bearing to the trailhead of the run last opened', async () => {
  // 0.01° of latitude south of the device: 1,112 m.
  const run = createRun({name: 'Südweg', start: {lat: 47.2592, lon: 11.4041}});
  const {user} = await renderApp({
    catalog: createCatalog({runs: [run]}),
    permissions: {location: 'granted'},
  });
  await user.press(await screen.findByText('Südweg'));
  await user.press(await screen.findByRole('button', {name: 'Back'}));

  await openTool(user, 'Compass');

  expect(await screen.findByText('Trailhead · 1.1 km · 180° S')).toBeOnTheScreen();
  expect(screen.getByTestId('trailhead-marker', {includeHiddenElements: true})).toBeOnTheScreen();
});

it('says so when the phone has no magnetometer', async () => {
  await renderTool('Compass', {missingSensors: ['orientation']});

  expect(await screen.findByText('This phone has no compass')).toBeOnTheScreen();
});
