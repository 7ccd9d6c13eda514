import {screen, within} from '@testing-library/react-native';
import {createFix} from '../../../dev/testing/factories';
import {createPeak} from '../../../dev/testing/peakFactories';
import {renderApp} from '../../../dev/testing/renderApp';
import {openTool, renderTool} from '../../../dev/testing/renderTool';

const PEAKS = [
  createPeak({name: 'Nordspitze', bearingDeg: 0, distanceM: 8000, altM: 2400}),
  createPeak({name: 'Schattenkopf', bearingDeg: 1, distanceM: 20_000, altM: 2000}),
  createPeak({name: 'Randhorn', bearingDeg: 28}),
  createPeak({name: 'Südkogel', bearingDeg: 180}),
];
const FACING_NORTH = {headingDeg: 0, pitchDeg: 95};

jest.useFakeTimers();

function renderPeakFinder(options) {
  return renderTool('Peak finder', {peaks: PEAKS, pose: FACING_NORTH, ...options});
}

/** Returns the first line of each element with `testID`. */
async function listNames(testID) {
  const elements = await screen.findAllByTestId(testID);
  return elements.map(element => within(element).getAllByText(/./)[0].props.children);
}

describe('the camera view', () => {
  it('labels a peak with its name, altitude and distance', async () => {
    await renderPeakFinder();

    const [label] = await screen.findAllByTestId('peak-label');

    expect(label).toHaveTextContent('Nordspitze2,400 m · 8.0 km');
  });

  it('follows the heading', async () => {
    const {device} = await renderPeakFinder();
    await screen.findByTestId('camera-view');

    await device.holdPose({headingDeg: 180});

    expect(await listNames('peak-label')).toEqual(['Südkogel']);
  });

  it('names a peak beyond the field of view at that edge', async () => {
    await renderPeakFinder();

    expect(await screen.findByTestId('right-edge-peaks')).toHaveTextContent(/Randhorn/);
  });

  it('names a peak at bearing 10° for a heading of 350°', async () => {
    const peaks = [createPeak({name: 'Zehnerkopf', bearingDeg: 10})];

    await renderPeakFinder({peaks, pose: {...FACING_NORTH, headingDeg: 350}});

    expect(await screen.findByText('Zehnerkopf')).toBeOnTheScreen();
  });

  it.each([
    [{pitchDeg: 10}, 'Hold the phone upright'],
    [{pitchDeg: 60}, 'Tilt up to see the summits'],
    [{pitchDeg: 140}, 'Tilt down to see the summits'],
    [{headingDeg: 270}, 'No peaks this way. Turn slowly.'],
  ])('advises in the pose %j: %s', async (pose, expectedHint) => {
    await renderPeakFinder({pose: {...FACING_NORTH, ...pose}});

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  });

  it('works offline after a relaunch', async () => {
    const {device, user, relaunch} = await renderPeakFinder();
    await screen.findAllByTestId('peak-label');
    await device.setConnected(false);

    await relaunch();
    await openTool(user, 'Peak finder');

    expect(await listNames('peak-label')).toContain('Nordspitze');
  });

  it('repeats a download of the peaks that failed at launch', async () => {
    const {device, user} = await renderApp({
      peaks: [{name: 'Invalid'}],
      pose: FACING_NORTH,
      permissions: {location: 'granted'},
    });
    device.server.setPeaks(PEAKS);

    await openTool(user, 'Peak finder');

    expect(await screen.findByText('Nordspitze')).toBeOnTheScreen();
  });

  it('labels bundled summits before any download', async () => {
    await renderPeakFinder({isConnected: false, pose: {headingDeg: 185, pitchDeg: 90}});

    expect(await listNames('peak-label')).toContain('Serles');
  });
});

describe('the list', () => {
  it('holds every peak within ±30°, also those without a label', async () => {
    const {user} = await renderPeakFinder();

    await user.press(await screen.findByRole('button', {name: 'Show list'}));

    expect(await screen.findByText('Peaks within ±30°: 3')).toBeOnTheScreen();
    expect(await listNames('peak-row')).toEqual(['Nordspitze', 'Randhorn', 'Schattenkopf']);
  });

  it('replaces the camera view after one refused prompt', async () => {
    const {device} = await renderPeakFinder({promptAnswers: {camera: 'denied'}});

    expect(await listNames('peak-row')).toContain('Nordspitze');
    expect(screen.getByRole('button', {name: 'Allow camera'})).toBeOnTheScreen();
    expect(device.getEffects().permissionRequests).toEqual(['camera']);
  });

  it('replaces the camera view on a phone without a camera', async () => {
    await renderPeakFinder({missingSensors: ['camera']});

    expect(await screen.findByText(/The camera is not available/)).toBeOnTheScreen();
    expect(await listNames('peak-row')).toContain('Nordspitze');
  });

  it('holds all directions on a phone without a compass', async () => {
    await renderPeakFinder({missingSensors: ['orientation']});

    expect(await screen.findByText(/This phone has no compass/)).toBeOnTheScreen();
    expect(await listNames('peak-row')).toContain('Südkogel');
  });
});

it('says so when no peak is in range', async () => {
  await renderPeakFinder({position: createFix({lat: 52.5})});

  expect(await screen.findByText('No peaks within 30 km')).toBeOnTheScreen();
});

it('does not ask for the camera before it has a position', async () => {
  const {device} = await renderPeakFinder({permissions: {location: 'denied'}});

  expect(screen.getByRole('button', {name: 'Allow location'})).toBeOnTheScreen();
  expect(device.getEffects().permissionRequests).toEqual([]);
});
