import {screen} from '@testing-library/react-native';
import {createRouteFixes} from '../device/createRouteFixes';
import {RECORDING_PERMISSIONS} from './createTestRecorder';
import {renderApp} from './renderApp';
import {offsetPosition} from './simulateOuting';

const RIDE_SPEED_MPS = 10;

/** Renders the app with steps for recording. The device has no position until `rideNorth`. */
export async function renderRecorderApp(options) {
  const app = await renderApp({permissions: RECORDING_PERMISSIONS, position: null, ...options});
  const press = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, {name}));
  let northM = 0;
  let lastFixMs = 0;

  /** Rides `distanceM` further to the north. */
  async function rideNorth(distanceM) {
    const line = [northM, northM + distanceM].map(offsetM => ({
      ...offsetPosition({northM: offsetM}),
      alt: 1200 - offsetM / 10,
    }));
    const startMs = Math.max(Date.now(), lastFixMs + 1000);
    const fixes = createRouteFixes(line, {speedMps: RIDE_SPEED_MPS, startMs});
    northM += distanceM;
    lastFixMs = fixes.at(-1).timestampMs;
    await app.device.emitFixes(fixes);
    await app.device.setState({position: null});
  }

  async function pressRecordNew() {
    await press('My Tracks', 'tab');
    await press('Add a track');
    await press('Record new');
  }

  return {...app, press, rideNorth, pressRecordNew};
}

/** Renders the app on the Recording screen of a new track. */
export async function renderRecording(options) {
  const app = await renderRecorderApp(options);
  await app.pressRecordNew();
  await screen.findByRole('button', {name: 'Pause'});
  return app;
}
