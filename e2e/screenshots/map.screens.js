import {createRouteFixes} from '../../dev/testing/factories';
import {formatGpx} from '../../dev/testing/gpxDocuments';
import {expect, test} from '../support/fixtures';
import {queryMapFeatures, setMapView, waitForMapIdle} from '../support/mapQueries';
import {importFile} from '../support/trackFlows';

const TIME = '2027-01-15T14:50:00+01:00';
const GRANTED = {time: TIME, permissions: {location: 'granted', backgroundLocation: 'granted'}};
const STYLE_ZOOMS = [9, 12, 14, 16];

/** Opens a run with switchbacks, whichever region the API serves. */
async function openLongRun(app) {
  const {runs, region} = await app.fetchCatalog();
  const run = runs.find(({name}) => ['Serles', 'Firnauer Alm'].includes(name));
  await app.openRun(run.name);
  return {run, region};
}

/** Returns a function that captures the map once the layer `layerId` is drawn. */
function createMapCapture({page, capture}) {
  return async (name, layerId) => {
    await expect.poll(() => queryMapFeatures(page, layerId)).not.toHaveLength(0);
    await waitForMapIdle(page);
    await capture(name);
  };
}

function toFixPosition({lat, lon, alt}, accuracyM = 8) {
  return {lat, lon, altM: alt, accuracyM};
}

test('map tab', async ({app, device, page, capture}) => {
  const captureMap = createMapCapture({page, capture});
  await app.open({time: TIME});
  await app.openTab(app.t('common.tabs.map'));
  await captureMap('map', 'run-start');
  await app.pressButton('runs.showAll');
  await captureMap('map-all', 'run-start');

  await app.pressButton('runs.filters.title');
  await page.getByRole('checkbox', {name: app.t('runs.filters.isFavorite')}).click();
  await app.pressButton('common.close');
  await waitForMapIdle(page);
  await capture('map-no-match');
  await app.pressButton('runs.filters.clear');

  await app.openTab(app.t('common.tabs.runs'));
  await openLongRun(app);
  await app.pressButton('runs.showOnMap');
  await captureMap('map-run', 'route-line');

  app.allowConsoleMessage(/^Unable to load glyph range/);
  await device.setConnected(false);
  await captureMap('map-no-connection', 'route-line');
});

test('map style', async ({app, page, capture}) => {
  const captureMap = createMapCapture({page, capture});
  await app.open({time: TIME});
  const {run, region} = await openLongRun(app);
  await app.pressButton('runs.showOnMap');
  await expect.poll(() => queryMapFeatures(page, 'route-line')).not.toHaveLength(0);
  for (const zoom of STYLE_ZOOMS) {
    await setMapView(page, {...run.start, zoom});
    await captureMap(`map-${region.id}-zoom-${zoom}`, 'selected-start');
  }
});

test('map without a catalog', async ({app, page, capture}) => {
  await app.open({isConnected: false});
  await app.openTab(app.t('common.tabs.map'));
  await capture('map-empty');
});

test('navigation before the run', async ({app, device, page, capture}) => {
  const captureMap = createMapCapture({page, capture});
  await app.open({time: TIME, position: null, promptAnswers: {location: 'blocked'}});
  const {run} = await openLongRun(app);
  await app.pressButton('runs.start');
  await captureMap('navigation-no-permission', 'route-line');

  await device.setForeground(false);
  await device.setPermission('location', 'granted');
  await device.setForeground(true);
  await page.getByText(app.t('map.waitingForPosition')).waitFor();
  await captureMap('navigation-waiting', 'route-line');

  await device.setPosition({lat: run.start.lat + 0.05, lon: run.start.lon + 0.03, altM: 720});
  await captureMap('navigation-far', 'position-dot');
});

test('navigation on the run', async ({app, device, page, capture}) => {
  const captureMap = createMapCapture({page, capture});
  await app.open({...GRANTED, position: null});
  const {run} = await openLongRun(app);
  const getPoint = fraction => run.geometry[Math.floor((run.geometry.length - 1) * fraction)];
  await app.pressButton('runs.start');
  await device.setPose({headingDeg: 320});
  await device.setPosition(toFixPosition(getPoint(0.9)));
  await captureMap('navigation-climbing', 'position-cone');

  await device.setPosition(toFixPosition(getPoint(0)));
  await device.setPosition(toFixPosition(getPoint(0.4)));
  await captureMap('navigation-riding', 'position-cone');

  await device.setPosition(toFixPosition(getPoint(0.4), 90));
  await captureMap('navigation-weak-signal', 'position-dot');

  const westIndex = run.geometry.findIndex(
    ({lon}) => lon === Math.min(...run.geometry.slice(20).map(point => point.lon)),
  );
  const stretch = run.geometry.slice(westIndex - 20, westIndex + 1);
  await device.setPosition(toFixPosition(stretch[0]));
  await app.pressButton('recording.record');
  await app.getButton('recording.record').waitFor({state: 'hidden'});
  await device.emitFixes(createRouteFixes(stretch, {startMs: (await device.getTimeMs()) + 1000}));
  await captureMap('navigation-recording', 'position-dot');

  const lastPoint = stretch.at(-1);
  const detour = [lastPoint, {...lastPoint, lon: lastPoint.lon - 0.002}];
  await device.emitFixes(createRouteFixes(detour, {startMs: (await device.getTimeMs()) + 1000}));
  await captureMap('navigation-off-route', 'position-dot');

  await device.setTimeMs((await device.getTimeMs()) + 60_000);
  await page.getByText(app.t('map.navigation.stale', {time: ''}).slice(0, 12)).waitFor();
  await captureMap('navigation-stale', 'position-dot');
});

test('navigation on a lift', async ({app, device, page, capture}) => {
  const captureMap = createMapCapture({page, capture});
  await app.open({...GRANTED, position: null});
  const {runs} = await app.fetchCatalog();
  const liftRuns = runs.filter(({ascentType}) => ascentType !== 'foot');
  const {name, geometry} = liftRuns.find(run => run.name === 'Serles') ?? liftRuns[0];
  await app.openRun(name);
  await app.pressButton('runs.start');
  const [top, bottom] = [geometry[0], geometry.at(-1)];
  const fixes = createRouteFixes([bottom, top], {startMs: (await device.getTimeMs()) + 1000});
  await device.emitFixes(fixes.slice(0, Math.round(fixes.length * 0.6)));
  await captureMap('navigation-lift', 'position-dot');
});

test('navigation without its run', async ({app, page, capture}) => {
  await app.open(GRANTED);
  await openLongRun(app);
  await app.getButton('runs.start').waitFor();
  await page.evaluate(() => {
    const noRows = new Promise(resolve => {
      window.finishQuery = () => resolve([]);
    });
    window.simulator.runtime.services.database.executeQuery = () => noRows;
  });
  await app.pressButton('runs.start');
  await capture('navigation-loading');

  await page.evaluate(() => window.finishQuery());
  await page.getByText(app.t('map.navigation.missing.run')).waitFor();
  await capture('navigation-missing');
});

test('navigation along a track', async ({app, device, page, capture}) => {
  const captureMap = createMapCapture({page, capture});
  await app.open({...GRANTED, position: null});
  const {geometry} = (await app.fetchCatalog()).runs[0];
  const points = geometry.map(({lat, lon}) => ({
    lat,
    lon,
    altM: null,
    timeMs: null,
    segmentIndex: 0,
  }));
  const name = 'Mondscheinrodeln vom Großen Zirmkopf mit Oma, Opa und Cousin';
  await importFile(
    {app, device, page},
    {name: 'plan.gpx', content: await formatGpx({name, points})},
  );
  await app.pressButton('tracks.follow');
  await device.setPosition(toFixPosition(geometry[3], 30));
  await captureMap('navigation-track', 'position-dot');

  await device.setPosition(toFixPosition(geometry.at(-1)));
  await captureMap('navigation-finished', 'position-dot');
});

test('saving a run', async ({app, device, page, capture}) => {
  await app.open({time: TIME});
  const {run} = await openLongRun(app);
  await device.setState({serverMode: 'timeout'});
  await app.pressButton('map.offline.save');
  await capture('offline-saving');

  await page.getByRole('button', {name: app.t('map.offline.cancelHint')}).click();
  await device.setState({serverMode: 'error'});
  await app.pressButton('map.offline.save');
  await page.getByText(app.t('map.offline.failed')).waitFor();
  await capture('offline-failed');

  await device.setState({serverMode: 'ok'});
  await page.getByRole('button', {name: app.t('map.offline.retry')}).click();
  await page.getByRole('button', {name: app.t('map.offline.available')}).waitFor();
  await capture('offline-saved');

  await app.relaunch();
  await app.pressButton('settings.title');
  await page.getByText(app.t('map.offline.sectionTitle')).scrollIntoViewIfNeeded();
  await capture('offline-settings');

  await page.getByRole('button', {name: run.name}).click();
  await capture('offline-sheet');

  await page.evaluate(runId => {
    const {store} = window.simulator.runtime;
    const savedRun = {...store.getState().offline.savedRuns[runId], tilesetVersion: 'outdated'};
    store.dispatch({type: 'offline/runSaved', payload: savedRun});
  }, run.id);
  await capture('offline-update-sheet');

  await app.pressButton('common.close');
  await app.pressButton('common.back');
  await app.openRun(run.name);
  await page.getByRole('button', {name: app.t('map.offline.updateHint')}).scrollIntoViewIfNeeded();
  await capture('offline-update');
});
