import {expect, test} from './support/fixtures';
import {
  getMapView,
  hasTerrainAtCenter,
  queryMapFeatures,
  waitForMapIdle,
} from './support/mapQueries';

const RUN_NAME = 'Firnauer Alm';
const OVERLAY_LAYERS = ['route-line', 'route-markers', 'position-dot', 'position-cone'];
const BASE_MAP_LAYERS = ['forest', 'contour', 'contour-label'];

async function expectRendered(page, layerIds) {
  for (const layerId of layerIds) {
    await expect.poll(() => queryMapFeatures(page, layerId), layerId).not.toHaveLength(0);
  }
}

/** Opens the app with the user a third of the way down the run. */
async function openOnRun(app, options) {
  const {runs} = await app.fetchCatalog();
  const {geometry} = runs.find(run => run.name === RUN_NAME);
  const {lat, lon, alt} = geometry[Math.floor(geometry.length / 3)];
  await app.open({position: {lat, lon, altM: alt}, ...options});
  await app.openRun(RUN_NAME);
  return {lat, lon};
}

async function saveRun(app, page) {
  await app.pressButton('map.offline.save');
  await expect(page.getByRole('button', {name: /^Available offline/})).toBeVisible();
}

test('acceptance check 7: shows the route line, the user dot and the heading cone', async ({
  app,
  page,
}) => {
  await openOnRun(app);

  await app.pressButton('runs.start');

  await expectRendered(page, OVERLAY_LAYERS);
});

test('returns to the user after a pan and Center on me', async ({app, page}) => {
  const position = await openOnRun(app);
  const getLonOffset = async () => Math.abs((await getMapView(page)).lon - position.lon);
  await app.pressButton('runs.start');
  await expect.poll(getLonOffset).toBeLessThan(1e-5);

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, {steps: 4});
  await expect.poll(getLonOffset).toBeGreaterThan(1e-3);
  await page.mouse.up();
  await app.pressButton('map.centerOnMe');

  await expect.poll(getLonOffset).toBeLessThan(1e-5);
});

test('shows the daylight left on the navigation map', async ({app, page}) => {
  await openOnRun(app, {time: '2027-01-10T15:00:00+01:00'});

  await app.pressButton('runs.start');

  // Sunset is between 16:44 and 16:45, and the clock keeps running during the test.
  await expect(page.getByRole('group', {name: /^Daylight, h: 1:4[1-5]$/})).toBeVisible();
});

test('leads from a marker through its callout to Run detail', async ({app, page}) => {
  await app.open();
  await app.openTab('Map');
  await expectRendered(page, ['run-start']);
  await waitForMapIdle(page);
  const [{point, properties}] = await queryMapFeatures(page, 'run-start');

  await page.mouse.click(point.x, point.y);
  await expectRendered(page, ['route-line']);
  await page.getByRole('button', {name: new RegExp(`^${properties.name},`)}).click();

  await expect(page.getByRole('heading', {name: properties.name})).toBeVisible();
});

test('zooms in on a pressed cluster', async ({app, page}) => {
  await app.open();
  await app.openTab('Map');
  await app.pressButton('runs.showAll');
  await expectRendered(page, ['run-cluster']);
  await waitForMapIdle(page);
  const [{point}] = await queryMapFeatures(page, 'run-cluster');
  const {zoom} = await getMapView(page);

  await page.mouse.click(point.x, point.y);

  await expect.poll(async () => (await getMapView(page)).zoom).toBeGreaterThan(zoom + 0.4);
});

test.describe('without a connection', () => {
  /** Restarts offline, and returns the list of requests that still try to reach the API. */
  async function relaunchOffline(app, page) {
    app.allowConsoleMessage(/^Unable to load glyph range/);
    const blockedUrls = [];
    await page.route(`${process.env.E2E_API_URL}/**`, route => {
      blockedUrls.push(route.request().url());
      return route.abort();
    });
    await app.relaunch({isConnected: false});
    return blockedUrls;
  }

  test('draws a saved run on its map, with labels, on the first opening', async ({app, page}) => {
    await openOnRun(app);
    await saveRun(app, page);
    const blockedUrls = await relaunchOffline(app, page);

    await app.openRun(RUN_NAME);
    await app.pressButton('runs.start');

    await expectRendered(page, [...OVERLAY_LAYERS, ...BASE_MAP_LAYERS]);
    expect(await hasTerrainAtCenter(page)).toBe(true);
    expect(blockedUrls).toEqual([]);
  });

  test('shows the pictures of a saved run', async ({app, page}) => {
    await openOnRun(app);
    await saveRun(app, page);
    await relaunchOffline(app, page);

    await app.openRun(RUN_NAME);

    const countPanoramas = () =>
      page.evaluate(() => [...document.images].filter(image => image.naturalWidth >= 1000).length);
    await expect.poll(countPanoramas).toBe(2);
  });

  test('draws the line and the position with no tile, glyph or style', async ({app, page}) => {
    await openOnRun(app);
    await relaunchOffline(app, page);

    await app.openRun(RUN_NAME);
    await app.pressButton('runs.start');

    await expectRendered(page, OVERLAY_LAYERS);
    expect(await queryMapFeatures(page, 'forest')).toEqual([]);
    expect(await hasTerrainAtCenter(page)).toBe(false);
  });

  test('draws the start points with no glyph', async ({app, page}) => {
    await openOnRun(app);
    await relaunchOffline(app, page);

    await app.openTab('Map');
    await app.pressButton('runs.showAll');

    await expectRendered(page, ['run-start', 'run-cluster']);
  });
});
