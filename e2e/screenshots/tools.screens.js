import {expect, test} from '../support/fixtures';
import {openTool} from '../support/openTool';

const POSITION = {lat: 47.158, lon: 11.38, altM: 934, accuracyM: 5, altAccuracyM: 8, speedMps: 0};
const LOCATED = {position: POSITION, permissions: {location: 'granted'}};

// The viewpoint from which dev/artwork/render_scenes.py renders the camera stand-in's picture.
const VIEWPOINT = {...POSITION, lat: 47.14921, lon: 11.41174, altM: 1283};
const UPRIGHT_POSE = {headingDeg: 206, pitchDeg: 94.7, rollDeg: 0};

/** Returns a function that captures a state once the text of `messageKey` is visible. */
function createStateCapture({app, page, capture}) {
  return async (name, messageKey) => {
    await expect(page.getByText(app.t(messageKey)).filter({visible: true})).toBeVisible();
    await capture(name);
  };
}

test('tools', async ({app, page, device, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({position: POSITION, pose: {headingDeg: 247}});
  await app.openTab(app.t('common.tabs.tools'));
  await captureState('tools-no-permission', 'tools.altimeter.teaser');

  await app.relaunch(LOCATED);
  await app.openTab(app.t('common.tabs.tools'));
  await device.setPose({headingDeg: 247});
  await expect(page.getByText(app.t('tools.peakFinder.teaser'))).toBeHidden();
  await capture('tools');
});

test('altimeter', async ({app, page, device, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({position: null});
  await openTool({app, page}, 'altimeter');
  await captureState('altimeter-no-permission', 'common.location.title');

  await app.pressButton('common.location.allow');
  await captureState('altimeter-waiting', 'tools.fix.waiting.title');

  await device.setPosition({...POSITION, altM: null});
  await captureState('altimeter-no-altitude', 'tools.altimeter.noAltitude');

  const startMs = (await device.getTimeMs()) + 1000;
  for (let step = 0; step <= 45; step += 1) {
    const altM = 1280 + 1.2 * step + 2.5 * Math.sin(step / 3);
    await device.emitFixes([{...POSITION, altM, timestampMs: startMs + step * 8000}]);
    await device.emitPressure();
  }
  await captureState('altimeter', 'tools.altimeter.pressure.falling.message');
});

test('altimeter without a barometer or a position', async ({app, page, device, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({...LOCATED, isLocationAvailable: false, missingSensors: ['pressure']});
  await openTool({app, page}, 'altimeter');
  await captureState('altimeter-unavailable', 'tools.fix.unavailable.title');

  await device.setState({isLocationAvailable: true});
  await device.setPosition(POSITION);
  await captureState('altimeter-no-barometer', 'tools.altimeter.caption');
});

test('compass', async ({app, page, device, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({position: POSITION, pose: {headingDeg: 247}});
  await app.openRun('Dachsgraben');
  await app.pressButton('common.back');
  await openTool({app, page}, 'compass');
  await captureState('compass-magnetic', 'tools.compass.needsPosition');

  await app.pressButton('common.location.allow');
  await captureState('compass', 'tools.compass.trueNorth');

  await device.setState({compass: {calibrationLevel: 'low', headingAccuracyDeg: 45}});
  await captureState('compass-calibration', 'tools.calibration.title');
  await page.getByText(app.t('tools.compass.trueNorth')).scrollIntoViewIfNeeded();
  await capture('compass-figures');

  await app.relaunch({compass: {fieldScale: 0}});
  await openTool({app, page}, 'compass');
  await captureState('compass-waiting', 'tools.calibration.waitingTitle');

  await app.relaunch({missingSensors: ['orientation']});
  await openTool({app, page}, 'compass');
  await captureState('compass-no-sensor', 'tools.compass.missing.title');
});

test('slope meter', async ({app, page, device, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({pose: {pitchDeg: 32}});
  await openTool({app, page}, 'slopeMeter');
  await captureState('slope-meter', 'tools.slopeMeter.instruction');

  await device.setPose({pitchDeg: 2});
  await expect(page.getByText('2°', {exact: true})).toBeVisible();
  await app.pressButton('tools.slopeMeter.setZero');
  await device.setPose({pitchDeg: 14});
  await expect(page.getByText('12°', {exact: true})).toBeVisible();
  await app.pressButton('tools.slopeMeter.hold');
  await captureState('slope-meter-held', 'tools.slopeMeter.held');

  await app.relaunch();
  await page.evaluate(() => {
    window.simulator.services.sensors.watchAccelerometer = () => () => {};
  });
  await openTool({app, page}, 'slopeMeter');
  await captureState('slope-meter-waiting', 'tools.slopeMeter.waiting');

  await app.relaunch({missingSensors: ['accelerometer']});
  await openTool({app, page}, 'slopeMeter');
  await captureState('slope-meter-no-sensor', 'tools.slopeMeter.missing.title');
});

test('peak finder', async ({app, page, device, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({position: VIEWPOINT, pose: UPRIGHT_POSE});
  await openTool({app, page}, 'peakFinder');
  await captureState('peak-finder-no-permission', 'common.location.title');

  await app.pressButton('common.location.allow');
  await captureState('peak-finder', 'tools.peakFinder.hints.drag');

  await device.setPose({rollDeg: 12});
  await app.swipe(page.getByTestId('peak-overlay'), {deltaX: -40});
  await captureState('peak-finder-aligned', 'tools.peakFinder.hints.aligned');

  await device.setPose({pitchDeg: 20, rollDeg: 0});
  await captureState('peak-finder-flat', 'tools.peakFinder.hints.holdUpright');

  await device.setState({pose: UPRIGHT_POSE, compass: {headingAccuracyDeg: 45}});
  await captureState('peak-finder-calibration', 'tools.calibration.title');

  await device.setPosition({...POSITION, lat: 52.5});
  await captureState('peak-finder-no-peaks', 'tools.peakFinder.noneInRange.title');
});

test('peak list', async ({app, page, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({...LOCATED, pose: UPRIGHT_POSE, promptAnswers: {camera: 'blocked'}});
  await openTool({app, page}, 'peakFinder');
  await captureState('peak-list', 'common.openSettings');

  await app.relaunch({missingSensors: ['orientation']});
  await openTool({app, page}, 'peakFinder');
  await captureState('peak-list-no-compass', 'tools.peakFinder.noCompass');
});

test('emergency', async ({app, page, device, capture}) => {
  const captureState = createStateCapture({app, page, capture});
  await app.open({position: POSITION});
  await openTool({app, page}, 'emergency');
  await captureState('emergency-no-permission', 'common.location.title');

  await app.pressButton('common.location.allow');
  await captureState('emergency', 'tools.emergency.nearestRun');

  await device.setPosition(null);
  await device.setTimeMs((await device.getTimeMs()) + 5 * 60_000);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('emergency-stale');
});
