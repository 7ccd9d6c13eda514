import {screen, waitFor} from '@testing-library/react-native';
import {createPeak} from '../../../dev/testing/peakFactories';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderTool} from '../../../dev/testing/renderTool';

const PEAKS = [createPeak({name: 'Nordspitze', bearingDeg: 0, altM: 2400})];
const DEVICE_STATE = {peaks: PEAKS, pose: {pitchDeg: 90}};

function listActiveWatches(device) {
  const {activeWatches} = device.getEffects();
  return Object.keys(activeWatches)
    .filter(name => activeWatches[name] > 0)
    .sort();
}

describe('the cards', () => {
  it('show live readings when the location is granted', async () => {
    const {user} = await renderApp({...DEVICE_STATE, permissions: {location: 'granted'}});

    await user.press(screen.getByRole('tab', {name: 'Tools'}));

    expect(await screen.findByText(/^Nordspitze/)).toBeOnTheScreen();
    expect(screen.getByText('574 m')).toBeOnTheScreen();
  });

  it('ask for no permission', async () => {
    const {device, user} = await renderApp();

    await user.press(screen.getByRole('tab', {name: 'Tools'}));

    expect(await screen.findByText('Height by GPS')).toBeOnTheScreen();
    expect(device.getEffects().permissionRequests).toEqual([]);
    // On iOS the barometer shows the motion permission's prompt.
    expect(listActiveWatches(device)).toEqual(['orientation']);
  });

  it('share one orientation subscription', async () => {
    const {device, user} = await renderApp();

    await user.press(screen.getByRole('tab', {name: 'Tools'}));

    expect(device.getEffects().activeWatches.orientation).toBe(1);
  });
});

describe.each([
  ['Altimeter', ['location', 'pressure']],
  ['Compass', ['location', 'orientation']],
  ['Peak finder', ['camera', 'location', 'orientation']],
  ['Slope meter', ['accelerometer']],
  ['Emergency', ['location']],
])('%s', (title, expectedWatches) => {
  async function renderRunningTool() {
    const app = await renderTool(title, DEVICE_STATE);
    await waitFor(() => expect(listActiveWatches(app.device)).toEqual(expectedWatches));
    return app;
  }

  it('stops its sensors when another tab opens', async () => {
    const {device, user} = await renderRunningTool();

    await user.press(screen.getByRole('tab', {name: 'My Tracks'}));

    expect(listActiveWatches(device)).toEqual([]);
  });

  it('stops its sensors while the app is in the background', async () => {
    const {device} = await renderRunningTool();

    await device.setForeground(false);
    expect(listActiveWatches(device)).toEqual([]);

    await device.setForeground(true);
    expect(listActiveWatches(device)).toEqual(expectedWatches);
  });
});
