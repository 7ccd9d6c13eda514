import {act, screen, waitFor} from '@testing-library/react-native';
import {getMapFeatures} from '../../../dev/map/mapQueries';
import {createFix} from '../../../dev/testing/factories';
import {renderRecorderApp, renderRecording} from '../../../dev/testing/renderRecording';

const SUGGESTED_NAME = /(morning|afternoon|evening)/i;
const BATTERY_WARNING = /drain the battery/;
const FOREGROUND_WARNING = /only while it is on screen/;

const findButton = name => screen.findByRole('button', {name});
const countTracks = async ({database}) =>
  (await database.executeQuery('SELECT id FROM tracks')).length;

describe('while recording', () => {
  it('shows the distance and the altitude', async () => {
    const {rideNorth} = await renderRecording();

    await rideNorth(800);

    expect(screen.getByLabelText('Distance, km: 0.80')).toBeOnTheScreen();
    expect(screen.getByLabelText('Altitude, m: 1,120')).toBeOnTheScreen();
  });

  it('stops the clock on Pause', async () => {
    const {press, rideNorth} = await renderRecording();
    await rideNorth(750);

    await press('Pause');

    expect(await findButton('Resume')).toBeOnTheScreen();
    expect(screen.getByRole('timer', {name: 'Elapsed time: 0:01:15'})).toBeOnTheScreen();
  });

  it('draws no line across a pause', async () => {
    const {press, rideNorth} = await renderRecording();
    await rideNorth(100);
    await press('Pause');
    await rideNorth(2000);
    await press('Resume');
    await findButton('Pause');

    await rideNorth(100);

    const lines = getMapFeatures(/^live-track-\d+-line$/).flatMap(({geometry}) =>
      geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates,
    );
    const spansDeg = lines.map(line => line.at(-1)[1] - line[0][1]);
    expect(spansDeg).toEqual([expect.closeTo(0.0009, 4), expect.closeTo(0.0009, 4)]);
  });

  it('says that a weak signal is not recorded', async () => {
    const {device} = await renderRecording();

    await device.emitFixes([createFix({accuracyM: 120, timestampMs: Date.now() + 60_000})]);

    expect(screen.getByLabelText(/too weak to record, GPS ±120/)).toBeOnTheScreen();
    expect(screen.getByText(/continues as soon as it improves/)).toBeOnTheScreen();
  });

  it('says that the storage is full', async () => {
    const {device, rideNorth} = await renderRecording();
    await device.setState({isStorageFull: true});

    await rideNorth(100);

    expect(screen.getByText(/Storage is full\. Free up/)).toBeOnTheScreen();
  });

  it('is one tap away on another tab', async () => {
    const {press} = await renderRecording();
    await press('Minimize');
    await press('Tools', 'tab');

    await press(/^Open recording: Recording/);

    expect(await findButton('Stop')).toBeOnTheScreen();
  });

  it('reopens as paused after a kill', async () => {
    const {press, rideNorth, relaunch} = await renderRecording();
    await rideNorth(500);

    await relaunch();
    await press(/^Open recording: Paused, 0:00:50 · 0.5 km/);

    expect(await screen.findByText(/Everything up to then is saved/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('explains a denied location and starts no track', async () => {
    const app = await renderRecorderApp({permissions: {}, promptAnswers: {location: 'blocked'}});

    await app.pressRecordNew();

    expect(await findButton('Open settings')).toBeOnTheScreen();
    expect(await countTracks(app.services)).toBe(0);
  });

  it('asks for background location only when a recording starts', async () => {
    const {device, press, pressRecordNew} = await renderRecorderApp({permissions: {}});
    expect(device.getEffects().permissionRequests).toEqual([]);

    await pressRecordNew();
    await press('Continue');

    await findButton('Pause');
    expect(device.getEffects().permissionRequests).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
    ]);
  });

  it('says that it records only in the foreground, and keeps the display on', async () => {
    const {device, press, pressRecordNew} = await renderRecorderApp({
      permissions: {location: 'granted'},
      promptAnswers: {backgroundLocation: 'blocked'},
    });

    await pressRecordNew();
    await press('Continue');

    expect(await screen.findByText(FOREGROUND_WARNING)).toBeOnTheScreen();
    expect(device.getEffects()).toMatchObject({isKeptAwake: true, backgroundNotification: null});
  });

  it('keeps the display on after the foreground notice is dismissed', async () => {
    const {device, press, pressRecordNew} = await renderRecorderApp({
      permissions: {location: 'granted'},
    });
    await pressRecordNew();
    await press('Only while on screen');
    await screen.findByText(FOREGROUND_WARNING);

    await press('Close');

    expect(screen.queryByText(FOREGROUND_WARNING)).toBeNull();
    expect(device.getEffects().isKeptAwake).toBe(true);
  });

  it('keeps the display on in the camera without background location', async () => {
    const {device, press} = await renderRecording({
      permissions: {location: 'granted', backgroundLocation: 'blocked'},
    });

    await press('Camera');

    await findButton('Take photo');
    expect(device.getEffects().isKeptAwake).toBe(true);
  });

  it('warns about the battery only on the first background start of a session', async () => {
    const {press, pressRecordNew} = await renderRecording();
    expect(screen.getByText(BATTERY_WARNING)).toBeOnTheScreen();
    await press('Stop');
    await press('Discard track');

    await pressRecordNew();

    await findButton('Pause');
    expect(screen.queryByText(BATTERY_WARNING)).toBeNull();
  });

  it('pauses and explains when the location permission is revoked', async () => {
    const {device} = await renderRecording();

    await device.setPermission('location', 'blocked');

    expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
    expect(await findButton('Resume')).toBeOnTheScreen();
  });
});

describe('Stop', () => {
  async function stopAfterRide() {
    const app = await renderRecording();
    await app.rideNorth(500);
    await app.press('Stop');
    await findButton('Save');
    return app;
  }

  it('saves under the suggested name without typing', async () => {
    const {press} = await stopAfterRide();

    await press('Save');

    expect(await screen.findByRole('heading', {name: SUGGESTED_NAME})).toBeOnTheScreen();
  });

  it('keeps the track under that name if the app is killed at the prompt', async () => {
    const {press, relaunch} = await stopAfterRide();

    await relaunch();
    await press('My Tracks', 'tab');

    expect(await findButton(SUGGESTED_NAME)).toHaveTextContent(/0\.5\s?km/);
  });

  it('is taken back by Continue recording', async () => {
    const {press, rideNorth} = await stopAfterRide();

    await press('Continue recording');
    await findButton('Pause');
    await rideNorth(300);

    expect(screen.getByLabelText(/^Distance, km: 0\.(79|80)$/)).toBeOnTheScreen();
  });

  it('ignores Save while Continue recording is in progress', async () => {
    const {press, services} = await stopAfterRide();
    let finishStart;
    services.backgroundTask.start = () => new Promise(resolve => (finishStart = resolve));
    await press('Continue recording');
    await waitFor(() => expect(finishStart).toBeDefined());

    await press('Save');
    await act(async () => finishStart());

    expect(await findButton('Pause')).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ])('refuses the name "%s"', async (name, message) => {
    const {press, user} = await stopAfterRide();

    await user.paste(screen.getByLabelText('Track name'), name);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps a typed name that could not be saved', async () => {
    const {device, press, user} = await stopAfterRide();
    await user.paste(screen.getByLabelText('Track name'), 'With Mia');
    await device.setState({isStorageFull: true});

    await press('Save');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('With Mia')).toBeOnTheScreen();
  });

  it('offers to discard a track with fewer than two points', async () => {
    const {press, services} = await renderRecording();

    await press('Stop');
    await press('Discard track');

    expect(await screen.findByText(/No tracks yet/)).toBeOnTheScreen();
    await waitFor(async () => expect(await countTracks(services)).toBe(0));
  });

  it('deletes the photos of a discarded track', async () => {
    const {device, press} = await renderRecording();
    await press('Camera');
    await press('Take photo');
    await screen.findByText('Photo 1 saved to your track');
    await press('Done');

    await press('Stop');
    await press('Discard track');

    await screen.findByText(/No tracks yet/);
    expect(device.listFiles().filter(path => path.endsWith('.jpg'))).toEqual([]);
  });
});
