import {screen} from '@testing-library/react-native';
import {getMapCamera, getMapFeatures, panMap} from '../../../dev/map/mapQueries';
import {createFix, createRouteFixes} from '../../../dev/testing/factories';
import {renderApp} from '../../../dev/testing/renderApp';
import {openRunDetail} from '../../../dev/testing/runListQueries';
import {storeFinishedTrack} from '../../../dev/testing/storeFinishedTrack';
import {createTrackPoints} from '../../../dev/testing/trackPoints';

const GRANTED = {location: 'granted', backgroundLocation: 'granted'};

/** A position on Zirbenweg, which climbs 200 m in 2 km northwards from its trailhead. */
function getRunPosition(fromTrailheadM, eastM = 0) {
  const altM = 1000 + fromTrailheadM / 10;
  return {lat: 47.28 + fromTrailheadM / 111_195, lon: 11.4 + eastM / 75_430, altM, alt: altM};
}

function getFigure(name) {
  return screen.getByRole('group', {name});
}

async function startRun(options) {
  const app = await renderApp({permissions: GRANTED, position: getRunPosition(500), ...options});
  await openRunDetail(app.user, 'Zirbenweg');
  await app.user.press(screen.getByRole('button', {name: 'Start run'}));
  await screen.findByRole('button', {name: 'End'});
  await app.device.emitPosition();
  return app;
}

describe('progress', () => {
  it('gives the way to the top while climbing', async () => {
    await startRun();
    expect(getFigure('To top, km: 1.5')).toBeOnTheScreen();
    expect(getFigure('To climb, m: 150')).toBeOnTheScreen();
  });

  it('gives the way to the finish while riding', async () => {
    const {device} = await startRun({position: getRunPosition(2000)});
    await device.setPosition(getRunPosition(1200));
    expect(getFigure('To finish, km: 1.2')).toBeOnTheScreen();
    expect(getFigure('To descend, m: 120')).toBeOnTheScreen();
  });

  it('gives the way to the top on a second lap beside the run', async () => {
    const {device} = await startRun({position: getRunPosition(2000)});
    await device.setPosition(getRunPosition(0));
    await device.emitFixes(
      createRouteFixes([getRunPosition(0, 100), getRunPosition(1200, 100)], {
        startMs: Date.now() + 1000,
      }),
    );
    expect(screen.getByText('Going up')).toBeOnTheScreen();
    expect(getFigure('To top, km: 0.8')).toBeOnTheScreen();
  });

  it('shows the altitude', async () => {
    await startRun();
    expect(screen.getByText('1,050 m')).toBeOnTheScreen();
  });

  it('warns and vibrates once after 15 s off the run', async () => {
    const {device} = await startRun();
    const fixes = Array.from({length: 40}, (_, second) =>
      createFix({...getRunPosition(500, 80), timestampMs: Date.now() + second * 1000}),
    );

    await device.emitFixes(fixes);

    expect(screen.getByText('You have left the run. It is 80 m away.')).toBeOnTheScreen();
    expect(device.getEffects().haptics).toEqual(['warning']);
  });
});

describe('camera', () => {
  const getCameraLat = () => getMapCamera().center.lat;

  it('follows the user', async () => {
    const {device} = await startRun();
    await device.setPosition(getRunPosition(600));
    expect(getCameraLat()).toBe(getRunPosition(600).lat);
  });

  it('stays where the user has panned it', async () => {
    const {device} = await startRun();
    const camera = getMapCamera();
    await panMap();
    await device.setPosition(getRunPosition(600));
    expect(getMapCamera()).toBe(camera);
  });

  it('follows again after Center on me', async () => {
    const {device, user} = await startRun();
    await panMap();
    await user.press(screen.getByRole('button', {name: 'Center on me'}));
    await device.setPosition(getRunPosition(700));
    expect(getCameraLat()).toBe(getRunPosition(700).lat);
  });

  it('shows both the run and a user who is far from it', async () => {
    await startRun({position: getRunPosition(-12_000)});
    const [, south, , north] = getMapCamera().bounds;
    expect(screen.getByText('You are 12 km from this run.')).toBeOnTheScreen();
    expect(south).toBeLessThan(getRunPosition(-12_000).lat);
    expect(north).toBeGreaterThan(getRunPosition(2000).lat);
  });
});

describe('position', () => {
  it('links to the settings when the permission is refused', async () => {
    const {device, user} = await startRun({permissions: {}, promptAnswers: {location: 'blocked'}});
    await user.press(screen.getByRole('button', {name: 'Open settings'}));
    expect(device.getEffects().settingsOpenCount).toBe(1);
  });

  it('says that it is waiting for a fix', async () => {
    await startRun({position: null});
    expect(screen.getByText('Looking for your position…')).toBeOnTheScreen();
  });

  it('marks a fix that is a minute old', async () => {
    const {device} = await startRun({position: null});
    await device.emitFixes([createFix({...getRunPosition(500), timestampMs: Date.now() - 60_000})]);
    expect(screen.getByText(/^No GPS signal since/)).toBeOnTheScreen();
    expect(getMapFeatures('position-dot')[0].properties.isStale).toBe(true);
  });

  it('hides the cone when the compass is worse than 30°', async () => {
    const {device} = await startRun({compass: {headingAccuracyDeg: 45}});
    await device.holdPose({headingDeg: 90});
    expect(getMapFeatures('position-dot')).toHaveLength(1);
    expect(getMapFeatures('position-cone')).toEqual([]);
  });
});

it('keeps the screen awake until End', async () => {
  const {device, user} = await startRun();
  expect(device.getEffects().isKeptAwake).toBe(true);

  await user.press(screen.getByRole('button', {name: 'End'}));

  expect(screen.getByRole('button', {name: 'Start run'})).toBeOnTheScreen();
  expect(device.getEffects().isKeptAwake).toBe(false);
});

it('draws the track that is being recorded', async () => {
  const {device, user} = await startRun();
  await user.press(screen.getByRole('button', {name: 'Record'}));
  await screen.findByRole('button', {name: 'Pause'});

  await device.emitFixes(
    createRouteFixes([getRunPosition(500), getRunPosition(400)], {startMs: Date.now() + 1000}),
  );

  expect(getMapFeatures(/^live-track-\d+-line$/)).not.toEqual([]);
});

describe('following a track', () => {
  async function followTrack(points, position) {
    const {device, user} = await renderApp({
      permissions: GRANTED,
      position,
      prepare: ({services}) => storeFinishedTrack(services, {points}),
    });
    await user.press(screen.getByRole('tab', {name: 'My Tracks'}));
    await user.press(await screen.findByText('Evening ride'));
    await user.press(await screen.findByRole('button', {name: 'Follow this track'}));
    await screen.findByRole('button', {name: 'End'});
    await device.emitPosition();
  }

  it('gives the way to its end', async () => {
    const points = createTrackPoints();
    await followTrack(points, {lat: points[20].lat, lon: points[20].lon});
    expect(getFigure('To finish, km: 0.5')).toBeOnTheScreen();
    expect(getFigure('To descend, m: 60')).toBeOnTheScreen();
  });

  it('shows the height as unknown without altitudes', async () => {
    const points = createTrackPoints().map(point => ({...point, altM: null}));
    await followTrack(points, {lat: points[20].lat, lon: points[20].lon});
    expect(getFigure('To descend, m: –')).toBeOnTheScreen();
  });
});
