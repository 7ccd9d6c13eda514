import {screen} from '@testing-library/react-native';
import {openTool, renderTool} from '../../../dev/testing/renderTool';

function pressButton(user, name) {
  return user.press(screen.getByRole('button', {name}));
}

async function renderWithZero(pitchDeg) {
  const app = await renderTool('Slope meter');
  await app.device.holdPose({pitchDeg});
  await pressButton(app.user, 'Set zero');
  return app;
}

it('keeps a held reading while the phone is picked up', async () => {
  const {device, user} = await renderTool('Slope meter');
  await device.holdPose({pitchDeg: 27});

  await pressButton(user, 'Hold reading');
  await device.holdPose({pitchDeg: 60});

  expect(screen.getByText('27°')).toBeOnTheScreen();
});

it('follows the sensor again after a hold', async () => {
  const {device, user} = await renderTool('Slope meter');
  await pressButton(user, 'Hold reading');
  await device.holdPose({pitchDeg: 40});

  await pressButton(user, 'Measure again');

  expect(screen.getByText('40°')).toBeOnTheScreen();
});

it('subtracts a zero of 2° from a raw 32°, also after a relaunch', async () => {
  const {device, user, relaunch} = await renderWithZero(2);

  await relaunch();
  await openTool(user, 'Slope meter');
  await device.holdPose({pitchDeg: 32});

  expect(screen.getByText('30°')).toBeOnTheScreen();
});

it('reads the raw angle after the zero is reset', async () => {
  const {device, user} = await renderWithZero(2);

  await pressButton(user, 'Reset zero');
  await device.holdPose({pitchDeg: 32});

  expect(screen.getByText('32°')).toBeOnTheScreen();
});

it('refuses a zero on a slope', async () => {
  const {device} = await renderWithZero(20);
  await device.holdPose({pitchDeg: 20});

  expect(screen.getByText(/lay the phone face up on a level surface/)).toBeOnTheScreen();
  expect(screen.getByText('20°')).toBeOnTheScreen();
});

it('offers no action before the first reading', async () => {
  await renderTool('Slope meter', {
    prepare({services}) {
      services.sensors.watchAccelerometer = () => () => {};
    },
  });

  expect(screen.getByText('Waiting for the sensor')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Set zero'})).toBeDisabled();
});

it('says so when the phone has no accelerometer', async () => {
  await renderTool('Slope meter', {missingSensors: ['accelerometer']});

  expect(await screen.findByText('This phone cannot measure slopes')).toBeOnTheScreen();
});
