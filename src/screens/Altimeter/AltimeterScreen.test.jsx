import {screen} from '@testing-library/react-native';
import {createFix} from '../../../dev/testing/factories';
import {renderTool} from '../../../dev/testing/renderTool';

it('shows the altitude above sea level with its accuracy', async () => {
  await renderTool('Altimeter', {position: createFix({altM: 1334.4, altAccuracyM: 6})});

  expect(await screen.findByLabelText('Above sea level, m: 1,334')).toBeOnTheScreen();
  expect(screen.getByText('GPS accuracy ±6 m')).toBeOnTheScreen();
});

it('charts only the last ten minutes', async () => {
  const {device} = await renderTool('Altimeter');
  const startMs = Date.now();

  await device.emitFixes([createFix({altM: 600, timestampMs: startMs + 5 * 60_000})]);
  await device.emitFixes([createFix({altM: 640, timestampMs: startMs + 11 * 60_000})]);

  expect(screen.getByLabelText(/between 600\sm and 640\sm/)).toBeOnTheScreen();
  expect(screen.getByText('+40 m')).toBeOnTheScreen();
});

it('shows the pressure and its trend', async () => {
  const {device} = await renderTool('Altimeter', {pressureHpa: 900});
  await device.holdPose({}, 15_000);

  await device.setState({pressureHpa: 899});
  await device.holdPose({}, 15_000);

  expect(screen.getByText('899.0 hPa, falling')).toBeOnTheScreen();
});

it('omits the pressure on a phone without a barometer', async () => {
  await renderTool('Altimeter', {missingSensors: ['pressure']});

  expect(await screen.findByLabelText('Above sea level, m: 574')).toBeOnTheScreen();
  expect(screen.queryByText('Air pressure')).toBeNull();
});

it('waits instead of showing 0 m for a fix without an altitude', async () => {
  await renderTool('Altimeter', {position: createFix({altM: null, altAccuracyM: null})});

  expect(await screen.findByText('Waiting for an altitude')).toBeOnTheScreen();
});

it('does not present a fix of 90 s ago as the current altitude', async () => {
  const {device} = await renderTool('Altimeter', {position: null});

  await device.emitFixes([createFix({timestampMs: Date.now() - 90_000})]);

  expect(screen.getByText('Finding your position')).toBeOnTheScreen();
});

it('starts once the location is allowed', async () => {
  const {user} = await renderTool('Altimeter', {permissions: {location: 'denied'}});

  await user.press(screen.getByRole('button', {name: 'Allow location'}));

  expect(await screen.findByLabelText('Above sea level, m: 574')).toBeOnTheScreen();
});

it('says so when the location service is off', async () => {
  await renderTool('Altimeter', {isLocationAvailable: false});

  expect(await screen.findByText('No position available')).toBeOnTheScreen();
});
